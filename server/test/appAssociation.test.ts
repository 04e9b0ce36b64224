import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { createApp } from '../src/createApp.ts';
import { passkeyConfigShape } from '../src/modules/passkeys/config.ts';
import { listAppOrigins } from '../src/modules/passkeys/relyingParty.ts';
import { testContext } from './support/testServer.ts';

const FINGERPRINT =
  '91:F7:CB:F9:D6:81:53:1B:C7:A5:8F:B8:33:CC:A1:4D:AB:ED:E5:09:C5:10:8D:8B:B1:EC:68:87:1A:C6:3D:85';

const config = {
  ...testContext.config,
  PUBLIC_URL: 'https://lapful.example',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERTIFICATE_FINGERPRINTS: [FINGERPRINT],
};
const client = supertest(createApp({ ...testContext, config }));

describe('association files', () => {
  it('gives the iOS app the passkeys and the invite links', async () => {
    const response = await client.get('/.well-known/apple-app-site-association');

    expect(response.body).toEqual({
      webcredentials: { apps: ['ABCDE12345.app.lapful'] },
      applinks: {
        details: [{ appIDs: ['ABCDE12345.app.lapful'], components: [{ '/': '/invite/*' }] }],
      },
    });
  });

  it('gives the Android app the passkeys and the links', async () => {
    const response = await client.get('/.well-known/assetlinks.json');

    expect(response.body).toEqual([
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: 'app.lapful',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });
});

describe('listAppOrigins', () => {
  it('lists the iOS origin and one Android origin per certificate, and no other', () => {
    expect(listAppOrigins(config)).toEqual([
      'https://lapful.example',
      'android:apk-key-hash:kffL-daBUxvHpY-4M8yhTavt5QnFEI2LsexohxrGPYU',
    ]);
  });
});

describe('ANDROID_CERTIFICATE_FINGERPRINTS', () => {
  const schema = passkeyConfigShape.ANDROID_CERTIFICATE_FINGERPRINTS;

  it('accepts a comma-separated list in either case', () => {
    const fingerprints = schema.parse(`${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`);

    expect(fingerprints).toEqual([FINGERPRINT, FINGERPRINT]);
  });

  it('refuses a SHA-1 fingerprint', () => {
    expect(schema.safeParse(FINGERPRINT.slice(0, 59)).success).toBe(false);
  });
});
