import { z } from 'zod';

export const blockTargetSchema = z
  .union([
    z.strictObject({
      seatId: z.uuid().meta({ description: 'An owner blocks this seat’s holder' }),
    }),
    z.strictObject({ petId: z.uuid().meta({ description: 'A holder blocks this pet’s owner' }) }),
  ])
  .meta({ id: 'BlockTarget' });

export const blockSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string().meta({ description: 'The blocked user’s own display name' }),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Block' });

export type Block = z.infer<typeof blockSchema>;
export type BlockTarget = z.infer<typeof blockTargetSchema>;
