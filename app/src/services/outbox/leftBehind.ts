import AsyncStorage from '@react-native-async-storage/async-storage';
import { NoAnswerError } from '../api/errors';
import { makeRoom } from '../storage/offlineCache';
import { countUnsent } from './changes';
import { Outbox, OUTBOX_KEYS } from './outbox';

export interface RowsLeftBehind {
  address: string;
  count: number;
}

const sendNothing = (): Promise<never> => Promise.reject(new NoAnswerError());

/** A timer's unsent rows under the addresses that their server had before. They are sent only there. */
export async function rowsLeftBehind(timerId: string, current: string | null): Promise<RowsLeftBehind[]> {
  const addresses = (await AsyncStorage.getAllKeys()).flatMap((key) => {
    const [address = '', ownerId] = key.slice(OUTBOX_KEYS.length).split('/');
    return key.startsWith(OUTBOX_KEYS) && ownerId === timerId ? decodeURIComponent(address) : [];
  });
  const left: RowsLeftBehind[] = [];
  for (const address of new Set(addresses)) {
    if (address === current) continue;
    const outbox = new Outbox({
      storage: AsyncStorage,
      makeRoom,
      serverAddress: address,
      timerId,
      call: sendNothing,
    });
    await outbox.reload();
    left.push({ address, count: countUnsent(outbox.store.getState()) });
  }
  return left.filter(({ count }) => count > 0);
}
