import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput, type HostInstance, type View } from 'react-native';

import { useScrollToFocusedInput } from './useScrollToFocusedInput';

function showKeyboardForInput({ inputTop }: { inputTop: number }) {
  const scrollTo = jest.fn();
  const input: Partial<HostInstance> = {
    measureLayout: (_content, onSuccess) => onSuccess(16, inputTop, 360, 88),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  renderHook(() => useScrollToFocusedInput({ current: { scrollTo } }, { current: {} as View }));

  DeviceEventEmitter.emit('keyboardDidShow', {});

  return scrollTo;
}

describe('useScrollToFocusedInput', () => {
  it('scrolls an input far down the sheet to near its top', () => {
    expect(showKeyboardForInput({ inputTop: 400 })).toHaveBeenCalledWith({ y: 304 });
  });

  it('keeps the title in view for the first input', () => {
    expect(showKeyboardForInput({ inputTop: 60 })).toHaveBeenCalledWith({ y: 0 });
  });
});
