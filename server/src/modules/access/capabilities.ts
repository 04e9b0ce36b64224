import type { PhotoRow } from '../../db/schema/photos.ts';
import type { SeatRow } from '../../db/schema/seats.ts';
import { ApiError } from '../../http/errors.ts';
import type { PetAccess } from './petAccess.ts';
import type { PetCapabilities, PhotoCapabilities, Role } from './schemas.ts';

type PhotoState = Pick<PhotoRow, 'uploaderId' | 'status'>;

export function getPetCapabilities(
  role: Role,
  seat: SeatRow | null,
  isReadOnly: boolean,
): PetCapabilities {
  const isOwner = role === 'owner';
  return {
    viewAll: seat?.viewAll ?? true,
    seeCaptions: seat?.seeCaptions ?? true,
    download: seat?.download ?? isOwner,
    upload: (seat?.contribute ?? isOwner) && !isReadOnly,
    edit: isOwner && !isReadOnly,
    manage: isOwner,
    leave: seat !== null,
  };
}

export function getPhotoCapabilities(access: PetAccess, photo: PhotoState): PhotoCapabilities {
  const { capabilities, role } = access;
  const isUploader = photo.uploaderId === access.scope.viewerId;
  // The owner reports from the review queue only; a holder reports from the album.
  const isReportable = role === 'owner' ? photo.status === 'pending' : role !== 'demo';
  return {
    edit: capabilities.edit || (isUploader && capabilities.upload),
    delete: capabilities.manage || isUploader,
    download: capabilities.download,
    report: isReportable && !isUploader,
  };
}

function createDenialError(access: PetAccess, capability: string): ApiError {
  return new ApiError(
    access.readOnlyReason === null ? 'forbidden' : 'read_only',
    `role ${access.role} lacks the ${capability} capability on pet ${access.pet.id}`,
  );
}

export function assertPetCapability(access: PetAccess, capability: keyof PetCapabilities): void {
  if (!access.capabilities[capability]) {
    throw createDenialError(access, capability);
  }
}

export function assertPhotoCapability(
  access: PetAccess,
  photo: PhotoState,
  capability: keyof PhotoCapabilities,
): void {
  if (!getPhotoCapabilities(access, photo)[capability]) {
    throw createDenialError(access, `photo ${capability}`);
  }
}
