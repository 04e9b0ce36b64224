import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { SheetHost } from './SheetHost';
import { SheetContainer } from './sheetParts';

function createScreen({ isSheetOpen }: { isSheetOpen: boolean }) {
  return (
    <SheetHost>
      <Text>Galleries</Text>
      <View>{isSheetOpen && <SheetContainer />}</View>
    </SheetHost>
  );
}

describe('SheetHost', () => {
  it('hides the screen from a screen reader while a sheet is open', () => {
    render(createScreen({ isSheetOpen: true }));

    expect(screen.queryByText('Galleries')).toBeNull();
  });

  it('exposes the screen again after the sheet closes', () => {
    render(createScreen({ isSheetOpen: true }));

    screen.rerender(createScreen({ isSheetOpen: false }));

    expect(screen.getByText('Galleries')).toBeOnTheScreen();
  });
});
