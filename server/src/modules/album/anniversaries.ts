import { isLeapYear } from 'date-fns/isLeapYear';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { inArray, sql, type SQL } from 'drizzle-orm';

import type { PetRow } from '../../db/schema/pets.ts';
import { photos } from '../../db/schema/photos.ts';
import type { Memory } from './schemas.ts';

const MAX_LOOKBACK_YEARS = 100;

function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** The `MM-DD` days whose anniversary is `date`. 29 February falls on the 28th in common years. */
function getAnniversaryDays(date: string): string[] {
  const day = date.slice(5);
  return day === '02-28' && !isLeapYear(parseISO(date)) ? [day, '02-29'] : [day];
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
  const years = Array.from({ length: MAX_LOOKBACK_YEARS }, (_, index) => getYear(date) - 1 - index);
  return years
    .flatMap((year) => getAnniversaryDays(date).map((day) => `${year}-${day}`))
    .filter((candidate) => isValid(parseISO(candidate)));
}

/** On the pet's anniversaries a memory holds the past year; otherwise this day in earlier years. */
export function isPhotoInMemory(pet: PetRow, date: string): SQL {
  if (findPetAnniversary(pet, date)) {
    return sql`${photos.takenDate} between (${date}::date - interval '1 year')::date and ${date}`;
  }
  // Listing the dates, instead of formatting each row's date, lets the query use the album index.
  return inArray(photos.takenDate, listEarlierDates(date));
}
