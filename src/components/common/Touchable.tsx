import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const PRESSED_STYLE = { opacity: 0.7 };

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** For a control that changes a selection. */
  hasHaptic?: boolean;
  /** Receives no event, so a mutation's `mutate` can be passed as it is. */
  onPress: () => void;
}

/** The base of everything that can be pressed: a role and visible feedback. */
export function Touchable({
  style,
  hasHaptic,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  function handlePress(): void {
    if (hasHaptic) {
      void selectionAsync();
    }
    onPress();
  }

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
