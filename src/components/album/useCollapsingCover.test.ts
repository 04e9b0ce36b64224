import { act, renderHook } from '@testing-library/react-native';
import type { LayoutChangeEvent } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useCollapsingCover } from './useCollapsingCover';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

function scrollWithTabsAt(tabsTop: number, offset: number) {
  const { result } = renderHook(useCollapsingCover, { wrapper: SafeAreaProvider });
  const layoutEvent = { nativeEvent: { layout: { y: tabsTop } } } as LayoutChangeEvent;
  result.current.handleTabsLayout(layoutEvent);
  act(() => result.current.handleScroll(offset));
  return result.current;
}

describe('useCollapsingCover', () => {
  it('pins the tabs once they scroll under the header', () => {
    expect(scrollWithTabsAt(700, 700).areTabsPinned).toBe(true);
  });

  it('does not pin the tabs over the cover after an empty layout', () => {
    expect(scrollWithTabsAt(0, 0).areTabsPinned).toBe(false);
  });
});
