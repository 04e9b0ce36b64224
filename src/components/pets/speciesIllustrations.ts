import type { Species } from '@/network/generated';

/** `square` suits avatars and cards. `wide` extends the same scene sideways, for covers. */
export const speciesIllustrations: Record<Species, { square: number; wide: number }> = {
  cat: {
    square: require('@/assets/illustrations/cat.png'),
    wide: require('@/assets/illustrations/cat-wide.png'),
  },
  dog: {
    square: require('@/assets/illustrations/dog.png'),
    wide: require('@/assets/illustrations/dog-wide.png'),
  },
};
