import { z } from 'zod';

/** PostgreSQL returns UUIDs in lower case, so `id` can be compared with the id of a row. */
export const idParamsSchema = z.object({ id: z.uuid().toLowerCase() });

/** A `YYYY-MM-DD` string. It never passes through a time zone. */
export const calendarDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900-01-01', 'date is before the minimum 1900-01-01');

export const timeOfDaySchema = z.iso.time().max('HH:MM:SS.ffffff'.length);

/** Trimmed text whose length is counted in Unicode code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !text.includes('\0'), 'text contains a NUL character')
    .refine((text) => [...text].length <= maxLength, {
      error: ({ input }) => `length ${[...String(input)].length} exceeds maximum ${maxLength}`,
    })
    .meta({ maxLength });
}

/** Like `createTextSchema`, with blank text stored as null. */
export function createNullableTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .overwrite((text) => text || null);
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}

/** The name of a person, pet or gallery. */
export const nameSchema = createTextSchema(40).min(1);

/** For the body of a PATCH request. */
export const hasAnyField = z.refine<object>(
  (body) => Object.keys(body).length > 0,
  'expected at least 1 known field',
);
