import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { getToday } from '../calendarDates';

export interface CaptureTime {
  takenDate: string;
  /** `HH:mm:ss` */
  takenTime?: string;
}

const DATE_PATTERN = /^([1-9]\d{3})[:-](\d\d)[:-](\d\d)/;
const TIME_PATTERN = /[ T]([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?/;

/** Reads EXIF's `2023:04:21 19:55:33` or ISO 8601 as wall-clock time, ignoring any UTC offset. */
function parseTimestamp(timestamp = ''): CaptureTime | undefined {
  const takenDate = DATE_PATTERN.exec(timestamp)?.slice(1).join('-');
  if (!takenDate || !isValid(parseISO(takenDate))) {
    return undefined;
  }
  const [, hours, minutes, seconds = '00'] = TIME_PATTERN.exec(timestamp) ?? [];
  return { takenDate, takenTime: hours && `${hours}:${minutes}:${seconds}` };
}

/** Returns the first of `timestamps` that is a real date and not in the future, or else today. */
export function selectCaptureTime(timestamps: (string | undefined)[]): CaptureTime {
  const today = getToday();
  const captureTime = timestamps
    .map((timestamp) => parseTimestamp(timestamp))
    .find((candidate) => candidate && candidate.takenDate <= today);
  return captureTime ?? { takenDate: today };
}
