import { LinearGradient } from 'expo-linear-gradient';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { IconButton } from '@/components/common/IconButton';
import { HStack } from '@/components/common/stacks';
import { TAB_LIST_PROPS } from '@/components/common/tabRoles';
import { sizes, spacing } from '@/design/tokens';
import type { Gallery } from '@/network/generated';

import { GalleryTab } from './GalleryTab';

export const GALLERY_TABS_HEIGHT = sizes.touchTarget + 2 * spacing.xs;

interface GalleryTabsProps {
  galleries: Gallery[];
  hasAllTab: boolean;
  selectedGalleryId: string | undefined;
  onSelectGallery: (galleryId: string | undefined) => void;
  /** The alternative to a long press on a photo. */
  onStartSelection?: () => void;
}

export function GalleryTabs({
  galleries,
  hasAllTab,
  selectedGalleryId,
  onSelectGallery,
  onStartSelection,
}: GalleryTabsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const tabs = hasAllTab ? [undefined, ...galleries] : galleries;

  function scrollToTab({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - 2 * spacing.xxl),
      animated: false,
    });
  }

  return (
    <Container>
      <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
        <TabList {...TAB_LIST_PROPS} $gap="xs">
          {tabs.map((gallery) => {
            const isSelected = gallery?.id === selectedGalleryId;
            return (
              <GalleryTab
                key={gallery?.id ?? 'all'}
                gallery={gallery}
                isSelected={isSelected}
                onPress={() => onSelectGallery(gallery?.id)}
                onLayout={isSelected ? scrollToTab : undefined}
              />
            );
          })}
        </TabList>
      </ScrollView>
      {onStartSelection && (
        <SelectSlot>
          <EdgeFade colors={[`${colors.background}00`, colors.background]} />
          <IconButton
            icon="checkmark-circle-outline"
            variant="text"
            label={t('album.selection.start')}
            onPress={onStartSelection}
          />
        </SelectSlot>
      )}
    </Container>
  );
}

const Container = styled(HStack)`
  height: ${GALLERY_TABS_HEIGHT}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const TabList = styled(HStack)`
  padding: 0 ${spacing.md}px;
`;

const EdgeFade = styled(LinearGradient).attrs({ start: { x: 0, y: 0 }, end: { x: 1, y: 0 } })`
  position: absolute;
  left: -${spacing.lg}px;
  width: ${spacing.lg}px;
  height: 100%;
  pointer-events: none;
`;

const SelectSlot = styled.View`
  padding-right: ${spacing.xxs}px;
`;
