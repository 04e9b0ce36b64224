import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { HStack } from '@/components/common/stacks';
import { HEADER_BAR_HEIGHT } from '@/components/navigation/HeaderBar';
import { radii, shadows, spacing } from '@/design/tokens';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement {
  return (
    <Container $gap="xs" style={shadows.floating} role="status" aria-hidden={!isVisible}>
      {type === 'error' ? (
        <Icon name="alert-circle" color="danger" />
      ) : (
        <Icon name="checkmark-circle" color="success" />
      )}
      <AppText variant="bodyStrong">{text1}</AppText>
    </Container>
  );
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // Below the header, so that a toast never covers its buttons.
  return (
    <Toast
      config={{ success: renderToast, error: renderToast }}
      topOffset={insets.top + HEADER_BAR_HEIGHT}
    />
  );
}

const Container = styled(HStack)`
  margin: 0 ${spacing.md}px;
  padding: ${spacing.sm}px ${spacing.md}px;
  border: 1px solid ${({ theme }) => theme.colors.divider};
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
