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
  /** Photos take consecutive files in name order. The captions suit the bundled pictures. */
  firstImageIndex: number;
  photos: [daysAgo: number, galleryName?: string, caption?: string, mediaType?: MediaType][];
}

// A photo from this day last year gives the album a memory card.
const DAYS_SINCE_LAST_YEAR = differenceInCalendarDays(new Date(), subYears(new Date(), 1));

export const BISCUIT: SeedAlbum = {
  pet: {
    name: 'Biscuit',
    species: 'dog',
    breed: 'Corgi',
    birthday: getDateDaysAgo(1104),
    joinedDate: getDateDaysAgo(1032),
  },
  galleries: [
    { name: 'Beach days', palette: 'blue' },
    { name: 'At home', palette: 'orange', audience: 'family' },
    { name: 'Walks', palette: 'green' },
  ],
  firstImageIndex: 1,
  photos: [
    [0, 'Beach days', 'First swim of the year. No regrets.'],
    [1, undefined, 'Guest of honour'],
    [1, 'At home', 'Supervising breakfast'],
    [2, 'Walks', 'First night in a tent'],
    [3, 'Beach days', 'One more throw', 'live'],
    [4, undefined, 'The leaves never stood a chance', 'video'],
    [33, 'Walks', 'The long way home'],
    [34, 'Beach days', 'Are we there yet?'],
    [35, 'At home', 'It was like that when he found it'],
    [36, 'Walks', 'Frost on his whiskers'],
    [66, 'Walks'],
    [67, 'At home', 'Betrayed'],
    [160, 'Beach days', 'Sand in every direction'],
    [DAYS_SINCE_LAST_YEAR, undefined, 'Any excuse for cake'],
    [DAYS_SINCE_LAST_YEAR, 'At home'],
    [1032, 'At home', 'Worn out after the drive home'],
  ],
};

export const MISO: SeedAlbum = {
  pet: { name: 'Miso', species: 'cat', breed: 'Calico', birthday: getDateDaysAgo(1900) },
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
  firstImageIndex: 9,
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
