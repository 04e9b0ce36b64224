import type { IconName } from '@/components/common/Icon';
import type { ReportReason } from '@/network/generated';

export const REASON_ICONS: Record<ReportReason, IconName> = {
  inappropriate: 'eye-off-outline',
  harassment: 'hand-left-outline',
  not_mine: 'image-outline',
  other: 'chatbubble-ellipses-outline',
};
