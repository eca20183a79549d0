import * as SecureStore from 'expo-secure-store';

/** The keychain takes only letters, digits, ".", "-" and "_". Escaping keeps different names apart. */
const keyOf = (name: string): string =>
  name.replace(/[^a-z0-9.-]/gi, (other) => `_${other.charCodeAt(0).toString(16)}_`);

// By default iOS refuses once the phone is locked, and lets a backup carry the token to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  getItem: (name: string): Promise<string | null> => SecureStore.getItemAsync(keyOf(name)),
  setItem: (name: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(keyOf(name), value, OPTIONS),
  removeItem: (name: string): Promise<void> => SecureStore.deleteItemAsync(keyOf(name)),
};
