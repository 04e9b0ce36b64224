import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import { TAB_LIST_PROPS } from '@/components/common/tabRoles';
import { sizes, spacing } from '@/design/tokens';
import { useUnreadCountQuery } from '@/hooks/notifications';

import { BarButton } from './BarButton';
import { FloatingBar } from './FloatingBar';

const TABS = [
  { name: 'index', icon: 'paw' },
  { name: 'inbox', icon: 'notifications' },
  { name: 'settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { data: unreadCount } = useUnreadCountQuery();
  const selectedName = state.routes[state.index]?.name;
  return (
    <>
      <BottomFade
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.7]}
        style={{ height: insets.bottom + sizes.tabBar + spacing.xl }}
      />
      <FloatingBar {...TAB_LIST_PROPS}>
        {TABS.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          return (
            <BarButton
              key={name}
              icon={isSelected ? icon : `${icon}-outline`}
              label={t(`common.tabs.${name}`)}
              color={isSelected ? 'primary' : 'secondaryText'}
              isSelected={isSelected}
              badgeCount={name === 'inbox' ? unreadCount : 0}
              onPress={() => navigation.navigate(name)}
            />
          );
        })}
      </FloatingBar>
    </>
  );
}

// Keeps the content that scrolls under the bar from competing with it.
const BottomFade = styled(LinearGradient)`
  position: absolute;
  bottom: 0;
  width: 100%;
  pointer-events: none;
`;
