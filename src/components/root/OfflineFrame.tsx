import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { HStack } from '@/components/common/stacks';
import { spacing } from '@/design/tokens';
import { useIsOnline } from '@/hooks/useIsOnline';

interface OfflineFrameProps {
  children: ReactNode;
}

/** Shows the offline banner above the app. The banner then takes over the top safe-area inset. */
export function OfflineFrame({ children }: OfflineFrameProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Banner role="alert" aria-live="polite" $gap="xs" $justify="center" $topInset={insets.top}>
          <Icon name="cloud-offline" size={16} color="warning" />
          <AppText variant="captionStrong" color="warning">
            {t('common.offlineBanner')}
          </AppText>
        </Banner>
      )}
      <SafeAreaInsetsContext value={isOnline ? insets : { ...insets, top: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const Banner = styled(HStack)<{ $topInset: number }>`
  padding: ${({ $topInset }) => $topInset + spacing.xs}px ${spacing.md}px ${spacing.xs}px;
  background-color: ${({ theme }) => theme.colors.warningTint};
`;
