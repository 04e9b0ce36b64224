import { z } from 'zod';

import { hasAnyField } from '../../http/schemas.ts';
import { planLimitsSchema } from './limits.ts';

export const planTableSchema = z
  .object({ free: planLimitsSchema, member: planLimitsSchema })
  .meta({ id: 'PlanTable' });

const idListSchema = z
  .array(z.uuid())
  .refine((ids) => new Set(ids).size === ids.length, 'ids contain a duplicate');

export const keepSelectionSchema = z
  .object({
    pets: idListSchema,
    familySeats: idListSchema,
    friendsSeats: idListSchema,
    heldSeats: idListSchema,
  })
  .partial()
  .check(hasAnyField)
  .meta({ id: 'KeepSelection', description: 'For each group, exactly `limit` of its item ids' });

const keepItemSchema = z
  .object({
    id: z.uuid().meta({ description: 'The id of the pet or seat' }),
    petId: z.uuid(),
    petName: z.string(),
    personName: z
      .string()
      .nullable()
      .meta({ description: 'The name on a given seat, or the owner of a held seat’s pet' }),
    isKept: z.boolean().meta({ description: 'False while the plan makes the item read-only' }),
  })
  .meta({ id: 'KeepItem' });

export const keepGroupSchema = z
  .object({
    kind: keepSelectionSchema.keyof().meta({ id: 'KeepGroupKind' }),
    limit: z.int(),
    items: z.array(keepItemSchema),
  })
  .meta({ id: 'KeepGroup' });

export type KeepSelection = z.infer<typeof keepSelectionSchema>;
export type KeepItem = z.infer<typeof keepItemSchema>;
export type KeepGroup = z.infer<typeof keepGroupSchema>;
