import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { PhotoThumbnail } from '@/components/common/PhotoThumbnail';
import { HStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import { radii, sizes } from '@/design/tokens';
import { useLayoutTraits } from '@/hooks/useLayoutTraits';
import { describePhoto } from '@/i18n/describePhoto';
import type { Photo } from '@/network/generated';

const WIDE_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
const NARROW_OFFSETS = [-2, -1, 0, 1, 2];

interface FilmstripProps {
  photos: Photo[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

/** The neighbours of the current photo: the alternative to swiping. */
export function Filmstrip({ photos, currentIndex, onSelect }: FilmstripProps): ReactElement {
  const offsets = useLayoutTraits().isNarrow ? NARROW_OFFSETS : WIDE_OFFSETS;
  return (
    <HStack $justify="center">
      {offsets.map((offset) => {
        const photo = photos[currentIndex + offset];
        if (!photo) {
          return <View key={offset} style={{ width: sizes.touchTarget }} />;
        }
        return (
          <TouchTarget
            key={photo.id}
            aria-label={describePhoto(photo)}
            disabled={offset === 0}
            onPress={() => onSelect(currentIndex + offset)}
          >
            <Frame $isCurrent={offset === 0}>
              <PhotoThumbnail image={photo} variant="thumbnail" />
            </Frame>
          </TouchTarget>
        );
      })}
    </HStack>
  );
}

const TouchTarget = styled(Touchable)`
  padding: 2px;
`;

const Frame = styled.View<{ $isCurrent: boolean }>`
  width: ${({ $isCurrent }) => ($isCurrent ? 56 : 40)}px;
  height: ${({ $isCurrent }) => ($isCurrent ? 56 : 44)}px;
  overflow: hidden;
  border-width: ${({ $isCurrent }) => ($isCurrent ? 2 : 0)}px;
  border-color: ${({ theme }) => theme.colors.onMedia};
  border-radius: ${radii.thumbnail}px;
  opacity: ${({ $isCurrent }) => ($isCurrent ? 1 : 0.7)};
`;
