import type { Job } from '../../jobs/job.ts';
import type { SubscriptionKey } from './repository.ts';
import { getStoreVerifier } from './verifiers.ts';

/** Google refunds a purchase that is not acknowledged within three days, so this must be retried. */
export const acknowledgePurchaseJob: Job<SubscriptionKey> = {
  name: 'acknowledge_purchase',
  async run(context, { store, subscriptionId }) {
    await getStoreVerifier(context, store).acknowledgePurchase?.(subscriptionId);
  },
};
