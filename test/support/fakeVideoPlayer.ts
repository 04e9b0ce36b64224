import { EventEmitter } from 'node:events';

const events = new EventEmitter();

/** The player that every `useVideoPlayer` call returns in tests. */
export const fakeVideoPlayer = {
  status: 'readyToPlay',
  currentTime: 0,
  duration: 60,
  play: jest.fn(),
  pause: jest.fn(),
  replay: jest.fn(),
  seekBy: jest.fn(),
  replaceAsync: jest.fn(async () => undefined),
  emit: (name: string, payload?: object) => events.emit(name, payload),
  addListener(name: string, listener: () => void) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};
