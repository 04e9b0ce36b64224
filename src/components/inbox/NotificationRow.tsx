import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { HStack, VStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import type { Tone } from '@/design/themes';
import { radii, sizes, spacing } from '@/design/tokens';
import { useMarkNotificationRead } from '@/hooks/notifications';
import { formatDate } from '@/i18n/formatters';
import type { Notification, NotificationType } from '@/network/generated';
import { openNotificationTarget } from '@/services/notifications';

import { NotificationThumbnail } from './NotificationThumbnail';

const STRIP_THUMBNAIL_WIDTH = 64;

const TYPE_TILES: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  photos_added: { icon: 'images-outline', tone: 'primary' },
  contribution_pending: { icon: 'file-tray-outline', tone: 'warning' },
  contribution_approved: { icon: 'checkmark-circle-outline', tone: 'success' },
  contribution_rejected: { icon: 'arrow-undo-outline', tone: 'primary' },
  caption_changed: { icon: 'create-outline', tone: 'primary' },
  invite_accepted: { icon: 'person-add-outline', tone: 'success' },
  invite_declined: { icon: 'person-remove-outline', tone: 'primary' },
  seat_revoked: { icon: 'lock-closed-outline', tone: 'primary' },
  photo_under_review: { icon: 'eye-off-outline', tone: 'warning' },
  report_upheld: { icon: 'shield-checkmark-outline', tone: 'success' },
  report_dismissed: { icon: 'flag-outline', tone: 'primary' },
  export_ready: { icon: 'archive-outline', tone: 'success' },
};

interface NotificationRowProps {
  notification: Notification;
}

export function NotificationRow({ notification }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: markRead } = useMarkNotificationRead();
  const { id, type, isRead, actorName, petName, photoCount, photos, note, createdAt } =
    notification;
  const onlyImage = photos.length === 1 ? photos[0] : undefined;

  function handlePress(): void {
    if (!isRead) {
      markRead(id);
    }
    openNotificationTarget(notification);
  }

  return (
    <Container onPress={handlePress}>
      {onlyImage ? (
        <NotificationThumbnail image={onlyImage} width={sizes.iconTile} />
      ) : (
        <IconTile {...TYPE_TILES[type]} />
      )}
      <VStack $fill $gap="xs">
        <VStack>
          <AppText variant={isRead ? 'body' : 'bodyStrong'}>
            {t(`inbox.types.${type}`, {
              context: actorName ? 'named' : undefined,
              count: photoCount,
              actorName: actorName ?? '',
              petName: petName ?? '',
            })}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatDate(createdAt, 'time')}
          </AppText>
        </VStack>
        {note ? (
          <Note>
            <AppText variant="caption">{t('inbox.note', { note })}</AppText>
          </Note>
        ) : null}
        {photos.length > 1 && (
          <HStack $gap="xxs">
            {photos.map((image) => (
              <NotificationThumbnail key={image.id} image={image} width={STRIP_THUMBNAIL_WIDTH} />
            ))}
          </HStack>
        )}
      </VStack>
      {!isRead && <UnreadDot role="img" aria-label={t('inbox.unread')} />}
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.md}px;
`;

const Note = styled.View`
  padding: ${spacing.xs}px ${spacing.sm}px;
  border-radius: ${radii.field}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const UnreadDot = styled.View`
  width: 10px;
  height: 10px;
  margin-top: 6px;
  border-radius: ${radii.full}px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
