import { Router } from 'express';

import type { Config } from '../../config.ts';

function createAppleAssociation({ APPLE_TEAM_ID, IOS_BUNDLE_ID }: Config): object {
  const appIds = APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${IOS_BUNDLE_ID}`] : [];
  return {
    applinks: { details: [{ appIDs: appIds, components: [{ '/': '/invite/*' }] }] },
    webcredentials: { apps: appIds },
  };
}

// Android takes the paths of app links from the intent filter in the app's manifest.
function createAndroidAssociation(config: Config): object[] {
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: config.ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    },
  ];
}

/** The files that let the app use this domain's passkeys and open its invite links. */
export function createAssociationRouter(config: Config): Router {
  return Router()
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json(createAppleAssociation(config));
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      response.json(createAndroidAssociation(config));
    });
}
