import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

const TOKEN_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** For a token from `generateToken`. A guessable value needs `computeHmac`. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}

export function computeHmac(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url');
}

/** The duration of the comparison reveals only the length of `expectedToken`. */
export function areTokensEqual(actualToken: string, expectedToken: string): boolean {
  const actualBytes = Buffer.from(actualToken);
  const expectedBytes = Buffer.from(expectedToken);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
