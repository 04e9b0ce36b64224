import type { Config } from '../../config.ts';
import type { AppContext } from '../../context.ts';
import type { Store } from '../../db/schema/entitlements.ts';
import { ApiError } from '../../http/errors.ts';
import { createAppleVerifier } from './apple/appleVerifier.ts';
import { createGoogleVerifier } from './google/googleVerifier.ts';
import type { StoreVerifier, StoreVerifiers } from './storeVerifier.ts';

export const GOOGLE_NOTIFICATION_PATH = '/store-notifications/google';

export function createStoreVerifiers(config: Config): StoreVerifiers {
  const product = {
    productId: config.MEMBER_PRODUCT_ID,
    acceptsTestPurchases: config.ACCEPT_TEST_PURCHASES,
  };
  const verifiers: StoreVerifiers = {};
  if (config.APP_STORE_ROOT_CERTIFICATE) {
    verifiers.apple = createAppleVerifier({
      ...product,
      bundleId: config.IOS_BUNDLE_ID,
      rootCertificate: config.APP_STORE_ROOT_CERTIFICATE,
    });
  }
  if (config.PLAY_SERVICE_ACCOUNT) {
    verifiers.google = createGoogleVerifier({
      ...product,
      packageName: config.ANDROID_PACKAGE_NAME,
      serviceAccount: config.PLAY_SERVICE_ACCOUNT,
      notificationUrl: `${config.PUBLIC_URL}${GOOGLE_NOTIFICATION_PATH}`,
      apiUrl: 'https://androidpublisher.googleapis.com',
      keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    });
  }
  return verifiers;
}

export function getStoreVerifier({ storeVerifiers }: AppContext, store: Store): StoreVerifier {
  const verifier = storeVerifiers[store];
  if (!verifier) {
    throw new ApiError('store_not_configured', `store ${store} is not configured on this server`);
  }
  return verifier;
}
