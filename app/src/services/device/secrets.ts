import * as SecureStore from 'expo-secure-store';

/** The keychain takes only letters, digits, ".", "-" and "_". Escaping keeps different names apart. */
const keyOf = (name: string): string =>
  name.replace(/[^a-z0-9.-]/gi, (other) => `_${other.charCodeAt(0).toString(16)}_`);

export const secrets = {
  getItem: (name: string): Promise<string | null> => SecureStore.getItemAsync(keyOf(name)),
  setItem: (name: string, value: string): Promise<void> => SecureStore.setItemAsync(keyOf(name), value),
  removeItem: (name: string): Promise<void> => SecureStore.deleteItemAsync(keyOf(name)),
};
