import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { radii, spacing } from '@/design/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { DialogOverlay } from './DialogOverlay';
import { ErrorNotice } from './ErrorNotice';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { IsInSheetContext } from './sheetContext';
import { VStack } from './stacks';

const CENTERED_CONTENT: ViewStyle = {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'center',
  paddingHorizontal: spacing.md,
};

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** A centred dialog that is open for as long as it is mounted. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  isConfirmDisabled,
  error = null,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const tone = isDestructive ? 'danger' : 'primary';

  // Unmounting during the request would skip the callbacks that were passed to `mutate`.
  function requestClose(): void {
    if (!isBusy) {
      onCancel();
    }
  }

  return (
    <DialogOverlay label={title} onRequestClose={requestClose}>
      <Backdrop behavior="padding">
        <ScrollView
          contentContainerStyle={[
            CENTERED_CONTENT,
            { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg },
          ]}
          keyboardShouldPersistTaps="handled"
          bounces={false}
        >
          <Panel $gap="md" $padding="lg">
            <VStack $gap="xs" $align="center">
              <IconTile icon={icon} tone={tone} size="dialog" />
              <AppText variant="heading" role="heading" align="center">
                {title}
              </AppText>
              <AppText color="secondaryText" align="center">
                {message}
              </AppText>
            </VStack>
            <IsInSheetContext value={false}>{children}</IsInSheetContext>
            <ErrorNotice error={error} />
            <VStack $gap="xs">
              <Button
                label={confirmLabel}
                variant={tone}
                isBusy={isBusy}
                isDisabled={isConfirmDisabled}
                onPress={onConfirm}
              />

              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="outlined"
                isDisabled={isBusy}
                onPress={onCancel}
              />
            </VStack>
          </Panel>
        </ScrollView>
      </Backdrop>
    </DialogOverlay>
  );
}

const Backdrop = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Panel = styled(VStack)`
  width: 100%;
  max-width: 352px;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  border-radius: ${radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
