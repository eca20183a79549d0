import type { MeetSnapshot } from '@tfr/contract/feed';
import { oncePer } from '@tfr/rules';
import { offlineCache, type Kept } from './offlineCache';

type Rest = Omit<MeetSnapshot, 'athletes' | 'entries' | 'results'>;
/** Split where a mark leaves most parts alone. */
type Parts = [
  stamp: { updatedAt: number; eventIds: string[] },
  rest: Rest,
  athletes: MeetSnapshot['athletes'],
  entries: MeetSnapshot['entries'],
  ...results: MeetSnapshot['results'][string][],
];

const keyOf = (address: string, meetId: string): string => `${address} meet ${meetId}`;
const restOf = oncePer(({ athletes, entries, results, ...rest }: MeetSnapshot): Rest => rest);

/** A draft is kept for `viewerId` alone. */
export async function keepMeet(
  address: string,
  viewerId: string | undefined,
  { data, updatedAt }: Kept<MeetSnapshot>,
): Promise<void> {
  const { id, published } = data.meet;
  if (!published && !viewerId) return;
  const eventIds = Object.keys(data.results);
  const parts: Parts = [
    { updatedAt, eventIds },
    restOf(data),
    data.athletes,
    data.entries,
    ...Object.values(data.results),
  ];
  const ownerId = published ? undefined : viewerId;
  await offlineCache.write({ key: keyOf(address, id), ownerId, aliases: eventIds }, parts);
}

export async function keptMeet(
  address: string,
  viewerId: string | undefined,
  meetId: string,
): Promise<Kept<MeetSnapshot> | undefined> {
  const parts = (await offlineCache.read(keyOf(address, meetId), viewerId)) as Parts | undefined;
  if (!parts) return undefined;
  const [{ updatedAt, eventIds }, rest, athletes, entries, ...byEvent] = parts;
  const results = Object.fromEntries(eventIds.map((id, at) => [id, byEvent[at] ?? { rows: [] }]));
  return { data: { ...rest, athletes, entries, results }, updatedAt };
}

export const forgetMeet = (address: string, meetId: string): Promise<void> =>
  offlineCache.remove(({ key }) => key === keyOf(address, meetId));

export async function keptMeetOfEvent(address: string, eventId: string): Promise<string | undefined> {
  const prefix = keyOf(address, '');
  const labels = await offlineCache.labels();
  return labels
    .find(({ key, aliases }) => key.startsWith(prefix) && aliases?.includes(eventId))
    ?.key.slice(prefix.length);
}
