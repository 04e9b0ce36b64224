import { z } from 'zod';

import { storeEnum } from '../../db/schema/entitlements.ts';

const MAX_RECEIPT_LENGTH = 20_000;

const storeSchema = z.enum(storeEnum.enumValues).meta({ id: 'Store' });

export const purchaseInputSchema = z
  .object({
    store: storeSchema,
    receipt: z
      .string()
      .max(MAX_RECEIPT_LENGTH)
      .regex(/^[!-~]+$/, 'expected printable ASCII characters')
      .meta({ description: 'Apple’s signed transaction, or Google’s purchase token' }),
    allowsTransfer: z
      .boolean()
      .meta({ description: 'Take the subscription from another account that has it' }),
  })
  .meta({ id: 'PurchaseInput' });

const entitlementSchema = z
  .object({
    store: storeSchema,
    productId: z.string(),
    status: z.enum(['renewing', 'cancelled', 'grace']),
    expiresAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Entitlement' });

export const currentEntitlementSchema = z.object({ entitlement: entitlementSchema.nullable() });

export const appleNotificationSchema = z.object({ signedPayload: z.string() });

export const googleNotificationSchema = z.object({ message: z.object({ data: z.base64() }) });

export type PurchaseInput = z.infer<typeof purchaseInputSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
