import type { SeatLevel, SeatRow } from '../../db/schema/seats.ts';
import { seatPermissionsSchema, type SeatPermissions } from './schemas.ts';

export const DEFAULT_PERMISSIONS: Record<SeatLevel, SeatPermissions> = {
  family: {
    viewAll: true,
    viewFamilyGalleries: true,
    contribute: true,
    seeCaptions: true,
    download: true,
  },
  friends: {
    viewAll: true,
    viewFamilyGalleries: false,
    contribute: true,
    seeCaptions: true,
    download: false,
  },
};

export function getSeatPermissions(seat: SeatRow): SeatPermissions {
  const { viewAll, viewFamilyGalleries, contribute, seeCaptions, download } = seat;
  return { viewAll, viewFamilyGalleries, contribute, seeCaptions, download };
}

export function grantsNewPermission(
  current: SeatPermissions,
  update: Partial<SeatPermissions>,
): boolean {
  return seatPermissionsSchema.keyof().options.some((name) => update[name] && !current[name]);
}
