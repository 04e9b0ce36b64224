import { and, eq } from 'drizzle-orm';

import type { Executor } from '../../db/database.ts';
import { passkeys, type PasskeyRow } from '../../db/schema/passkeys.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { Passkey } from './schemas.ts';

const PROVIDER_NAMES_BY_AAGUID: Record<string, string> = {
  'fbfc3007-154e-4ecc-8c0b-6e020557d7bd': 'iCloud Keychain',
  'ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4': 'Google Password Manager',
  '53414d53-554e-4700-0000-000000000000': 'Samsung Pass',
  'bada5566-a7aa-401f-bd96-45619a55120d': '1Password',
  'd548826e-79b4-db40-a3d8-11116f7e8349': 'Bitwarden',
};

export function serializePasskey(row: PasskeyRow): Passkey {
  return {
    id: row.id,
    providerName: PROVIDER_NAMES_BY_AAGUID[row.aaguid] ?? null,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
  };
}

export async function listPasskeys(db: Executor, userId: string): Promise<Passkey[]> {
  const rows = await db
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(passkeys.createdAt);
  return rows.map(serializePasskey);
}

export async function deletePasskey(
  db: Executor,
  userId: string,
  passkeyId: string,
): Promise<void> {
  const { rowCount } = await db
    .delete(passkeys)
    .where(and(eq(passkeys.id, passkeyId), eq(passkeys.userId, userId)));
  if (rowCount === 0) {
    throw createNotFoundError();
  }
}
