import {
  boolean,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { baseColumns } from '../columns.ts';
import { photos } from './photos.ts';
import { users } from './users.ts';

export const speciesEnum = pgEnum('species', ['cat', 'dog']);

export const pets = pgTable(
  'pets',
  {
    ...baseColumns,
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    species: speciesEnum().notNull(),
    breed: text(),
    birthday: date(),
    joinedDate: date(),
    coverPhotoId: uuid().references((): AnyPgColumn => photos.id, { onDelete: 'set null' }),
    isDemo: boolean().notNull().default(false),
    /** The owner chose to keep this pet writable after a downgrade. */
    isKept: boolean().notNull().default(false),
  },
  (table) => [index().on(table.ownerId), index().on(table.coverPhotoId), index().on(table.isDemo)],
);

export type PetRow = typeof pets.$inferSelect;
