import type { Photo } from '@/network/generated';

import { groupConsecutive, splitIntoChunks } from './arrays';

const COLUMN_COUNT = 3;
export const TILE_GAP = 2;
const SINGLE_TILE_ASPECT_RATIO = 1.5;

export interface PhotoRow {
  type: 'photos';
  key: string;
  photos: Photo[];
  /** The first row of a month, which has the large tile. */
  isFeatured: boolean;
}

export type GridItem = PhotoRow | { type: 'month'; key: string; newestDate: string };

export interface TileFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** `YYYY-MM` */
function getMonth({ takenDate }: Photo): string {
  return takenDate.slice(0, 7);
}

export function buildGridItems(photos: Photo[]): GridItem[] {
  return groupConsecutive(photos, getMonth).flatMap(({ key: month, items }): GridItem[] => [
    { type: 'month', key: month, newestDate: items[0].takenDate },
    ...splitIntoChunks(items, COLUMN_COUNT).map((rowPhotos, index): PhotoRow => ({
      type: 'photos',
      key: `${month}/${index}`,
      photos: rowPhotos,
      isFeatured: index === 0,
    })),
  ]);
}

/** Every row spans the full width, however few photos it has. */
export function getTileFrame(
  { photos, isFeatured }: PhotoRow,
  index: number,
  rowWidth: number,
): TileFrame {
  const size = (rowWidth - TILE_GAP * (photos.length - 1)) / photos.length;
  const step = size + TILE_GAP;
  if (isFeatured && photos.length === COLUMN_COUNT) {
    return index === 0
      ? { left: 0, top: 0, width: size + step, height: size + step }
      : { left: 2 * step, top: (index - 1) * step, width: size, height: size };
  }
  const height = photos.length === 1 ? size / SINGLE_TILE_ASPECT_RATIO : size;
  return { left: index * step, top: 0, width: size, height };
}

/**
 * After a jump to `startMonth`, pages load upwards, so the top month may lack its newest photos.
 * Rows are laid out from a month's newest photo, so that month stays hidden until fully loaded.
 */
export function omitPartialMonth(photos: Photo[], startMonth: string): Photo[] {
  const topMonth = photos[0] && getMonth(photos[0]);
  return topMonth && topMonth > startMonth
    ? photos.filter((photo) => getMonth(photo) !== topMonth)
    : photos;
}
