import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { VStack } from '@/components/common/stacks';
import { PetCover } from '@/components/pets/PetCover';
import type { Pet, SeatLevel } from '@/network/generated';

// On a shorter screen the cover would push the invite code out of view.
const MIN_HEIGHT_FOR_COVER = 720;

interface InviteCardProps {
  pet: Pick<Pet, 'cover' | 'species'>;
  level: SeatLevel;
  title: string;
  children: ReactNode;
}

export function InviteCard({ pet, level, title, children }: InviteCardProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Card>
      {height >= MIN_HEIGHT_FOR_COVER && (
        <CoverFrame>
          <PetCover pet={pet} />
        </CoverFrame>
      )}
      <VStack $padding="md" $gap="xs" $align="center">
        <Badge label={t(`seats.levelSeat.${level}`)} />
        <Title variant="heading" role="heading" align="center">
          {title}
        </Title>
        {children}
      </VStack>
    </Card>
  );
}

const CoverFrame = styled.View`
  aspect-ratio: 1.85;
`;

const Title = styled(AppText)`
  max-width: 240px;
`;
