import { Paths } from 'expo-file-system';
import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

beforeEach(() => tokenStorage.setToken('token-1'));

it('returns the stored token', async () => {
  expect(await tokenStorage.getToken()).toBe('token-1');
});

it('returns null after the token is deleted', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

it('ignores the token of a previous installation', async () => {
  Paths.document.list().forEach((entry) => entry.delete());

  expect(await tokenStorage.getToken()).toBeNull();
});
