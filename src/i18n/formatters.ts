import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

import { getAge } from '@/domain/age';

import { i18n } from './i18n';

const MEGABYTE = 1_000_000;
const GIGABYTE = 1_000_000_000;
const MINUTE_MS = 60_000;

type DateStyle = 'long' | 'medium' | 'dayAndMonth' | 'monthAndYear' | 'shortMonth' | 'time';

function getDateLocale(): typeof enGB {
  return i18n.language === 'es' ? es : enGB;
}

/** Formats a calendar date as written, or an ISO timestamp in the phone's time zone. */
export function formatDate(isoDate: string, style: DateStyle): string {
  const text = format(parseISO(isoDate), i18n.t(`common.datePatterns.${style}`), {
    locale: getDateLocale(),
  });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatTimeAgo(timestamp: string): string {
  if (Date.now() - Date.parse(timestamp) < MINUTE_MS) {
    return i18n.t('common.justNow');
  }
  return formatDistanceToNowStrict(timestamp, { locale: getDateLocale(), addSuffix: true });
}

export function formatNumber(value: number): string {
  return value.toLocaleString(i18n.language, { maximumFractionDigits: 1 });
}

export function formatBytes(byteCount: number): string {
  if (byteCount >= GIGABYTE) {
    return `${formatNumber(byteCount / GIGABYTE)} GB`;
  }
  // A small file reads 0.1 MB, never 0 MB.
  const megabytes = byteCount > 0 ? Math.max(byteCount / MEGABYTE, 0.1) : 0;
  return `${formatNumber(megabytes)} MB`;
}

/** "3 years old", or null without a birthday or before it. */
export function formatAge(birthday: string | null, date: string): string | null {
  const age = birthday ? getAge(birthday, date) : null;
  return age && i18n.t(`common.age.${age.unit}`, { count: age.count });
}

/** Like `formatAge`, with the months: "2 years, 11 months". */
export function formatExactAge(birthday: string | null, date: string): string | null {
  const age = birthday ? getAge(birthday, date) : null;
  if (!age?.extraMonthCount) {
    return formatAge(birthday, date);
  }
  return `${i18n.t('common.yearCount', { count: age.count })}, ${i18n.t('common.monthCount', { count: age.extraMonthCount })}`;
}

/** `m:ss` */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
