import type { SignedIn } from '@tfr/contract';
import { create } from 'zustand';
import { logger } from '../../utils/logger';
import { watchOtherTabs } from '../device/otherTabs';
import { secrets } from '../device/secrets';
import { storesLoaded } from '../storage/persistedStore';
import { currentAddress, serverAddress } from './serverAddress';

export type Timer = SignedIn['timer'];

export interface Session {
  token: string | null;
  /** Outlives a token that the server refused, so that their work waits for them. Signing out clears it. */
  lastTimer: Timer | null;
}

export const SIGNED_OUT: Session = { token: null, lastTimer: null };

/** Always the session of the current server. */
export const session = create<Session>(() => SIGNED_OUT);

const keyOf = (address: string): string => `session.${address}`;

export async function saveSession(address: string, next: Session): Promise<void> {
  if (address === currentAddress()) session.setState(next);
  try {
    if (next.lastTimer) await secrets.setItem(keyOf(address), JSON.stringify(next));
    else await secrets.removeItem(keyOf(address));
  } catch (error) {
    logger.warn('The session was not stored', error);
  }
}

/** A late 401 for an earlier token says nothing about the one now held. */
export function refuseToken(address: string, token: string | null): void {
  const held = session.getState();
  if (token && token === held.token) void saveSession(address, { ...held, token: null });
}

async function load(address: string): Promise<void> {
  try {
    // No token before this server's own stores are in: another's unsent rows must not go out with it.
    const [stored] = await Promise.all([secrets.getItem(keyOf(address)), storesLoaded()]);
    if (stored && address === currentAddress()) session.setState(JSON.parse(stored) as Session);
  } catch (error) {
    logger.warn('The stored session is unreadable', error instanceof Error && error.name);
  }
}

let loading = Promise.resolve();
export const sessionLoaded = (): Promise<void> => loading;

serverAddress.subscribe(({ address }, before) => {
  if (address === before.address) return;
  session.setState(SIGNED_OUT);
  if (address) loading = Promise.resolve(address).then(load);
});

watchOtherTabs((key, json) => {
  if (key === keyOf(currentAddress() ?? ''))
    session.setState(json ? (JSON.parse(json) as Session) : SIGNED_OUT);
});
