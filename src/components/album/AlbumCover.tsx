import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { PetCover } from '@/components/pets/PetCover';
import { paletteGradients } from '@/design/palettes';
import { fixedColors } from '@/design/themes';
import { COMPACT_FONT_SCALE, spacing } from '@/design/tokens';
import { countCharacters, joinDetails, preventLineBreaks } from '@/domain/text';
import { formatDate } from '@/i18n/formatters';
import type { Palette, Pet } from '@/network/generated';

const MAX_DISPLAY_NAME_LENGTH = 14;
const AVERAGE_CHARACTER_WIDTH = 7.6;

interface AlbumCoverProps {
  pet: Pet;
  height: number;
  /** Tints the scrim while a gallery is selected. */
  palette: Palette | undefined;
}

export function AlbumCover({ pet, height, palette }: AlbumCoverProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { lightScrim, scrim, mediaScrim, transparent } = fixedColors;
  const bottomColor = palette ? paletteGradients[palette][0] : mediaScrim;
  const birthDetails = joinDetails(
    pet.breed,
    pet.birthday &&
      preventLineBreaks(t('album.born', { date: formatDate(pet.birthday, 'medium') })),
  );
  const homeDetails =
    pet.joinedDate && t('album.homeSince', { date: formatDate(pet.joinedDate, 'medium') });
  const fitsOneLine =
    joinDetails(birthDetails, homeDetails).length * AVERAGE_CHARACTER_WIDTH * fontScale <
    width - 2 * spacing.md;
  const details = [birthDetails, homeDetails].filter(Boolean).join(fitsOneLine ? ' · ' : '\n');

  return (
    <Container style={{ height }}>
      <PetCover pet={pet} />
      <TopScrim colors={[lightScrim, transparent]} />
      <Caption colors={[transparent, scrim, bottomColor]} locations={[0, 0.55, 1]}>
        {pet.role !== 'owner' && <Badge tone="surface" label={t(`common.roles.${pet.role}`)} />}
        <AppText
          variant={countCharacters(pet.name) > MAX_DISPLAY_NAME_LENGTH ? 'heading' : 'display'}
          color="onMedia"
          role="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {pet.name}
        </AppText>
        {details !== '' && (
          <AppText color="onMedia" numberOfLines={3} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {details}
          </AppText>
        )}
      </Caption>
    </Container>
  );
}

const Container = styled.View`
  justify-content: flex-end;
  background-color: ${({ theme }) => theme.colors.brand};
`;

const TopScrim = styled(LinearGradient)`
  position: absolute;
  top: 0;
  width: 100%;
  height: 25%;
`;

const Caption = styled(LinearGradient)`
  align-items: flex-start;
  gap: 2px;
  padding: ${spacing.xxl}px ${spacing.md}px ${spacing.md}px;
`;
