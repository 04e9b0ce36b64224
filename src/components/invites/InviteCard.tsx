import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { VStack } from '@/components/common/stacks';
import { PetCover } from '@/components/pets/PetCover';
import { countCharacters } from '@/domain/text';
import type { Pet, SeatLevel } from '@/network/generated';

const MAX_SHORT_TITLE_LENGTH = 48;
/** Breaks a short title into two even lines. */
const SHORT_TITLE_WIDTH = 240;

interface InviteCardProps {
  /** The pet whose cover heads the card. */
  pet?: Pick<Pet, 'cover' | 'species'>;
  level: SeatLevel;
  title: string;
  children: ReactNode;
}

export function InviteCard({ pet, level, title, children }: InviteCardProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isTitleLong = countCharacters(title) > MAX_SHORT_TITLE_LENGTH;
  return (
    <Card>
      {pet && (
        <CoverFrame>
          <PetCover pet={pet} />
        </CoverFrame>
      )}
      <VStack $padding="md" $gap="xs" $align="center">
        <Badge label={t(`seats.levelSeat.${level}`)} />
        <AppText
          variant={isTitleLong ? 'subheading' : 'heading'}
          role="heading"
          align="center"
          style={!isTitleLong && { maxWidth: SHORT_TITLE_WIDTH * fontScale }}
        >
          {title}
        </AppText>
        {children}
      </VStack>
    </Card>
  );
}

const CoverFrame = styled.View`
  aspect-ratio: 1.85;
`;
