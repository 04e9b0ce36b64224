import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { ScrollView, Text, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import { lightTheme } from '@/design/themes';

import { SheetBody } from './SheetBody';

function renderSheetBody() {
  render(
    <ThemeProvider theme={lightTheme}>
      <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
        <SheetBody footer={<Text>Send report</Text>}>
          <Text>Reason</Text>
        </SheetBody>
      </SafeAreaInsetsContext>
    </ThemeProvider>,
  );
  return screen.UNSAFE_getByType(ScrollView);
}

describe('SheetBody', () => {
  it('keeps the footer out of the scrolling content', () => {
    const scrollView = renderSheetBody();

    expect(screen.getByText('Send report')).toBeOnTheScreen();
    expect(within(scrollView).queryByText('Send report')).toBeNull();
  });

  it('pads the content by the height of the footer and a 16 pt margin', () => {
    const scrollView = renderSheetBody();

    fireEvent(screen.getByText('Send report'), 'layout', {
      nativeEvent: { layout: { height: 110 } },
    });

    expect(scrollView.findAllByType(View).at(-1)!.props.style).toMatchObject({
      paddingBottom: 126,
    });
  });
});
