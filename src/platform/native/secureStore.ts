import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStore } from '../storage';

/** A keychain service holds one entry, so each secret has its own. */
function getServiceName(name: string): string {
  return `app.epigraph.${name}`;
}

export const secureStore: SecureStore = {
  async getSecret(name) {
    const credentials = await getGenericPassword({
      service: getServiceName(name),
    });
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getServiceName(name),
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keystore did not store the secret "${name}".`);
    }
  },

  async removeSecret(name) {
    await resetGenericPassword({ service: getServiceName(name) });
  },
};
