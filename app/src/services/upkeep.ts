// What the data layer does when the world changes around it.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { ANSWERS, queryClient } from './api/queryClient';
import { reachability } from './api/reachability';
import { callApi } from './api/request';
import { currentAddress, loadAddress, serverAddress } from './api/serverAddress';
import { session, sessionLoaded } from './api/session';
import { watchNetwork } from './device/network';
import { reconnectFeeds, reopenMeets, restFeeds } from './feed/openMeets';
import { startOutbox } from './outbox/currentOutbox';
import { offlineCache } from './storage/offlineCache';
import { storesLoaded } from './storage/persistedStore';

const PROBE_EVERY_MS = 10_000;

export async function loadStoredState(): Promise<void> {
  await loadAddress();
  await Promise.all([sessionLoaded(), storesLoaded()]);
}

/** Its outcome is recorded in `reachability`, like any call's. */
const probe = (): void => void callApi('GET /health', {}, PROBE_EVERY_MS).catch(() => {});

function followNetwork(): () => void {
  let first = true;
  return watchNetwork((onNetwork) => {
    reachability.setState({ onNetwork });
    // A connection made on the last network is dead, though it may take a long time to say so.
    if (!first) reconnectFeeds();
    if (!first || !onNetwork) probe();
    first = false;
  });
}

function followReachability(): () => void {
  const probing = setInterval(() => {
    if (!reachability.getState().reachable && focusManager.isFocused()) probe();
  }, PROBE_EVERY_MS);
  onlineManager.setEventListener((setOnline) =>
    reachability.subscribe(({ reachable }) => setOnline(reachable)),
  );
  return () => clearInterval(probing);
}

function followAppState(): () => void {
  // iOS is "inactive" under a share sheet or the notification centre, with the results still in view.
  const follow = (state: string): void => {
    focusManager.setFocused(state !== 'background');
    restFeeds(state === 'background');
  };
  follow(AppState.currentState);
  const subscription = AppState.addEventListener('change', follow);
  return () => subscription.remove();
}

function followViewer(): () => void {
  let address = currentAddress();
  const follow = (viewerChanged: boolean, leaverId?: string): void => {
    const sameServer = address === currentAddress();
    address = currentAddress();
    if (viewerChanged || !sameServer) reopenMeets();
    if (sameServer && leaverId) void offlineCache.remove(({ ownerId }) => ownerId === leaverId);
  };
  const stops = [
    serverAddress.subscribe(() => follow(false)),
    session.subscribe((now, before) => {
      if (now.lastTimer?.id !== before.lastTimer?.id) follow(true, before.lastTimer?.id);
      else if (now.token && now.token !== before.token) {
        reconnectFeeds();
        void queryClient.invalidateQueries({ queryKey: [ANSWERS] });
      }
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Returns how to stop. */
export function startUpkeep(): () => void {
  const stops = [followNetwork(), followReachability(), followAppState(), followViewer(), startOutbox()];
  return () => stops.forEach((stop) => stop());
}
