// Which meets have a feed: one connection for each, shared by all its screens.
import { epochOf, type MeetSnapshot } from '@tfr/contract/feed';
import { create } from 'zustand';
import { queryClient, SNAPSHOTS } from '../api/queryClient';
import { currentAddress } from '../api/serverAddress';
import { OpenMeet, type MeetLink } from './openMeet';

/** Long enough to cross from one of a meet's screens to the next, or to glance at another tab. */
const LINGER_MS = 10_000;
const FEED_WAIT_MS = 1_000;
const CATCH_UP_WAIT_MS = 2_500;

interface Watch {
  meet?: OpenMeet;
  screens: number;
  closing?: ReturnType<typeof setTimeout>;
}

interface MeetLinks {
  byMeet: Record<string, MeetLink | undefined>;
  onScreen: string | undefined;
}

export const meetLinks = create<MeetLinks>(() => ({ byMeet: {}, onScreen: undefined }));

const watches = new Map<string, Watch>();
let resting = false;

function setLink(meetId: string, link: MeetLink | undefined): void {
  meetLinks.setState(({ byMeet }) => ({ byMeet: { ...byMeet, [meetId]: link } }));
}

function open(meetId: string, watch: Watch): void {
  const address = currentAddress();
  watch.meet = address ? new OpenMeet(address, meetId, (link) => setLink(meetId, link)) : undefined;
  if (!resting) watch.meet?.start();
}

function close(meetId: string, watch: Watch): void {
  clearTimeout(watch.closing);
  watch.meet?.close();
  watches.delete(meetId);
  setLink(meetId, undefined);
}

function noteOnScreen(): void {
  meetLinks.setState({ onScreen: [...watches].find(([, watch]) => watch.screens > 0)?.[0] });
}

/** Keeps a meet current until the function returned is called. */
export function watchMeet(meetId: string): () => void {
  const watch = watches.get(meetId) ?? { screens: 0 };
  clearTimeout(watch.closing);
  watch.screens++;
  if (!watch.meet) open(meetId, watch);
  watches.set(meetId, watch);
  // A browser allows six connections to a host, so feeds must not pile up behind a reader.
  for (const [id, other] of watches) if (other.screens === 0) close(id, other);
  noteOnScreen();

  return () => {
    if (--watch.screens === 0) watch.closing = setTimeout(() => close(meetId, watch), LINGER_MS);
    noteOnScreen();
  };
}

export async function refetchMeet(meetId: string): Promise<void> {
  await watches.get(meetId)?.meet?.refetch();
}

export function restFeeds(rest: boolean): void {
  if (rest === resting) return;
  resting = rest;
  if (rest) for (const { meet } of watches.values()) meet?.rest();
  else reconnectFeeds();
}

export function reconnectFeeds(): void {
  if (!resting) for (const { meet } of watches.values()) meet?.start();
}

/** For another server or another timer: every draft leaves memory, and the open meets start over. */
export function reopenMeets(): void {
  for (const { meet } of watches.values()) meet?.close();
  meetLinks.setState({ byMeet: {} });
  for (const [key, held] of queryClient.getQueriesData<MeetSnapshot | null>({ queryKey: [SNAPSHOTS] })) {
    if (held && !held.meet.published) queryClient.setQueryData(key, null);
  }
  watches.forEach((watch, meetId) => open(meetId, watch));
}

/** Resolves once the open meet shows the version that a write answered with, or after a short wait. */
export function reachVersion(version: number): Promise<void> {
  const lagging = (): string[] =>
    [...watches].flatMap(([meetId, { meet }]) => {
      const held = meet?.snapshot?.version ?? Infinity;
      return held < version && epochOf(held) === epochOf(version) ? [meetId] : [];
    });
  if (lagging().length === 0) return Promise.resolve();

  return new Promise((resolve) => {
    const feedIsUp = lagging().every((meetId) => meetLinks.getState().byMeet[meetId]?.state === 'live');
    const fetchInstead = setTimeout(
      () => lagging().forEach((meetId) => void refetchMeet(meetId)),
      feedIsUp ? FEED_WAIT_MS : 0,
    );
    const giveUp = setTimeout(finish, CATCH_UP_WAIT_MS);
    const unsubscribe = meetLinks.subscribe(() => lagging().length === 0 && finish());
    function finish(): void {
      clearTimeout(fetchInstead);
      clearTimeout(giveUp);
      unsubscribe();
      resolve();
    }
  });
}
