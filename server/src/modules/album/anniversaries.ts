import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { isLeapYear } from 'date-fns/isLeapYear';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';

import type { PetRow } from '../../db/schema/pets.ts';
import type { Memory } from './schemas.ts';

const MAX_LOOKBACK_YEARS = 100;
const LEAP_DAY = '02-29';

function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** The `MM-DD` days whose anniversary is `date`. 29 February falls on the 28th in common years. */
function getAnniversaryDays(date: string): string[] {
  const day = date.slice(5);
  return day === '02-28' && !isLeapYear(parseISO(date)) ? [day, LEAP_DAY] : [day];
}

export function countYearsBetween(earlierDate: string, laterDate: string): number {
  return getYear(laterDate) - getYear(earlierDate);
}

function isAnniversary(originalDate: string | null, date: string): originalDate is string {
  return (
    originalDate !== null &&
    originalDate < date &&
    getAnniversaryDays(date).includes(originalDate.slice(5))
  );
}

export function findPetAnniversary(
  pet: PetRow,
  date: string,
): Pick<Memory, 'kind' | 'yearCount'> | null {
  if (isAnniversary(pet.birthday, date)) {
    return { kind: 'birthday', yearCount: countYearsBetween(pet.birthday, date) };
  }
  if (isAnniversary(pet.joinedDate, date)) {
    return { kind: 'homecoming', yearCount: countYearsBetween(pet.joinedDate, date) };
  }
  return null;
}

function listEarlierDates(date: string): string[] {
  const days = getAnniversaryDays(date);
  const years = Array.from({ length: MAX_LOOKBACK_YEARS }, (_, index) => getYear(date) - 1 - index);
  return years
    .flatMap((year) => days.map((day) => `${year}-${day}`))
    .filter((candidate) => !candidate.endsWith(LEAP_DAY) || isValid(parseISO(candidate)));
}

function listPastYearDates(date: string): string[] {
  const end = parseISO(date);
  const days = eachDayOfInterval({ start: subYears(end, 1), end });
  return days.map((day) => formatISO(day, { representation: 'date' }));
}

/** On the pet's anniversaries a memory holds the past year; otherwise this day in earlier years. */
export function listMemoryDates(pet: PetRow, date: string): string[] {
  return findPetAnniversary(pet, date) ? listPastYearDates(date) : listEarlierDates(date);
}
