import { z } from 'zod';

import { ApiError } from '../../../http/errors.ts';
import type { RenewalReport, StoreVerifier, SubscriptionReport } from '../storeVerifier.ts';

interface AppleSettings {
  /** Base64 DER. */
  rootCertificate: string;
  bundleId: string;
  productId: string;
  acceptsTestPurchases: boolean;
}

const timestampSchema = z.number().transform((epochMs) => new Date(epochMs));

const transactionSchema = z.object({
  bundleId: z.string(),
  environment: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  purchaseDate: timestampSchema,
  expiresDate: timestampSchema.optional(),
  revocationDate: timestampSchema.optional(),
  signedDate: timestampSchema,
});

const renewalInfoSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: timestampSchema.nullish(),
  signedDate: timestampSchema,
});

/** A summary notification has no `data`, and a TEST notification has no transaction. */
const notificationSchema = z.object({
  data: z
    .object({ signedTransactionInfo: z.string(), signedRenewalInfo: z.string() })
    .partial()
    .optional(),
});

async function decodeSignedData<Payload>(
  settings: AppleSettings,
  jws: string,
  schema: z.ZodType<Payload>,
): Promise<Payload> {
  // The certificate parser is slow to load, so it is imported on first use.
  const { verifySignedData } = await import('./signedData.ts');
  try {
    return schema.parse(await verifySignedData(jws, settings.rootCertificate));
  } catch (error) {
    throw new ApiError('invalid_receipt', `App Store data failed verification: ${String(error)}`);
  }
}

/** Returns null for a transaction of another app, environment or product. */
async function readTransaction(
  settings: AppleSettings,
  jws: string,
): Promise<SubscriptionReport | null> {
  const transaction = await decodeSignedData(settings, jws, transactionSchema);
  const environments = settings.acceptsTestPurchases ? ['Production', 'Sandbox'] : ['Production'];
  if (
    transaction.bundleId !== settings.bundleId ||
    transaction.productId !== settings.productId ||
    !environments.includes(transaction.environment)
  ) {
    return null;
  }
  return {
    subscriptionId: transaction.originalTransactionId,
    period: {
      productId: transaction.productId,
      active: transaction.revocationDate === undefined,
      purchasedAt: transaction.purchaseDate,
      expiresAt: transaction.expiresDate ?? null,
      periodReportedAt: transaction.signedDate,
    },
  };
}

async function readRenewalInfo(settings: AppleSettings, jws: string): Promise<RenewalReport> {
  const renewalInfo = await decodeSignedData(settings, jws, renewalInfoSchema);
  return {
    willRenew: renewalInfo.autoRenewStatus === 1,
    graceExpiresAt: renewalInfo.gracePeriodExpiresDate ?? null,
    renewalReportedAt: renewalInfo.signedDate,
  };
}

/** Apple signs the whole state into each receipt and notification, so nothing is looked up. */
export function createAppleVerifier(settings: AppleSettings): StoreVerifier {
  return {
    verifyReceipt: (receipt) => readTransaction(settings, receipt),

    async verifyNotification({ payload }) {
      const { data = {} } = await decodeSignedData(settings, payload, notificationSchema);
      if (!data.signedTransactionInfo) {
        return null;
      }
      const report = await readTransaction(settings, data.signedTransactionInfo);
      return report && data.signedRenewalInfo
        ? { ...report, renewal: await readRenewalInfo(settings, data.signedRenewalInfo) }
        : report;
    },
  };
}
