/** Every error code of the API with its HTTP status. The app maps each code to its own text. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  invalid_code: 401,
  code_expired: 401,
  account_suspended: 403,
  account_not_found: 404,
  email_locked: 429,
  mail_unavailable: 503,
  invalid_passkey: 401,
  passkey_not_found: 404,

  pet_limit_reached: 402,
  read_only: 403,
  album_closed: 403,

  palette_not_in_plan: 402,
  gallery_limit_reached: 409,

  seat_limit_reached: 402,
  held_seat_limit_reached: 402,
  seat_revoked: 403,
  seat_ended: 409,
  invite_not_found: 404,
  invite_used: 409,
  own_invite: 409,
  already_holder: 409,
  invite_expired: 410,
  photo_not_pending: 409,
  already_reported: 409,

  media_type_not_in_plan: 402,
  url_expired: 403,
  duplicate_photo: 409,
  pending_limit_reached: 409,
  upload_expired: 410,
  quota_exceeded: 413,
  file_too_large: 413,
  too_many_pixels: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  invalid_media: 422,

  subscription_in_use: 409,
  invalid_receipt: 422,
  store_not_configured: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

interface ErrorDetails {
  retryAfterSeconds?: number;
  /** With `duplicate_photo`, the caller's earlier upload of the same file. */
  photoId?: string;
  petId?: string;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly details: ErrorDetails | undefined;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ErrorOptions & { details?: ErrorDetails } = {},
  ) {
    super(message, options);
    this.status = ERROR_STATUSES[code];
    this.details = options.details;
  }
}

/** One response for a missing resource and an inaccessible one, so neither reveals the other. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'id matches no resource that the caller can access');
}
