import { createClient } from '@tfr/contract/client';
import { findById } from '@tfr/rules';
import '../../../app/src/i18n/lazyTexts';
import { Desk } from '../../../app/src/screens/timer/entry/desk/desk';
import { countUnsent } from '../../../app/src/services/outbox/changes';
import { Outbox } from '../../../app/src/services/outbox/outbox';

/** A phone's storage, which outlives the app. */
function deviceStorage() {
  const items = new Map<string, string>();
  const storage = {
    items,
    isFull: false,
    makeRoom: async () => {},
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys: readonly string[]) => keys.map((key) => [key, items.get(key) ?? null] as const),
    removeItem: async (key: string) => void items.delete(key),
    async setItem(key: string, value: string) {
      if (storage.isFull) throw new Error('Quota exceeded');
      items.set(key, value);
    },
  };
  return storage;
}

/** The app's own outbox and entry logic, open on one event. It has no feed: `sync` fetches the meet. */
export async function openTimerDevice(
  serverAddress: string,
  timer: { id: string; token: string },
  { meetId, eventId }: { meetId: string; eventId: string },
  storage = deviceStorage(),
) {
  const session = { token: timer.token };
  /** Gives what a request meets in place of the server, if anything. */
  const network = { answer: (_body: string): Response | undefined => undefined };
  const send: typeof fetch = async (url, init) => network.answer(String(init?.body)) ?? fetch(url, init);
  const call = ((route, options) =>
    createClient({ baseUrl: serverAddress, fetch: send, ...session })(route, options)) as ReturnType<
    typeof createClient
  >;
  const fetchMeet = async () => {
    const snapshot = await call('GET /meets/:id/snapshot', { id: meetId });
    return [snapshot, findById(snapshot.events, eventId)!] as const;
  };
  const outbox = new Outbox({
    storage,
    makeRoom: () => storage.makeRoom(),
    serverAddress,
    timerId: timer.id,
    call,
  });
  const desk = new Desk(outbox, ...(await fetchMeet()));
  await outbox.open();
  return {
    desk,
    outbox,
    session,
    network,
    storage,
    sync: async () => outbox.caughtUp(meetId, desk.follow(...(await fetchMeet())).snapshot.version),
    unsent: () => countUnsent(outbox.store.getState(), meetId, eventId),
    stopped: () => outbox.store.getState().saves.filter(({ stop }) => stop),
    /** What the screen lists, as "1 10.41". */
    shown: () => desk.sheet.lines.map(({ result, row }) => `${result?.place ?? '-'} ${row.markText}`.trim()),
  };
}
