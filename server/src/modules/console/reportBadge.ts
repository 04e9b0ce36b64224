import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { ReportRow } from '../../db/schema/reports.ts';
import { getDueSoonThreshold } from '../reports/deadlines.ts';
import type { ConsoleText } from './text/en.ts';

interface Badge {
  label: string;
  tone: 'primary' | 'success' | 'warning' | 'danger' | 'neutral';
}

function formatInterval(start: Date, end: Date): string {
  const minuteCount = differenceInMinutes(end, start, { roundingMethod: 'round' });
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount > 0 ? `${hourCount} h ${minuteCount % 60} min` : `${minuteCount} min`;
}

/** The outcome of an answered report, or the time left on an open one. */
export function getReportBadge(report: ReportRow, now: Date, text: ConsoleText): Badge {
  const { status, deadlineAt } = report;
  if (status !== 'open') {
    return { label: text.outcomes[status], tone: status === 'upheld' ? 'success' : 'neutral' };
  }
  if (deadlineAt <= now) {
    return { label: text.formatOverdue(formatInterval(deadlineAt, now)), tone: 'danger' };
  }
  return {
    label: text.formatTimeLeft(formatInterval(now, deadlineAt)),
    tone: deadlineAt <= getDueSoonThreshold(now) ? 'warning' : 'primary',
  };
}
