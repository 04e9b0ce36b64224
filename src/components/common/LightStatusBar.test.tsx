import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { StatusBar } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { LightStatusBar } from './LightStatusBar';

function renderScreen({ topInset }: { topInset: number }) {
  renderRouter({
    _layout: () => <Stack />,
    index: () => (
      <SafeAreaInsetsContext value={{ top: topInset, right: 0, bottom: 0, left: 0 }}>
        <LightStatusBar />
      </SafeAreaInsetsContext>
    ),
    paywall: () => null,
  });
}

function getBarStyles() {
  return screen.UNSAFE_queryAllByType(StatusBar).map(({ props }) => props.barStyle);
}

describe('LightStatusBar', () => {
  it('is light over a screen that reaches under the status bar', () => {
    renderScreen({ topInset: 47 });

    expect(getBarStyles()).toEqual(['light-content']);
  });

  it('follows the colour scheme when a banner has taken the top inset', () => {
    renderScreen({ topInset: 0 });

    expect(getBarStyles()).toEqual(['dark-content']);
  });

  it('sets no style once another screen is in front', () => {
    renderScreen({ topInset: 47 });

    act(() => router.push('/paywall'));

    expect(getBarStyles()).toEqual([]);
  });
});
