/** The product's rules for one album, written without any of the server's code. */

type Audience = 'family' | 'everyone';

interface ModelGallery {
  id: string;
  audience: Audience;
}

export interface ModelPhoto {
  id: string;
  uploader: ModelUser;
  sizeBytes: number;
  isApproved: boolean;
  gallery: ModelGallery | null;
  /** Applies while the photo is in no gallery. */
  audience: Audience;
}

interface ModelReport {
  id: string;
  photo: ModelPhoto;
  reporter: ModelUser;
  isOpen: boolean;
}

export interface ModelUser {
  role: 'owner' | 'family' | 'friends';
  isRevoked: boolean;
  permissions: Record<(typeof PERMISSION_NAMES)[number], boolean>;
}

export interface AlbumModel {
  plan: 'free' | 'member';
  /** The owner, then the holders from the oldest seat to the newest. */
  users: ModelUser[];
  galleries: ModelGallery[];
  photos: ModelPhoto[];
  reports: ModelReport[];
}

export const PERMISSION_NAMES = [
  'viewAll',
  'viewFamilyGalleries',
  'contribute',
  'seeCaptions',
  'download',
] as const;

const FREE_USER_COUNTS = { owner: 1, family: 1, friends: 2 };

export function createModelUser(role: ModelUser['role']): ModelUser {
  const isFriend = role === 'friends';
  return {
    role,
    isRevoked: false,
    permissions: {
      viewAll: true,
      viewFamilyGalleries: !isFriend,
      contribute: true,
      seeCaptions: true,
      download: !isFriend,
    },
  };
}

/** After a downgrade, only the oldest seats of each level stay writable. */
export function isWritable(model: AlbumModel, user: ModelUser) {
  const peers = model.users.filter(({ role, isRevoked }) => role === user.role && !isRevoked);
  return (
    !user.isRevoked &&
    (model.plan === 'member' || peers.indexOf(user) < FREE_USER_COUNTS[user.role])
  );
}

export function canSeeAudience(user: ModelUser, audience: Audience) {
  return audience === 'everyone' || user.permissions.viewFamilyGalleries;
}

function canSeeUnlessHidden(user: ModelUser, photo: ModelPhoto) {
  if (user.isRevoked) {
    return false;
  }
  if (!photo.isApproved) {
    return user.role === 'owner' || user === photo.uploader;
  }
  return photo.gallery
    ? canSeeAudience(user, photo.gallery.audience)
    : user.permissions.viewAll && canSeeAudience(user, photo.audience);
}

export function canSeePhoto(model: AlbumModel, user: ModelUser, photo: ModelPhoto) {
  const isHidden = model.reports.some((report) => report.photo === photo && report.isOpen);
  return !isHidden && canSeeUnlessHidden(user, photo);
}

export function canReportPhoto(model: AlbumModel, user: ModelUser, photo: ModelPhoto) {
  return (
    canSeeUnlessHidden(user, photo) &&
    user !== photo.uploader &&
    !(user.role === 'owner' && photo.isApproved) &&
    !model.reports.some((report) => report.photo === photo && report.reporter === user)
  );
}
