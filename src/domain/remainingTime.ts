import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

interface RemainingTime {
  unit: 'hour' | 'minute';
  count: number;
}

/** Rounds down, so that it never overstates the time, but not below one minute. */
export function getRemainingTime(expiresAt: string, nowMs: number): RemainingTime {
  const hourCount = differenceInHours(expiresAt, nowMs);
  if (hourCount > 0) {
    return { unit: 'hour', count: hourCount };
  }
  return { unit: 'minute', count: Math.max(differenceInMinutes(expiresAt, nowMs), 1) };
}
