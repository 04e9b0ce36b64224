import type { Account, Gallery, Pet, Photo, PhotoPage } from '@/network/generated';

export function createTestAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'maya',
    email: 'maya@example.com',
    displayName: 'Maya',
    locale: 'en',
    hideDemos: false,
    isSuspended: false,
    plan: 'free',
    limits: {
      ownPetCount: 1,
      heldSeatCount: 5,
      givenSeatCounts: { family: 1, friends: 2 },
      storageBytes: 50_000_000,
      allowsVideo: false,
      palettes: ['teal', 'green', 'gray'],
    },
    storageUsedBytes: 31_000_000,
    canAddPet: true,
    ...overrides,
  };
}

export function createTestPet(overrides: Partial<Pet> = {}): Pet {
  return {
    id: 'biscuit',
    name: 'Biscuit',
    species: 'dog',
    breed: 'Toller',
    birthday: '2024-01-02',
    joinedDate: '2024-03-14',
    isDemo: false,
    ownerName: 'Maya',
    role: 'owner',
    capabilities: {
      viewAll: true,
      seeCaptions: true,
      download: true,
      upload: true,
      edit: true,
      manage: true,
      leave: false,
    },
    readOnlyReason: null,
    coverPhotoId: null,
    cover: null,
    photoCount: 1,
    pendingPhotoCount: 0,
    newPhotoCount: 0,
    holderCount: 0,
    ...overrides,
  };
}

/** Biscuit after a downgrade has left it over the owner's pet limit. */
export function createReadOnlyPet(): Pet {
  const pet = createTestPet({ readOnlyReason: 'own_plan' });
  return { ...pet, capabilities: { ...pet.capabilities, edit: false, upload: false } };
}

/** Biscuit as the holder of a default Friends seat gets it. */
export function createSharedPet(overrides: Partial<Pet> = {}): Pet {
  return createTestPet({
    role: 'friends',
    ownerName: 'Sam',
    holderCount: null,
    capabilities: {
      viewAll: true,
      seeCaptions: true,
      download: false,
      upload: true,
      edit: false,
      manage: false,
      leave: true,
    },
    ...overrides,
  });
}

export function createTestGallery(overrides: Partial<Gallery> = {}): Gallery {
  return {
    id: 'walks',
    petId: 'biscuit',
    name: 'Walks',
    position: 0,
    audience: 'everyone',
    palette: 'green',
    photoCount: 1,
    cover: null,
    ...overrides,
  };
}

export function createTestPhoto({ id = 'photo-1', ...overrides }: Partial<Photo> = {}): Photo {
  return {
    id,
    petId: 'biscuit',
    galleryId: null,
    audience: 'everyone',
    uploaderId: 'maya',
    uploaderName: 'Maya',
    mediaType: 'jpg',
    status: 'approved',
    takenDate: '2026-12-08',
    takenTime: null,
    caption: 'First swim',
    sizeBytes: 2_000_000,
    width: 4032,
    height: 3024,
    durationMs: null,
    createdAt: '2026-12-08T12:00:00.000Z',
    thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    thumbnailUrl: `http://localhost/media/${id}/thumbnail`,
    previewUrl: `http://localhost/media/${id}/preview`,
    capabilities: { edit: true, delete: true, download: true, report: false },
    ...overrides,
  };
}

export function createPhotoPage(items: Photo[], overrides: Partial<PhotoPage> = {}): PhotoPage {
  return { items, nextCursor: null, previousCursor: null, ...overrides };
}
