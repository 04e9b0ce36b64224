import { z } from 'zod';

import { parseInviteCode } from '@/domain/inviteCodes';
import { i18n } from '@/i18n/i18n';

import { createTextSchema, nameSchema } from './textSchemas';

const MAX_CONTACT_LENGTH = 254;
export const MAX_REJECTION_NOTE_LENGTH = 500;

export const inviteFormSchema = z.object({
  displayName: nameSchema,
  contact: createTextSchema(MAX_CONTACT_LENGTH),
});

export const joinFormSchema = z.object({
  code: z
    .string()
    .overwrite((text) => parseInviteCode(text) ?? '')
    .min(1, { error: () => i18n.t('invites.join.invalidCode') }),
});

export const rejectionFormSchema = z.object({ note: createTextSchema(MAX_REJECTION_NOTE_LENGTH) });
