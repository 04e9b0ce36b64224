import type { ReportReason } from '../../db/schema/reports.ts';
import type { Locale } from '../../locale.ts';

export const REASON_LABELS: Record<Locale, Record<ReportReason, string>> = {
  en: {
    inappropriate: 'Inappropriate',
    harassment: 'Harassment',
    not_mine: 'Not mine',
    other: 'Other',
  },
  es: {
    inappropriate: 'Inapropiada',
    harassment: 'Acoso',
    not_mine: 'No es mía',
    other: 'Otro motivo',
  },
};
