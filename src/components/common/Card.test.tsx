import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';

import { lightTheme } from '@/design/themes';
import { shadows } from '@/design/tokens';

import { Card } from './Card';

describe('Card', () => {
  it('has the card shadow beside its own styles', () => {
    render(
      <ThemeProvider theme={lightTheme}>
        <Card testID="card" $gap="xs" />
      </ThemeProvider>,
    );

    expect(screen.getByTestId('card')).toHaveStyle({ ...shadows.card, gap: 8 });
  });
});
