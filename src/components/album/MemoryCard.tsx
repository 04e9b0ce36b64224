import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { SignedImage } from '@/components/common/SignedImage';
import { HStack, VStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/design/tokens';
import { getToday } from '@/domain/calendarDates';
import { useDismissMemory, useMemoryQuery } from '@/hooks/album';
import type { Pet } from '@/network/generated';

const MEMORY_ICONS = { birthday: 'gift', homecoming: 'home', on_this_day: 'sparkles' } as const;

interface MemoryCardProps {
  pet: Pet;
}

export function MemoryCard({ pet }: MemoryCardProps): ReactElement | null {
  const { t } = useTranslation();
  const today = getToday();
  const { data: memory } = useMemoryQuery(pet.id, today);
  const dismissMemory = useDismissMemory(pet.id, today);

  if (!memory || dismissMemory.isPending) {
    return null;
  }
  return (
    <Container>
      <Content
        onPress={() =>
          router.navigate({
            pathname: '/pets/[id]/viewer',
            params: { id: pet.id, memoryDate: today },
          })
        }
      >
        <Picture>
          <SignedImage image={memory.cover} variant="thumbnail" />
        </Picture>
        <VStack $fill $padding="sm" $justify="center">
          <AppText variant="bodyStrong">
            {t(`album.memory.${memory.kind}`, { name: pet.name, count: memory.yearCount })}
          </AppText>
          <HStack $gap="xxs">
            <Icon name={MEMORY_ICONS[memory.kind]} size={13} />
            <AppText variant="caption" color="primary">
              {t('common.photoCount', { count: memory.photoCount })}
            </AppText>
          </HStack>
        </VStack>
      </Content>
      <IconButton
        icon="close"
        variant="text"
        label={t('album.memory.dismiss')}
        onPress={dismissMemory.mutate}
      />
    </Container>
  );
}

const Container = styled(Card)`
  flex-direction: row;
  align-items: center;
  margin: ${spacing.xxs}px ${spacing.md}px 0;
`;

const Content = styled(Touchable)`
  flex: 1;
  flex-direction: row;
`;

const Picture = styled.View`
  width: 68px;
  min-height: 68px;
`;
