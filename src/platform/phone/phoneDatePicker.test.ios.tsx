import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';

import { lightTheme } from '@/design/themes';

import { phoneDatePicker } from './phoneDatePicker';

function renderPicker(onChange = jest.fn()) {
  render(
    <ThemeProvider theme={lightTheme}>
      <phoneDatePicker.Component
        label="Birthday"
        value="2023-04-21"
        maximumDate="2024-01-31"
        onChange={onChange}
        onDismiss={jest.fn()}
      />
    </ThemeProvider>,
  );
  return screen.UNSAFE_getByType(DateTimePicker);
}

describe('phoneDatePicker on iOS', () => {
  it('shows the value as a local date', () => {
    expect(renderPicker().props.value).toEqual(new Date(2023, 3, 21));
  });

  it('reports the local day of the chosen time', () => {
    const onChange = jest.fn();
    const picker = renderPicker(onChange);

    fireEvent(picker, 'valueChange', {}, new Date(2023, 4, 2, 23, 59));

    expect(onChange).toHaveBeenCalledWith('2023-05-02');
  });
});
