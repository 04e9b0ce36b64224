import type { IconName } from '@/components/common/Icon';
import type { PickSource } from '@/platform/MediaPicker';

export const MAX_PICK_COUNT = 100;

export const PICK_SOURCES: PickSource[] = ['library', 'camera'];

export const PICK_SOURCE_ICONS: Record<PickSource, IconName> = {
  library: 'images-outline',
  camera: 'camera-outline',
};
