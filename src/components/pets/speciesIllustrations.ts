import type { Species } from '@/network/generated';

export const SPECIES_ILLUSTRATIONS: Record<Species, number> = {
  cat: require('@/assets/illustrations/cat-wide.png'),
  dog: require('@/assets/illustrations/dog-wide.png'),
};
