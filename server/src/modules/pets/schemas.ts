import { z } from 'zod';

import { speciesEnum } from '../../db/schema/pets.ts';
import {
  calendarDateSchema,
  createNullableTextSchema,
  hasAnyField,
  nameSchema,
} from '../../http/schemas.ts';
import { petCapabilitiesSchema, readOnlyReasonSchema, roleSchema } from '../access/schemas.ts';
import { photoImageSchema } from '../media/schemas.ts';

export const speciesSchema = z.enum(speciesEnum.enumValues).meta({ id: 'Species' });

export const breedSchema = createNullableTextSchema(60);

export const petInputSchema = z
  .object({
    name: nameSchema,
    species: speciesSchema,
    breed: breedSchema.optional(),
    birthday: calendarDateSchema.nullish(),
    joinedDate: calendarDateSchema.nullish(),
  })
  .meta({ id: 'PetInput' });

export const petUpdateSchema = petInputSchema
  .extend({ coverPhotoId: z.uuid().nullable() })
  .partial()
  .check(hasAnyField)
  .meta({ id: 'PetUpdate' });

export const petSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    species: speciesSchema,
    breed: z.string().nullable(),
    birthday: calendarDateSchema.nullable(),
    joinedDate: calendarDateSchema.nullable(),
    isDemo: z.boolean(),
    ownerName: z.string(),
    role: roleSchema,
    capabilities: petCapabilitiesSchema,
    readOnlyReason: readOnlyReasonSchema.nullable(),
    coverPhotoId: z
      .uuid()
      .nullable()
      .meta({ description: 'The chosen cover, if the caller can see it' }),
    cover: photoImageSchema
      .nullable()
      .meta({ description: 'That cover, or else the newest visible photo' }),
    photoCount: z.int(),
    pendingPhotoCount: z.int(),
    newPhotoCount: z.int().meta({ description: 'Added by others since the holder’s last visit' }),
    holderCount: z.int().nullable().meta({ description: 'Null unless the caller is the owner' }),
  })
  .meta({ id: 'Pet' });

export type PetInput = z.infer<typeof petInputSchema>;
export type PetUpdate = z.infer<typeof petUpdateSchema>;
export type Pet = z.infer<typeof petSchema>;
