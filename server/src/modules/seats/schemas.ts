import { z } from 'zod';

import { seatLevelEnum, seatStatusEnum } from '../../db/schema/seats.ts';
import { createNullableTextSchema, hasAnyField, nameSchema } from '../../http/schemas.ts';
import { MAX_EMAIL_LENGTH } from '../auth/schemas.ts';

export const seatLevelSchema = z.enum(seatLevelEnum.enumValues).meta({ id: 'SeatLevel' });

export const seatPermissionsSchema = z
  .object({
    viewAll: z.boolean(),
    viewFamilyGalleries: z.boolean(),
    contribute: z.boolean(),
    seeCaptions: z.boolean(),
    download: z.boolean(),
  })
  .meta({ id: 'SeatPermissions' });

export const seatInputSchema = z
  .object({
    displayName: nameSchema,
    level: seatLevelSchema,
    contact: createNullableTextSchema(MAX_EMAIL_LENGTH).optional(),
  })
  .meta({ id: 'SeatInput' });

export const seatUpdateSchema = z
  .object({
    level: seatLevelSchema,
    permissions: seatPermissionsSchema.partial().check(hasAnyField),
  })
  .partial()
  .check(hasAnyField)
  .meta({ id: 'SeatUpdate' });

export const seatSchema = z
  .object({
    id: z.uuid(),
    petId: z.uuid(),
    displayName: z.string(),
    contact: z.string().nullable(),
    level: seatLevelSchema,
    status: z.enum(seatStatusEnum.enumValues),
    permissions: seatPermissionsSchema,
    holderUserId: z.uuid().nullable(),
    holderName: z
      .string()
      .nullable()
      .meta({ description: 'The display name of the account that accepted' }),
    inviteCode: z.string(),
    inviteUrl: z.url(),
    inviteExpiresAt: z.iso.datetime(),
    isInviteExpired: z.boolean(),
    acceptedAt: z.iso.datetime().nullable(),
    isReadOnly: z.boolean().meta({ description: 'The seat exceeds the owner’s plan' }),
  })
  .meta({ id: 'Seat' });

const seatUsageSchema = z
  .object({ usedCount: z.int(), maxCount: z.int() })
  .meta({ id: 'SeatUsage' });

export const seatListSchema = z
  .object({
    items: z.array(seatSchema),
    usage: z
      .object({ family: seatUsageSchema, friends: seatUsageSchema })
      .meta({ description: 'Across all of the owner’s pets' }),
  })
  .meta({ id: 'SeatList' });

export type SeatPermissions = z.infer<typeof seatPermissionsSchema>;
export type SeatInput = z.infer<typeof seatInputSchema>;
export type SeatUpdate = z.infer<typeof seatUpdateSchema>;
export type Seat = z.infer<typeof seatSchema>;
export type SeatList = z.infer<typeof seatListSchema>;
