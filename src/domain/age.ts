import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween } from './calendarDates';

export interface Age {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
  /** Months beyond the whole years, when `unit` is `year`. */
  extraMonthCount?: number;
}

/** Returns the age on `date` in the unit that an owner would use, or null before the birthday. */
export function getAge(birthday: string, date: string): Age | null {
  const dayCount = countDaysBetween(birthday, date);
  const monthCount = differenceInMonths(parseISO(date), parseISO(birthday));
  if (dayCount < 0) return null;
  if (dayCount < 14) return { unit: 'day', count: dayCount };
  if (monthCount < 3) return { unit: 'week', count: Math.floor(dayCount / 7) };
  if (monthCount < 12) return { unit: 'month', count: monthCount };
  return { unit: 'year', count: Math.floor(monthCount / 12), extraMonthCount: monthCount % 12 };
}
