import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { BannerFrame } from '@/components/common/BannerFrame';
import { Icon } from '@/components/common/Icon';
import { HStack } from '@/components/common/stacks';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';

interface OfflineFrameProps {
  children: ReactNode;
}

export function OfflineFrame({ children }: OfflineFrameProps): ReactElement {
  const { t } = useTranslation();
  const message = useIsOnline() ? undefined : t('common.offlineBanner');
  useAnnouncement(message);
  const banner = message && (
    <HStack role="alert" $gap="xs" $justify="center">
      <Icon name="cloud-offline" size={16} color="warning" />
      <AppText variant="captionStrong" color="warning">
        {message}
      </AppText>
    </HStack>
  );
  return (
    <BannerFrame banner={banner} tone="warning">
      {children}
    </BannerFrame>
  );
}
