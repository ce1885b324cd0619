import { getGenericPassword } from 'react-native-keychain';
import { createKeychainStorage } from '../../../src/device/keychainStorage';

const mockKeychain = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  setGenericPassword: async (username, password, { service, accessible }) =>
    mockKeychain.set(service, { username, password, accessible }),
  getGenericPassword: jest.fn(async ({ service }) => mockKeychain.get(service) ?? false),
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
  getAllGenericPasswordServices: async () => [...mockKeychain.keys()],
}));

/** Installs the app, and gives a way to launch it. */
function install() {
  const saved = new Map();
  return () =>
    createKeychainStorage({
      getItem: async key => saved.get(key) ?? null,
      setItem: async (key, value) => saved.set(key, value),
    });
}

describe('a session in the keychain', () => {
  let launch;

  beforeEach(async () => {
    mockKeychain.clear();
    launch = install();
    await launch().setItem('session', 'token');
  });

  it('survives a restart, and the test key that Firebase writes at each start', async () => {
    const storage = launch();
    await storage.setItem('__sak', '1');
    await storage.removeItem('__sak');
    expect(await storage.getItem('session')).toBe('token');
  });

  it('stays on this phone', () => {
    expect(mockKeychain.get('session').accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  });

  it('ends at sign-out', async () => {
    await launch().removeItem('session');
    expect(await launch().getItem('session')).toBeNull();
  });

  it('does not pass to a new install', async () => {
    expect(await install()().getItem('session')).toBeNull();
  });

  it('counts as signed out when it cannot be decrypted', async () => {
    getGenericPassword.mockRejectedValueOnce({ code: 'E_CRYPTO_FAILED' });
    expect(await launch().getItem('session')).toBeNull();
  });
});
