import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { subYears } from 'date-fns/subYears';

import type { AppContext } from '../../src/context.ts';
import type { MediaType } from '../../src/db/schema/photos.ts';
import type { GalleryInput } from '../../src/modules/galleries/schemas.ts';
import { createGallery } from '../../src/modules/galleries/service.ts';
import type { Pet, PetInput } from '../../src/modules/pets/schemas.ts';
import { createPet } from '../../src/modules/pets/service.ts';
import { getDateDaysAgo, uploadSeedPhoto } from './uploadSeedPhoto.ts';

interface SeedAlbum {
  pet: PetInput;
  galleries: GalleryInput[];
  firstImageIndex: number;
  photos: [daysAgo: number, galleryName?: string, caption?: string, mediaType?: MediaType][];
}

// A photo from this day last year gives the album a memory card.
const ONE_YEAR_AGO = differenceInCalendarDays(new Date(), subYears(new Date(), 1));

export const BISCUIT: SeedAlbum = {
  pet: {
    name: 'Biscuit',
    species: 'dog',
    breed: 'Toller',
    birthday: getDateDaysAgo(1104),
    joinedDate: getDateDaysAgo(1032),
  },
  galleries: [
    { name: 'Beach days', palette: 'blue' },
    { name: 'At home', palette: 'orange', audience: 'family' },
    { name: 'Walks', palette: 'green' },
  ],
  firstImageIndex: 0,
  photos: [
    [0, 'Beach days', 'First swim of the year. No regrets.'],
    [1, 'Walks', 'Sand in every direction'],
    [1, 'Beach days'],
    [2, 'At home', 'Supervising breakfast'],
    [3, 'Walks', 'Waiting outside the café', 'live'],
    [4, undefined, 'The ball that got away', 'video'],
    [33, 'Walks', 'The long way home'],
    [34, 'At home', 'Not allowed on the sofa'],
    [35, 'Beach days'],
    [36, 'Walks'],
    [66, 'Walks', 'Best stick so far'],
    [67],
    [160, 'Beach days', 'One more throw'],
    [ONE_YEAR_AGO, 'Walks', 'Frost on his whiskers'],
    [ONE_YEAR_AGO, 'At home'],
    [1032, 'At home', 'The day he came home'],
  ],
};

export const MISO: SeedAlbum = {
  pet: { name: 'Miso', species: 'cat', breed: 'Shorthair', birthday: getDateDaysAgo(1900) },
  galleries: [{ name: 'Naps', palette: 'gray' }],
  firstImageIndex: 0,
  photos: [[2, 'Naps', 'Do not disturb'], [5], [40, 'Naps', 'This is mine now']],
};

export const JUNO: SeedAlbum = {
  pet: {
    name: 'Juno',
    species: 'dog',
    birthday: getDateDaysAgo(300),
    joinedDate: getDateDaysAgo(230),
  },
  galleries: [],
  firstImageIndex: 8,
  photos: [[3, undefined, 'Ears at full height'], [12], [50]],
};

export async function seedAlbum(
  context: AppContext,
  ownerId: string,
  album: SeedAlbum,
): Promise<Pet> {
  const pet = await createPet(context, ownerId, album.pet);
  const galleryIds = new Map<string | undefined, string>();
  for (const input of album.galleries) {
    galleryIds.set(input.name, (await createGallery(context, ownerId, pet.id, input)).id);
  }
  for (const [index, [daysAgo, galleryName, caption, mediaType]] of album.photos.entries()) {
    await uploadSeedPhoto(context, pet, {
      uploaderId: ownerId,
      imageIndex: album.firstImageIndex + index,
      daysAgo,
      caption,
      mediaType,
      galleryId: galleryIds.get(galleryName),
    });
  }
  return pet;
}
