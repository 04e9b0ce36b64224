import { z } from 'zod';

import { speciesSchema } from '../pets/schemas.ts';
import { seatLevelSchema, seatPermissionsSchema } from '../seats/schemas.ts';
import { normalizeInviteCode } from './inviteCodes.ts';

export const inviteParamsSchema = z.object({ code: z.string().overwrite(normalizeInviteCode) });

export const inviteSchema = z
  .object({
    petName: z.string(),
    species: speciesSchema,
    ownerName: z.string(),
    level: seatLevelSchema,
    permissions: seatPermissionsSchema,
    canAccept: z
      .boolean()
      .meta({ description: 'False while the caller’s held seats are at the limit' }),
  })
  .meta({ id: 'Invite' });

export type Invite = z.infer<typeof inviteSchema>;
