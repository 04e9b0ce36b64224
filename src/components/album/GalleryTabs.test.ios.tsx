import { render, screen, within } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';

import { lightTheme } from '@/design/themes';

import { GalleryTabs } from './GalleryTabs';

describe('GalleryTabs', () => {
  it('gives VoiceOver a selected button inside a native tab bar', () => {
    render(
      <ThemeProvider theme={lightTheme}>
        <GalleryTabs
          galleries={[]}
          hasAllTab
          selectedGalleryId={undefined}
          onSelectGallery={jest.fn()}
        />
      </ThemeProvider>,
    );

    const tabBar = screen.UNSAFE_getByProps({ accessibilityRole: 'tabbar', collapsable: false });

    expect(within(tabBar).getByRole('button', { name: 'All' })).toBeSelected();
  });
});
