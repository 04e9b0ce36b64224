import { integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { baseColumns } from '../columns.ts';
import { audienceEnum } from './audience.ts';
import { pets } from './pets.ts';

export const paletteEnum = pgEnum('palette', [
  'teal',
  'green',
  'gray',
  'orange',
  'pink',
  'purple',
  'blue',
  'brown',
]);

export const galleries = pgTable(
  'galleries',
  {
    ...baseColumns,
    petId: uuid()
      .notNull()
      .references(() => pets.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    position: integer().notNull(),
    palette: paletteEnum().notNull().default('teal'),
    audience: audienceEnum().notNull().default('everyone'),
  },
  (table) => [unique('galleries_audience_key').on(table.petId, table.id, table.audience)],
);

export type GalleryRow = typeof galleries.$inferSelect;
