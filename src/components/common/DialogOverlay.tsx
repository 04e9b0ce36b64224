import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

const FADE_IN = FadeIn.duration(180);

interface DialogOverlayProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the whole window for as long as it is mounted. */
export function DialogOverlay({
  label,
  onRequestClose,
  children,
}: DialogOverlayProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  // On iOS a Modal is a view controller. Presenting or dismissing one during a screen transition
  // can freeze the app: https://github.com/software-mansion/react-native-screens/issues/2125
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <Animated.View
          role="dialog"
          aria-label={label}
          entering={FADE_IN}
          onAccessibilityEscape={onRequestClose}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </Animated.View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
