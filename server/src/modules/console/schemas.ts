import { z } from 'zod';

import { accountActionTypeEnum } from '../../db/schema/accountActions.ts';
import { createTextSchema, idParamsSchema } from '../../http/schemas.ts';
import { MAX_EMAIL_LENGTH } from '../auth/schemas.ts';
import { reportNoteSchema } from '../reports/schemas.ts';

/** The page to open after sign-in. Anything but a console path would be an open redirect. */
const returnPathSchema = z
  .string()
  .regex(/^\/console(\/[\w-]+)*$/)
  .catch('/console');

/** The fields as typed, to render the form again when one of them is refused. */
export const signInFormSchema = z.object({
  email: z.string().catch(''),
  returnPath: returnPathSchema,
});

export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(100_000).default(1),
});

export const noticeSchema = z
  .enum(['upheld', 'dismissed', 'already_answered', 'suspended', 'reinstated'])
  .optional()
  .catch(undefined);

export const answerFormSchema = z.object({
  status: z.enum(['upheld', 'dismissed']),
  // A textarea counts a line break as one character and submits it as two.
  answerNote: z
    .string()
    .transform((text): string | null => text.replaceAll('\r\n', '\n'))
    .pipe(reportNoteSchema)
    .optional(),
});

export const mediaParamsSchema = idParamsSchema.extend({
  variant: z.enum(['thumbnail', 'display', 'video']),
});

export const accountQuerySchema = z.object({
  email: createTextSchema(MAX_EMAIL_LENGTH).toLowerCase().default(''),
});

export const accountActionFormSchema = z.object({ type: z.enum(accountActionTypeEnum.enumValues) });
