import { defaultAddress, readAddress, saveAddress, serverAddress } from '../services/api/serverAddress';

export interface ServerAddressSetting {
  /** Null on a phone that has not been given one: ask for it. */
  address: string | null;
  defaultAddress: string | null;
  /** Takes what was typed. Resolves to false, changing nothing, if that is no web address. */
  setAddress: (typed: string) => Promise<boolean>;
}

async function setAddress(typed: string): Promise<boolean> {
  const address = readAddress(typed);
  if (address) await saveAddress(address);
  return address !== null;
}

export function useServerAddress(): ServerAddressSetting {
  return { address: serverAddress((state) => state.address), defaultAddress, setAddress };
}
