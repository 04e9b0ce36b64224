import { z } from 'zod';

import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { areTokensEqual, computeHmac } from '../../tokens.ts';
import type { PhotoImage, SignedUrl, Variant } from './schemas.ts';

const MEDIA_URL_LIFETIME_MS = 5 * 60 * 1000;

const signatureQuerySchema = z.object({
  viewer: z.string(),
  expires: z.coerce.number(),
  signature: z.string(),
});

function computeSignature(
  { config }: AppContext,
  path: string,
  viewerId: string,
  expiresAtMs: number,
): string {
  return computeHmac(config.URL_SIGNING_SECRET, `${path}\n${viewerId}\n${expiresAtMs}`);
}

/** Returns the absolute URL of `path`, bound to one viewer and an expiry time. */
export function signUrl(
  context: AppContext,
  path: string,
  viewerId: string,
  expiresAtMs: number,
): string {
  const signature = computeSignature(context, path, viewerId, expiresAtMs);
  return `${context.config.PUBLIC_URL}${path}?viewer=${viewerId}&expires=${expiresAtMs}&signature=${signature}`;
}

/** Returns the viewer that the URL was signed for. The caller still checks that viewer's access. */
export function verifySignedUrl(
  context: AppContext,
  request: { path: string; query: unknown },
): string {
  const {
    viewer = '',
    expires = 0,
    signature = '',
  } = signatureQuerySchema.safeParse(request.query).data ?? {};
  if (!areTokensEqual(signature, computeSignature(context, request.path, viewer, expires))) {
    throw new ApiError('forbidden', 'URL signature is missing or invalid');
  }
  if (expires <= context.clock.now().getTime()) {
    throw new ApiError('url_expired', 'signed URL has expired');
  }
  return viewer;
}

function getMediaPath(photoId: string, variant: Variant): string {
  return `/media/${photoId}/${variant}`;
}

function getMediaExpiryMs({ clock }: AppContext): number {
  return clock.now().getTime() + MEDIA_URL_LIFETIME_MS;
}

export function createMediaUrl(
  context: AppContext,
  viewerId: string,
  photoId: string,
  variant: Variant,
): Pick<SignedUrl, 'url' | 'expiresAt'> {
  const expiresAtMs = getMediaExpiryMs(context);
  return {
    url: signUrl(context, getMediaPath(photoId, variant), viewerId, expiresAtMs),
    expiresAt: new Date(expiresAtMs).toISOString(),
  };
}

export function createPhotoImage(
  context: AppContext,
  viewerId: string,
  { id, thumbhash }: Pick<PhotoImage, 'id' | 'thumbhash'>,
): PhotoImage {
  const expiresAtMs = getMediaExpiryMs(context);
  return {
    id,
    thumbhash,
    thumbnailUrl: signUrl(context, getMediaPath(id, 'thumbnail'), viewerId, expiresAtMs),
    previewUrl: signUrl(context, getMediaPath(id, 'preview'), viewerId, expiresAtMs),
  };
}
