import { z } from 'zod';

import { paletteEnum } from '../../db/schema/galleries.ts';

export const planSchema = z.enum(['free', 'member']).meta({ id: 'Plan' });

export const paletteSchema = z.enum(paletteEnum.enumValues).meta({ id: 'Palette' });

export const planLimitsSchema = z
  .object({
    ownPetCount: z.int(),
    heldSeatCount: z.int(),
    givenSeatCounts: z.object({ family: z.int(), friends: z.int() }),
    storageBytes: z.int(),
    allowsVideo: z.boolean().meta({ description: 'Video and live photos' }),
    palettes: z.array(paletteSchema),
  })
  .meta({ id: 'PlanLimits' });

export type Plan = z.infer<typeof planSchema>;
export type PlanLimits = z.infer<typeof planLimitsSchema>;

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: {
    ownPetCount: 1,
    heldSeatCount: 5,
    givenSeatCounts: { family: 1, friends: 2 },
    storageBytes: 50_000_000,
    allowsVideo: false,
    palettes: ['teal', 'green', 'gray'],
  },
  member: {
    ownPetCount: 10,
    heldSeatCount: 10,
    givenSeatCounts: { family: 3, friends: 7 },
    storageBytes: 10_000_000_000,
    allowsVideo: true,
    palettes: paletteEnum.enumValues,
  },
};
