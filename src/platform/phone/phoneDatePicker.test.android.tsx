import { render, screen } from '@testing-library/react-native';

import { phoneDatePicker } from './phoneDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DateTimePickerAndroid } = jest.requireMock('@react-native-community/datetimepicker');

function createPicker(onChange = jest.fn()) {
  return (
    <phoneDatePicker.Component
      label="Birthday"
      value="2023-04-21"
      maximumDate="2024-01-31"
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

describe('phoneDatePicker on Android', () => {
  it('reports the local day of the chosen time', () => {
    const onChange = jest.fn();
    render(createPicker(onChange));

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2023, 4, 2, 23, 59));

    expect(onChange).toHaveBeenCalledWith('2023-05-02');
  });

  it('does not reopen the dialog when the screen renders again', () => {
    render(createPicker());

    screen.rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    render(createPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
