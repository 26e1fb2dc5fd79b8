import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import type {SecretStore} from '../services/device';

/** Android rejects an empty user name; the connection's own is stored with the connection. */
const USER_NAME = 'mensula';

function getOptions(secretRef: string) {
  return {service: `app.mensula.${secretRef}`};
}

export const secretStore: SecretStore = {
  async get(secretRef) {
    const credentials = await getGenericPassword(getOptions(secretRef));
    return credentials ? credentials.password : null;
  },
  async set(secretRef, secret) {
    // Android rejects an empty password.
    if (secret === '') {
      await secretStore.remove(secretRef);
    } else if (!(await setGenericPassword(USER_NAME, secret, getOptions(secretRef)))) {
      throw new Error(`The keychain did not store secret ${secretRef}`);
    }
  },
  async remove(secretRef) {
    await resetGenericPassword(getOptions(secretRef));
  },
};
