import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { PlatformServicesContext } from '@/platform/PlatformServices';

import { createFakeServices } from './fakeServices';

export const TEST_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

/** Renders the whole app at `path`, on fake platform services and the mocked API. */
export async function renderApp(
  path: string,
  { services = createFakeServices(), isSignedIn = true } = {},
) {
  if (isSignedIn) {
    await services.secureStorage.setItem('tokens', JSON.stringify(TEST_TOKENS));
  }
  const { getPathname } = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <PlatformServicesContext value={services}>{children}</PlatformServicesContext>
    ),
  });
  await advanceTime(0);
  return { services, getPathname };
}

/** `renderRouter` installs fake timers. This runs them and the promises between them. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  // A dialog or sheet renders after the screen under it.
  fireEvent.press(controls.at(-1)!);
  await advanceTime(0);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function pullToRefresh() {
  // The screen in front renders last.
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh');
  await advanceTime(0);
}
