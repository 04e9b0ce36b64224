import { z } from 'zod';

import { audienceEnum } from '../../db/schema/audience.ts';

export const audienceSchema = z.enum(audienceEnum.enumValues).meta({ id: 'Audience' });

export const roleSchema = z.enum(['owner', 'family', 'friends', 'demo']).meta({ id: 'Role' });

/** A holder limited by the owner's plan gets `paused`, which does not reveal that plan. */
export const readOnlyReasonSchema = z
  .enum(['demo', 'suspended', 'own_plan', 'paused'])
  .meta({ id: 'ReadOnlyReason' });

export const petCapabilitiesSchema = z
  .object({
    viewAll: z.boolean(),
    seeCaptions: z.boolean(),
    download: z.boolean(),
    upload: z.boolean(),
    edit: z.boolean().meta({ description: 'Change the pet and galleries, invite and approve' }),
    manage: z
      .boolean()
      .meta({ description: 'See seats and the review queue, narrow access and delete' }),
    leave: z.boolean(),
  })
  .meta({ id: 'PetCapabilities' });

export const photoCapabilitiesSchema = z
  .object({ edit: z.boolean(), delete: z.boolean(), download: z.boolean(), report: z.boolean() })
  .meta({ id: 'PhotoCapabilities' });

export const seatPreviewQuerySchema = z.object({
  asSeatId: z
    .uuid()
    .optional()
    .meta({ description: 'Owner only: respond as to this active seat’s holder' }),
});

export type Role = z.infer<typeof roleSchema>;
export type ReadOnlyReason = z.infer<typeof readOnlyReasonSchema>;
export type PetCapabilities = z.infer<typeof petCapabilitiesSchema>;
export type PhotoCapabilities = z.infer<typeof photoCapabilitiesSchema>;
