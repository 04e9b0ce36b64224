/** Set this key of localStorage to `denied` to preview a refused camera or photo library. */
const PERMISSION_STORAGE_KEY = 'mediaPermission';

export function isMediaPermissionDenied(): boolean {
  return localStorage.getItem(PERMISSION_STORAGE_KEY) === 'denied';
}
