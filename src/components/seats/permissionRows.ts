import type { IconName } from '@/components/common/Icon';
import type { SeatPermissions } from '@/network/generated';

/** The five permissions in display order. */
export const PERMISSION_ROWS: { name: keyof SeatPermissions; icon: IconName }[] = [
  { name: 'viewAll', icon: 'images-outline' },
  { name: 'viewFamilyGalleries', icon: 'lock-closed-outline' },
  { name: 'contribute', icon: 'add-circle-outline' },
  { name: 'seeCaptions', icon: 'text-outline' },
  { name: 'download', icon: 'download-outline' },
];
