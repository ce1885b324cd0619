import type { ReactNativeAsyncStorage } from 'firebase/auth';
import * as Keychain from 'react-native-keychain';
import type { Services } from '../services/services';

const INSTALLED = 'installed';

/** The iOS keychain outlives an uninstall. Ordinary storage does not, so it tells a first run. */
async function wipeOnFirstRun(storage: Services['storage']): Promise<void> {
  if (await storage.getItem(INSTALLED)) return;
  const services = await Keychain.getAllGenericPasswordServices();
  await Promise.all(services.map(service => Keychain.resetGenericPassword({ service })));
  await storage.setItem(INSTALLED, 'yes');
}

/** Where Auth keeps its session. A keychain service holds one value, so each key is a service. */
export function createKeychainStorage(storage: Services['storage']): ReactNativeAsyncStorage {
  const wiped = wipeOnFirstRun(storage);

  return {
    async getItem(service) {
      await wiped;
      // Android can lose the key to an entry. A rejection would stop Auth from ever starting.
      const entry = await Keychain.getGenericPassword({ service }).catch(() => null);
      return entry ? entry.password : null;
    },

    async setItem(service, value) {
      await wiped;
      await Keychain.setGenericPassword('pakka', value, {
        service,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },

    async removeItem(service) {
      await wiped;
      await Keychain.resetGenericPassword({ service });
    },
  };
}
