import { z } from 'zod';

import { i18n } from '@/i18n/i18n';

import { createTextSchema } from './textSchemas';

export const REPORT_REASONS = ['inappropriate', 'harassment', 'not_mine', 'other'] as const;
export const MAX_REPORT_NOTE_LENGTH = 500;

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, { error: () => i18n.t('reports.reasonRequired') }),
  note: createTextSchema(MAX_REPORT_NOTE_LENGTH),
});

export type ReportFormValues = z.infer<typeof reportFormSchema>;
