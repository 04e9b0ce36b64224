import type { Config } from '../../config.ts';

export function getRelyingPartyId(config: Config): string {
  return new URL(config.PUBLIC_URL).hostname;
}

/** iOS reports the associated domain as the origin, and Android the app's signing certificate. */
export function listAppOrigins(config: Config): string[] {
  const androidOrigins = config.ANDROID_CERTIFICATE_FINGERPRINTS.map((fingerprint) => {
    const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${digest.toString('base64url')}`;
  });
  return [`https://${getRelyingPartyId(config)}`, ...androidOrigins];
}
