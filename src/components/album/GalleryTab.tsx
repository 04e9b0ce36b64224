import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { ChipSurface } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { TAB_ROLE } from '@/components/common/tabRoles';
import { paletteGradients } from '@/design/palettes';
import { COMPACT_FONT_SCALE, radii } from '@/design/tokens';
import type { Gallery } from '@/network/generated';

interface GalleryTabProps extends Pick<ViewProps, 'onLayout'> {
  /** Undefined is the "All" tab. */
  gallery: Gallery | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function GalleryTab({
  gallery,
  isSelected,
  onPress,
  onLayout,
}: GalleryTabProps): ReactElement {
  const { t } = useTranslation();
  const name = gallery?.name ?? t('album.all');
  const isFamilyOnly = gallery?.audience === 'family';
  const paletteStyle = gallery && { backgroundColor: paletteGradients[gallery.palette][1] };
  const selectedColor = gallery ? 'onMedia' : 'onPrimary';
  const color = isSelected ? selectedColor : 'secondaryText';

  return (
    <ChipSurface
      $variant={isSelected ? 'primary' : 'outlined'}
      role={TAB_ROLE}
      aria-selected={isSelected}
      accessibilityHint={isFamilyOnly ? t('galleries.audiences.family') : undefined}
      hasHaptic
      onPress={onPress}
      onLayout={onLayout}
      style={isSelected && paletteStyle}
    >
      {gallery && <Dot style={!isSelected && paletteStyle} />}
      <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {name}
      </AppText>
      {isFamilyOnly && <Icon name="lock-closed" size={13} color={color} />}
    </ChipSurface>
  );
}

const Dot = styled.View`
  width: 10px;
  height: 10px;
  border-radius: ${radii.full}px;
  background-color: ${({ theme }) => theme.colors.onMedia};
`;
