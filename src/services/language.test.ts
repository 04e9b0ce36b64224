import { AppState } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { useLanguageStore } from '@/stores/languageStore';

import { observeDeviceLanguage, restoreLanguage } from './language';
import { createFakeServices } from '../../test/support/fakeServices';

jest.mock('@/i18n/i18n', () => ({
  ...jest.requireActual('@/i18n/i18n'),
  getDeviceLocale: () => 'es',
}));

describe('restoreLanguage', () => {
  it('lets the app start after a keychain error', async () => {
    const { secureStorage } = createFakeServices();
    secureStorage.getItem.mockRejectedValue(new Error('keychain is locked'));

    await restoreLanguage(secureStorage);

    expect(useLanguageStore.getState()).toEqual({ isRestored: true, preference: 'device' });
  });
});

describe('observeDeviceLanguage', () => {
  it.each([
    ['device', 'es'],
    ['en', 'en'],
  ] as const)(
    'resolves the preference %s to %s on a Spanish phone',
    (preference, expectedLanguage) => {
      useLanguageStore.setState({ preference });
      observeDeviceLanguage();
      const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

      listener('active');

      expect(i18n.language).toBe(expectedLanguage);
    },
  );
});
