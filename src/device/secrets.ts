import * as Keychain from 'react-native-keychain';
import type { Secrets } from '../types/device';

export const secrets: Secrets = {
  async get(service) {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async set(service, value) {
    // A recording refreshes its token while the phone is locked, and no secret
    // may move to another phone in a backup.
    await Keychain.setGenericPassword(service, value, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async remove(service) {
    await Keychain.resetGenericPassword({ service });
  },
  async clear() {
    const services = await Keychain.getAllGenericPasswordServices();
    await Promise.all(services.map(secrets.remove));
  },
};
