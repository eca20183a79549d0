import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { logger } from '../../utils/logger';
import { currentAddress, serverAddress } from '../api/serverAddress';
import { watchOtherTabs } from '../device/otherTabs';
import { makeRoom } from './offlineCache';

interface StoreSettings<State> {
  name: string;
  /** Part of the key: whoever raises it must carry the earlier state over, as `released.test.ts` checks. */
  version: number;
  /** Plain JSON. Change it with the store's `setState`. */
  initial: State;
  /** For anything that holds a server's ids or data: each server address then has its own. */
  perServer?: boolean;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once the stored state is in. Stores made at start-up are in before the first screen. */
  loaded: () => Promise<void>;
  /** Resolves once the latest change is on the device: false if the device refused it. */
  saved: () => Promise<boolean>;
};

const stores: { loaded: () => Promise<void> }[] = [];

export async function storesLoaded(): Promise<void> {
  await Promise.all(stores.map((store) => store.loaded()));
}

async function read<State>(key: string): Promise<Partial<State> | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Partial<State> | null;
  } catch (error) {
    logger.warn(`${key} is unreadable`, error);
    return null;
  }
}

async function write(key: string, state: () => unknown): Promise<boolean> {
  const attempt = (): Promise<void> => AsyncStorage.setItem(key, JSON.stringify(state()));
  try {
    await attempt().catch(() => makeRoom().then(attempt));
    return true;
  } catch (error) {
    logger.error(`${key} was not stored`, error);
    return false;
  }
}

/** A zustand store that is kept in AsyncStorage. */
export function persistedStore<State extends object>(settings: StoreSettings<State>): PersistedStore<State> {
  const { name, version, initial, perServer } = settings;
  const store = create<State>(() => initial);
  let loading = Promise.resolve();
  let saving = Promise.resolve(true);
  let close = (): void => {};

  function open(key: string): void {
    close();
    store.setState(initial, true);
    let closed = false;
    close = () => (closed = true);
    // Nothing is written until the stored state is in, or an early change would wipe it.
    loading = read<State>(key).then((stored) => {
      if (closed) return;
      const early = Object.entries(store.getState()).filter(
        ([field, value]) => value !== initial[field as keyof State],
      );
      let latest = { ...initial, ...stored, ...Object.fromEntries(early) };
      const save = (state: State): void => {
        if (state === latest) return;
        latest = state;
        saving = write(key, () => latest);
      };
      store.setState(latest, true);
      if (early.length > 0) saving = write(key, () => latest);
      save(store.getState());
      const stops = [
        store.subscribe(save),
        watchOtherTabs((written, json) => {
          if (written !== key || !json) return;
          latest = JSON.parse(json) as State;
          store.setState(latest, true);
        }),
      ];
      close = () => stops.forEach((stop) => stop());
    });
  }

  const key = `store/${name}/${version}`;
  const openForServer = (): void => open(`${key}/${currentAddress()}`);
  if (!perServer) open(key);
  else {
    openForServer();
    serverAddress.subscribe(({ address }, before) => address !== before.address && openForServer());
  }

  const persisted = Object.assign(store, { loaded: () => loading, saved: () => loading.then(() => saving) });
  stores.push(persisted);
  return persisted;
}
