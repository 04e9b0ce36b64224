import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useLayoutTraits } from './useLayoutTraits';

function getTraits(window: { width?: number; height?: number; fontScale?: number }) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1, ...window } });
  return renderHook(useLayoutTraits).result.current;
}

describe('useLayoutTraits', () => {
  it('has no compact condition on a 390 by 844 pt phone', () => {
    expect(getTraits({})).toEqual({ isNarrow: false, isShort: false, hasLargeText: false });
  });

  it('is narrow at a width of 320 pt', () => {
    expect(getTraits({ width: 320 }).isNarrow).toBe(true);
  });

  it('is short at a height of 667 pt', () => {
    expect(getTraits({ height: 667 }).isShort).toBe(true);
  });

  it('has large text at a font scale of 2', () => {
    expect(getTraits({ fontScale: 2 }).hasLargeText).toBe(true);
  });
});
