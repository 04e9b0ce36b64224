import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
  const { data: unreadCount } = useUnreadCountQuery();
  const selectedName = state.routes[state.index]?.name;
  return (
    <FloatingBar role="tablist">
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
  );
}
