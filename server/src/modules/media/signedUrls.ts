import { createHmac, timingSafeEqual } from 'node:crypto';

import { z } from 'zod';

import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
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
  return createHmac('sha256', config.URL_SIGNING_SECRET)
    .update(`${path}\n${viewerId}\n${expiresAtMs}`)
    .digest('base64url');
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
  const expected = Buffer.from(computeSignature(context, request.path, viewer, expires));
  const actual = Buffer.from(signature);
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new ApiError('forbidden', 'URL signature is missing or invalid');
  }
  if (expires <= context.clock.now().getTime()) {
    throw new ApiError('url_expired', 'signed URL has expired');
  }
  return viewer;
}

export function createMediaUrl(
  context: AppContext,
  viewerId: string,
  photoId: string,
  variant: Variant,
): Pick<SignedUrl, 'url' | 'expiresAt'> {
  const expiresAt = new Date(context.clock.now().getTime() + MEDIA_URL_LIFETIME_MS);
  return {
    url: signUrl(context, `/media/${photoId}/${variant}`, viewerId, expiresAt.getTime()),
    expiresAt: expiresAt.toISOString(),
  };
}

export function createPhotoImage(
  context: AppContext,
  viewerId: string,
  { id, thumbhash }: Pick<PhotoImage, 'id' | 'thumbhash'>,
): PhotoImage {
  return {
    id,
    thumbhash,
    thumbnailUrl: createMediaUrl(context, viewerId, id, 'thumbnail').url,
    previewUrl: createMediaUrl(context, viewerId, id, 'preview').url,
  };
}
