import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { VStack } from '@/components/common/stacks';
import { PetCover } from '@/components/pets/PetCover';
import { paletteGradients } from '@/design/palettes';
import { radii, spacing } from '@/design/tokens';
import { countCharacters } from '@/domain/text';
import { useLayoutTraits } from '@/hooks/useLayoutTraits';
import type { Pet } from '@/network/generated';

const PORTRAIT_SIZES = { compact: 64, regular: 128 };
const MAX_LARGE_TITLE_LENGTH = 32;

interface PaywallHeroProps {
  /** The user's first own pet, if they have one. */
  pet?: Pet;
  isMember: boolean;
}

/** Fills the top of a `ScreenBody` from edge to edge. The next child overlaps its lower edge. */
export function PaywallHero({ pet, isMember }: PaywallHeroProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, isShort } = useLayoutTraits();
  const offerTitle = pet
    ? t('billing.paywall.title', { name: pet.name })
    : t('billing.paywall.titleWithoutPet');
  const title = isMember ? t('billing.paywall.memberTitle') : offerTitle;
  const isTitleSmall = isNarrow || countCharacters(title) > MAX_LARGE_TITLE_LENGTH;

  return (
    <Container $gap="xs" $align="center">
      <OverscrollFill />
      <LinearGradient colors={paletteGradients.teal} style={StyleSheet.absoluteFill} />
      <Portrait style={{ width: PORTRAIT_SIZES[isShort ? 'compact' : 'regular'] }}>
        <PetCover pet={pet ?? { species: 'cat', cover: null }} />
      </Portrait>
      <Titles $gap="xxs">
        <AppText
          variant={isTitleSmall ? 'heading' : 'title'}
          color="onMedia"
          role="heading"
          align="center"
        >
          {title}
        </AppText>
        <AppText color="onMedia" align="center">
          {isMember ? t('billing.paywall.memberSubtitle') : t('billing.paywall.subtitle')}
        </AppText>
      </Titles>
    </Container>
  );
}

const Container = styled(VStack)`
  margin: -${spacing.md}px -${spacing.md}px -${spacing.md + spacing.lg}px;
  padding: ${spacing.md}px ${spacing.md}px ${spacing.md + spacing.lg}px;
  background-color: ${({ theme }) => theme.colors.brand};
`;

const OverscrollFill = styled.View`
  position: absolute;
  right: 0;
  bottom: 100%;
  left: 0;
  height: 200%;
  background-color: ${({ theme }) => theme.colors.brand};
`;

const Portrait = styled.View`
  aspect-ratio: 1;
  overflow: hidden;
  border: 3px solid ${({ theme }) => theme.colors.highlight};
  border-radius: ${radii.full}px;
`;

const Titles = styled(VStack)`
  align-self: stretch;
`;
