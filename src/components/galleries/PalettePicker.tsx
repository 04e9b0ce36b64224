import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { Icon } from '@/components/common/Icon';
import { PaletteFill } from '@/components/common/PaletteFill';
import { HStack } from '@/components/common/stacks';
import { Touchable } from '@/components/common/Touchable';
import { paletteGradients } from '@/design/palettes';
import { radii, sizes, spacing } from '@/design/tokens';
import { useAccountQuery } from '@/hooks/account';
import type { Palette } from '@/network/generated';

const PALETTES = Object.keys(paletteGradients) as Palette[];
const SINGLE_ROW_WIDTH = PALETTES.length * sizes.touchTarget + 2 * spacing.md;

interface PalettePickerProps {
  value: Palette;
  /** Stays available after a downgrade. */
  savedValue: Palette | undefined;
  onChange: (palette: Palette) => void;
}

export function PalettePicker({ value, savedValue, onChange }: PalettePickerProps): ReactElement {
  const { t } = useTranslation();
  const planPalettes = useAccountQuery().data?.limits.palettes ?? PALETTES;
  const cellWidth = useWindowDimensions().width >= SINGLE_ROW_WIDTH ? '12.5%' : '25%';

  return (
    <HStack role="radiogroup" aria-label={t('galleries.palette')} $wrap>
      {PALETTES.map((palette) => {
        const name = t(`galleries.palettes.${palette}`);
        const isLocked = palette !== savedValue && !planPalettes.includes(palette);
        return (
          <Cell
            key={palette}
            role="radio"
            aria-checked={palette === value}
            aria-label={isLocked ? t('galleries.lockedPalette', { name }) : name}
            onPress={() => (isLocked ? router.navigate('/paywall') : onChange(palette))}
            style={{ width: cellWidth }}
          >
            <Swatch>
              <PaletteFill palette={palette} />
              {palette === value && <Icon name="checkmark" size={22} color="onMedia" />}
              {isLocked && <Icon name="lock-closed" size={15} color="onMedia" />}
            </Swatch>
          </Cell>
        );
      })}
    </HStack>
  );
}

const Cell = styled(Touchable)`
  align-items: center;
  padding: ${spacing.xxs}px 0;
`;

const Swatch = styled.View`
  width: ${sizes.iconTile}px;
  height: ${sizes.iconTile}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${radii.full}px;
`;
