import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { defaultServer } from '../device/defaultServer';

const KEY = 'server-address';
const LOCAL_HOST = /^(localhost|[\d.]+|\[.+\]|[^.]+|.+\.local)(:\d+)?$/i;

/**
 * One spelling for each server, since everything stored is filed under it. Takes a bare host or a
 * pasted link to a meet. Null if it is no web address.
 */
export function readAddress(typed: string): string | null {
  const text = typed.trim();
  const scheme = LOCAL_HOST.test(text.split('/')[0] ?? '') ? 'http' : 'https';
  try {
    const url = new URL(text.includes('://') ? text : `${scheme}://${text}`);
    return /^https?:$/.test(url.protocol) && !/\s/.test(text) ? url.origin : null;
  } catch {
    return null;
  }
}

export const defaultAddress = readAddress(defaultServer() ?? '');

/** Null until it is loaded, and on a phone that has not been given one. */
export const serverAddress = create<{ address: string | null }>(() => ({ address: null }));

export const currentAddress = (): string | null => serverAddress.getState().address;

export async function loadAddress(): Promise<void> {
  const chosen = await AsyncStorage.getItem(KEY).catch(() => null);
  serverAddress.setState({ address: readAddress(chosen ?? '') ?? defaultAddress });
}

export async function saveAddress(address: string): Promise<void> {
  await (address === defaultAddress ? AsyncStorage.removeItem(KEY) : AsyncStorage.setItem(KEY, address));
  serverAddress.setState({ address });
}
