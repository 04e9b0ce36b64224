/** Behaviour of the keyboard, screen readers and native containers, which no browser test sees. */
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { ScreenStack } from 'react-native-screens';

import { mockAlbum } from '../support/albumApi';
import { createTestPet } from '../support/factories';
import { mockError, mockResponse } from '../support/mockApi';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

describe('keyboard', () => {
  it('closes when a search result opens in the viewer', async () => {
    mockAlbum();
    await renderApp('/pets/biscuit/search');

    await pressControl(/First swim/);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('closes when a sheet opens over the search field', async () => {
    mockAlbum();
    mockResponse('GET /pets/biscuit/uploaders', { items: [] });
    await renderApp('/pets/biscuit/search');

    await pressControl('Filters');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('keeps the caret of the code field, without which there is no Paste menu', async () => {
    await renderApp('/code?email=maya@example.com', { isSignedIn: false });

    expect(await screen.findByLabelText('6-digit code')).not.toHaveProp('caretHidden');
  });
});

describe('screen reader', () => {
  it('announces a field’s error with its label', async () => {
    await renderApp('/sign-in', { isSignedIn: false });

    await enterText('Email', 'maya');
    fireEvent(screen.getByLabelText('Email'), 'submitEditing');
    await advanceTime(0);

    expect(announce.mock.calls).toEqual([['Email: Enter an email like you@example.com.']]);
  });

  it('announces a request’s error', async () => {
    mockError('POST /auth/code/request', 500, 'internal_error');
    await renderApp('/sign-in', { isSignedIn: false });

    await enterText('Email', 'maya@example.com');
    fireEvent(screen.getByLabelText('Email'), 'submitEditing');
    await advanceTime(0);

    expect(announce.mock.calls).toEqual([['Something went wrong on our side. Please try again.']]);
  });

  it('announces the loss of the connection', async () => {
    await renderApp('/sign-in', { isSignedIn: false });

    act(() => onlineManager.setOnline(false));

    expect(announce.mock.calls).toEqual([['You’re offline']]);
  });
});

describe('a double tap', () => {
  it.each([
    { path: '/', name: /^Biscuit/ },
    { path: '/pets/biscuit', name: /First swim/ },
  ])('on $name opens one screen', async ({ path, name }) => {
    mockAlbum();
    mockResponse('GET /pets', { items: [createTestPet()] });
    const { getPathname } = await renderApp(path);
    const control = await screen.findByRole('button', { name });
    act(() => {
      fireEvent.press(control);
      fireEvent.press(control);
    });

    act(() => router.back());

    expect(getPathname()).toBe(path);
  });
});

describe('native containers', () => {
  it('gives the navigators the app’s background, which shows during a transition', async () => {
    await renderApp('/');

    const [rootStack] = screen.UNSAFE_getAllByType(ScreenStack);

    expect(rootStack?.props.nativeContainerStyle).toEqual({ backgroundColor: '#F5F9F9' });
  });
});
