import { addHours } from 'date-fns/addHours';

const ANSWER_DEADLINE_HOURS = 24;
const DUE_SOON_HOURS = 4;

export function getAnswerDeadline(createdAt: Date): Date {
  return addHours(createdAt, ANSWER_DEADLINE_HOURS);
}

/** A report with a deadline up to this time gets a reminder, and a warning mark in the console. */
export function getDueSoonThreshold(now: Date): Date {
  return addHours(now, DUE_SOON_HOURS);
}
