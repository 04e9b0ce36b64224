import type { Config } from '../../src/config.ts';
import type { PurchaseInput } from '../../src/modules/billing/schemas.ts';
import { createStoreVerifiers } from '../../src/modules/billing/verifiers.ts';
import type { Plan } from '../../src/modules/plans/limits.ts';
import type { TestUser } from './factories.ts';
import { testContext } from './testServer.ts';

/** Replaces the fake verifier with the ones that production builds from these settings. */
export function installProductionVerifiers(
  settings: Partial<Pick<Config, 'APP_STORE_ROOT_CERTIFICATE' | 'ACCEPT_TEST_PURCHASES'>>,
) {
  testContext.storeVerifiers = createStoreVerifiers({ ...testContext.config, ...settings });
}

export function postPurchase(user: TestUser, receipt: string, input: Partial<PurchaseInput> = {}) {
  return user.post('/purchases').send({ store: 'apple', receipt, allowsTransfer: true, ...input });
}

export async function getPlan(user: TestUser): Promise<Plan> {
  const response = await user.get('/me').expect(200);
  return response.body.plan;
}

export async function getEntitlement(user: TestUser) {
  const response = await user.get('/me/entitlement').expect(200);
  return response.body.entitlement;
}
