import { addHours } from 'date-fns/addHours';

import { ApiError } from './http/errors.ts';

const MAX_UTC_OFFSET_HOURS = 14;

/** The caller's time zone is unknown, so a date is in the future once it is so in every zone. */
export function assertNotFutureDate(
  fieldName: string,
  date: string | null | undefined,
  now: Date,
): void {
  const latestDate = addHours(now, MAX_UTC_OFFSET_HOURS).toISOString().slice(0, 10);
  if (date && date > latestDate) {
    throw new ApiError('invalid_request', `${fieldName} ${date} is in the future`);
  }
}
