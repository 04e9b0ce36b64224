import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { VStack } from '@/components/common/stacks';
import { PetCover } from '@/components/pets/PetCover';
import type { Pet, SeatLevel } from '@/network/generated';

interface InviteCardProps {
  pet: Pick<Pet, 'cover' | 'species'>;
  level: SeatLevel;
  title: string;
  children: ReactNode;
}

export function InviteCard({ pet, level, title, children }: InviteCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CoverFrame>
        <PetCover pet={pet} />
      </CoverFrame>
      <VStack $padding="md" $gap="xs" $align="center">
        <Badge label={t(`seats.levelSeat.${level}`)} />
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        {children}
      </VStack>
    </Card>
  );
}

const CoverFrame = styled.View`
  aspect-ratio: 2;
`;
