import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SignedImage } from '@/components/common/SignedImage';
import type { Pet } from '@/network/generated';

import { SPECIES_ILLUSTRATIONS } from './speciesIllustrations';

interface PetCoverProps {
  pet: Pick<Pet, 'cover' | 'species'>;
}

/** Fills its parent with the pet's cover, or the illustration of its species. */
export function PetCover({ pet }: PetCoverProps): ReactElement {
  if (pet.cover) {
    return <SignedImage image={pet.cover} variant="preview" />;
  }
  return (
    <Image
      source={SPECIES_ILLUSTRATIONS[pet.species]}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
