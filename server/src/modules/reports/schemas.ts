import { z } from 'zod';

import { reportReasonEnum, reportStatusEnum } from '../../db/schema/reports.ts';
import { createNullableTextSchema } from '../../http/schemas.ts';

const reportReasonSchema = z.enum(reportReasonEnum.enumValues).meta({ id: 'ReportReason' });

export const reportNoteSchema = createNullableTextSchema(500);

export const reportInputSchema = z
  .object({ reason: reportReasonSchema, note: reportNoteSchema.optional() })
  .meta({ id: 'ReportInput' });

export const reportSchema = z
  .object({
    id: z.uuid(),
    photoId: z.uuid(),
    petName: z.string().nullable().meta({ description: 'Null once the pet is deleted' }),
    reason: reportReasonSchema,
    note: z.string().nullable(),
    status: z.enum(reportStatusEnum.enumValues),
    createdAt: z.iso.datetime(),
    deadlineAt: z.iso.datetime(),
    answeredAt: z.iso.datetime().nullable(),
    answerNote: z.string().nullable().meta({ description: 'The moderator’s message, if any' }),
  })
  .meta({ id: 'Report' });

export type Report = z.infer<typeof reportSchema>;
export type ReportInput = z.infer<typeof reportInputSchema>;
