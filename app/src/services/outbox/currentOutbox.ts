// The outbox of whoever is signed in to the current server, kept sending whatever screen is open.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ApiClient } from '@tfr/contract/client';
import { AppState, Platform } from 'react-native';
import { create } from 'zustand';
import { NoAnswerError } from '../api/errors';
import { reachability } from '../api/reachability';
import { callApi } from '../api/request';
import { currentAddress } from '../api/serverAddress';
import { session } from '../api/session';
import { makeRoom } from '../storage/offlineCache';
import { Outbox, OUTBOX_KEYS } from './outbox';

export const currentOutbox = create<{ outbox: Outbox | null }>(() => ({ outbox: null }));

// Kept after a sign-out, since one may hold rows that the device had no room for.
const outboxes = new Map<string, Outbox>();

function outboxOf(serverAddress: string, timerId: string): Outbox {
  const call: ApiClient = (route, options) => {
    const { token, lastTimer } = session.getState();
    const isOwner = token && lastTimer?.id === timerId && currentAddress() === serverAddress;
    return isOwner ? callApi(route, options) : Promise.reject(new NoAnswerError());
  };
  const key = `${serverAddress} ${timerId}`;
  const outbox =
    outboxes.get(key) ?? new Outbox({ storage: AsyncStorage, makeRoom, serverAddress, timerId, call });
  outboxes.set(key, outbox);
  return outbox;
}

const flush = (): void => void currentOutbox.getState().outbox?.flush();

function followSession(): void {
  const [address, { lastTimer }] = [currentAddress(), session.getState()];
  const outbox = address && lastTimer ? outboxOf(address, lastTimer.id) : null;
  const previous = currentOutbox.getState().outbox;
  if (outbox === previous) return flush();
  previous?.close();
  currentOutbox.setState({ outbox });
  void outbox?.open();
}

function followOtherTabs(): () => void {
  if (Platform.OS !== 'web') return () => undefined;
  const follow = ({ key }: StorageEvent): void => {
    if (key?.startsWith(OUTBOX_KEYS)) void currentOutbox.getState().outbox?.reload();
  };
  window.addEventListener('storage', follow);
  return () => window.removeEventListener('storage', follow);
}

/** Returns how to stop. */
export function startOutbox(): () => void {
  followSession();
  const appState = AppState.addEventListener('change', flush);
  const stops = [
    session.subscribe(followSession),
    reachability.subscribe(({ reachable }, before) => {
      if (reachable && !before.reachable) void currentOutbox.getState().outbox?.resume();
    }),
    followOtherTabs(),
    () => appState.remove(),
  ];
  return () => {
    stops.forEach((stop) => stop());
    currentOutbox.getState().outbox?.close();
    currentOutbox.setState({ outbox: null });
  };
}
