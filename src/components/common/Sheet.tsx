import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/design/tokens';
import { useBackButton } from '@/hooks/useBackButton';

import { AppText } from './AppText';
import { DiscardDialog } from './DiscardDialog';
import { SheetBody } from './SheetBody';
import { IsInSheetContext } from './sheetContext';
import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from './sheetParts';
import { VStack } from './stacks';

interface SheetProps {
  title: string;
  /** Replaces the visible title. */
  header?: ReactNode;
  /** A form's main action, pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  header,
  footer,
  hasUnsavedChanges = false,
  onClose,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const modalRef = useRef<BottomSheetModal>(null);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = hasUnsavedChanges ? () => setIsConfirmingClose(true) : onClose;

  useEffect(() => {
    // The sheet rises above the keyboard for its own inputs only.
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useBackButton(requestClose);

  // iOS's back swipe would close the screen, and the sheet with it, without asking.
  useEffect(() => {
    if (hasUnsavedChanges) {
      navigation.setOptions({ gestureEnabled: false });
      return () => navigation.setOptions({ gestureEnabled: true });
    }
  }, [navigation, hasUnsavedChanges]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop
        {...props}
        onPress={hasUnsavedChanges ? () => setIsConfirmingClose(true) : undefined}
      />
    ),
    [hasUnsavedChanges],
  );

  function handleDismiss(): void {
    // The library also reports the exit animation that follows an unmount.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        stackBehavior="push"
        // Leaves enough backdrop above the tallest sheet to tap it closed.
        topInset={insets.top + spacing.xxl}
        enablePanDownToClose={!hasUnsavedChanges}
        keyboardBlurBehavior="restore"
        enableBlurKeyboardOnGesture
        // By default a screen reader treats the whole sheet as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        containerComponent={SheetContainer}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onDismiss={handleDismiss}
      >
        <VStack $fill role="dialog" aria-label={title} onAccessibilityEscape={requestClose}>
          <SheetBody footer={footer}>
            {header ?? (
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
            )}
            <IsInSheetContext value>{children}</IsInSheetContext>
          </SheetBody>
        </VStack>
      </BottomSheetModal>
      {isConfirmingClose && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingClose(false)} />
      )}
    </>
  );
}
