import { phoneSecureStorage } from './phoneSecureStorage';

jest.mock('expo-secure-store', () => {
  const storedValues = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    getItemAsync: async (key: string) => storedValues.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => storedValues.set(key, value)),
    deleteItemAsync: async (key: string) => storedValues.delete(key),
  };
});

const { setItemAsync } = jest.requireMock('expo-secure-store');

describe('phoneSecureStorage', () => {
  it('returns a stored value', async () => {
    await phoneSecureStorage.setItem('language', 'es');

    expect(await phoneSecureStorage.getItem('language')).toBe('es');
  });

  it('returns null for a removed value', async () => {
    await phoneSecureStorage.setItem('language', 'es');

    await phoneSecureStorage.removeItem('language');

    expect(await phoneSecureStorage.getItem('language')).toBeNull();
  });

  it('keeps a value accessible while the phone is locked', async () => {
    await phoneSecureStorage.setItem('tokens', '{}');

    expect(setItemAsync).toHaveBeenCalledWith('tokens', '{}', {
      keychainAccessible: 'afterFirstUnlock',
    });
  });
});
