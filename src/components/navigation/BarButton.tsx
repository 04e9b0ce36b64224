import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/common/AppText';
import { CountBadge } from '@/components/common/CountBadge';
import { Icon, type IconName } from '@/components/common/Icon';
import { Spinner } from '@/components/common/Spinner';
import { TAB_ROLE } from '@/components/common/tabRoles';
import { Touchable } from '@/components/common/Touchable';
import type { ColorName } from '@/design/themes';
import { COMPACT_FONT_SCALE, radii, sizes } from '@/design/tokens';

interface BarButtonProps {
  icon: IconName;
  label: string;
  color: ColorName;
  /** Makes the button a tab. */
  isSelected?: boolean;
  isBusy?: boolean;
  badgeCount?: number;
  onPress: () => void;
}

/** An icon over a label, in a tab bar or a toolbar. */
export function BarButton({
  icon,
  label,
  color,
  isSelected,
  isBusy,
  badgeCount = 0,
  onPress,
}: BarButtonProps): ReactElement {
  return (
    <Container
      role={isSelected === undefined ? 'button' : TAB_ROLE}
      aria-selected={isSelected}
      disabled={isBusy}
      onPress={onPress}
    >
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} size={23} color={color} />}
      <AppText
        variant="smallStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
      <BadgeAnchor>
        <CountBadge count={badgeCount} />
      </BadgeAnchor>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex: 1;
  min-height: ${sizes.button}px;
  align-items: center;
  justify-content: center;
  gap: 1px;
  border-radius: ${radii.full}px;
  background-color: ${(props) => props.theme.colors[props['aria-selected'] ? 'primaryTint' : 'transparent']};
`;

const BadgeAnchor = styled.View`
  position: absolute;
  top: 1px;
  left: 54%;
`;
