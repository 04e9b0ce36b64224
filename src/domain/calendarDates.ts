/** A calendar date is a `YYYY-MM-DD` string. Conversions use local fields only, never UTC. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}
