import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ControlRow } from '@/components/common/ControlRow';
import { IconTile } from '@/components/common/IconTile';
import { HStack, VStack } from '@/components/common/stacks';
import { useRequestPushPermission } from '@/hooks/push';
import type { PushPermission } from '@/platform/Push';
import { openSystemSettings } from '@/services/externalLinks';

const PERMISSION_TILES = {
  granted: { icon: 'notifications-outline', tone: 'success' },
  undetermined: { icon: 'notifications-outline', tone: 'primary' },
  denied: { icon: 'notifications-off-outline', tone: 'warning' },
} as const;

interface PushPermissionCardProps {
  permission: PushPermission;
  /** Shown beside "Turn on". */
  secondaryAction?: ReactNode;
}

/** The state of the system permission, with the action that grants it. */
export function PushPermissionCard({
  permission,
  secondaryAction,
}: PushPermissionCardProps): ReactElement {
  const { t } = useTranslation();
  const permissionRequest = useRequestPushPermission();
  return (
    <Card $padding="md" $gap="sm">
      <HStack $gap="sm" $align="flex-start">
        <IconTile {...PERMISSION_TILES[permission]} />
        <VStack $fill>
          <AppText variant="bodyStrong">{t(`inbox.permission.${permission}.title`)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t(`inbox.permission.${permission}.message`)}
          </AppText>
        </VStack>
      </HStack>
      {permission === 'undetermined' && (
        <ControlRow>
          {secondaryAction}
          <Button
            label={t('inbox.turnOn')}
            shape="compact"
            isBusy={permissionRequest.isPending}
            onPress={permissionRequest.mutate}
          />
        </ControlRow>
      )}
      {permission === 'denied' && (
        <Button label={t('common.openSettings')} shape="compact" onPress={openSystemSettings} />
      )}
    </Card>
  );
}
