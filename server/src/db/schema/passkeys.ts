import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { baseColumns, timestamptz } from '../columns.ts';
import { users } from './users.ts';

export const passkeys = pgTable(
  'passkeys',
  {
    ...baseColumns,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    credentialId: text().notNull().unique(),
    /** The COSE key in base64url. */
    publicKey: text().notNull(),
    signatureCount: bigint({ mode: 'number' }).notNull(),
    /** Identifies the authenticator's model, such as a password manager. */
    aaguid: text().notNull(),
    lastUsedAt: timestamptz(),
  },
  (table) => [index().on(table.userId)],
);

export const passkeyChallenges = pgTable(
  'passkey_challenges',
  {
    challenge: text().primaryKey(),
    /** The user who is adding a passkey, or null for a sign-in. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export type PasskeyRow = typeof passkeys.$inferSelect;
