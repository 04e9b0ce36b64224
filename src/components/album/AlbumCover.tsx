import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { PetCover } from '@/components/pets/PetCover';
import { paletteGradients } from '@/design/palettes';
import { fixedColors } from '@/design/themes';
import { COMPACT_FONT_SCALE, spacing } from '@/design/tokens';
import { countCharacters, joinDetails } from '@/domain/text';
import { formatDate } from '@/i18n/formatters';
import type { Palette, Pet } from '@/network/generated';

const MAX_DISPLAY_NAME_LENGTH = 14;

interface AlbumCoverProps {
  pet: Pet;
  height: number;
  /** Tints the scrim while a gallery is selected. */
  palette: Palette | undefined;
}

export function AlbumCover({ pet, height, palette }: AlbumCoverProps): ReactElement {
  const { t } = useTranslation();
  const { lightScrim, scrim, transparent } = fixedColors;
  const details = joinDetails(
    pet.breed,
    pet.birthday && t('album.born', { date: formatDate(pet.birthday, 'medium') }),
    pet.joinedDate && t('album.homeSince', { date: formatDate(pet.joinedDate, 'medium') }),
  );

  return (
    <Container style={{ height }}>
      <PetCover pet={pet} />
      <LinearGradient
        colors={[
          lightScrim,
          transparent,
          transparent,
          palette ? paletteGradients[palette][0] : scrim,
        ]}
        locations={[0, 0.25, 0.45, palette ? 1 : 0.88]}
        style={StyleSheet.absoluteFill}
      />
      {pet.role !== 'owner' && <Badge tone="surface" label={t(`common.roles.${pet.role}`)} />}
      <AppText
        variant={countCharacters(pet.name) > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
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
    </Container>
  );
}

const Container = styled.View`
  align-items: flex-start;
  justify-content: flex-end;
  gap: 2px;
  padding: ${spacing.md}px;
  background-color: ${({ theme }) => theme.colors.brand};
`;
