import type { MeetSnapshot } from '@tfr/contract/feed';
import { oncePer, type Athlete, type ResultRow } from '@tfr/rules';
import { offlineCache, type Kept } from './offlineCache';

/** The meet without its long lists: athletes, and each event's rows. */
type Outline = Omit<MeetSnapshot, 'entries'>;
/** A mark changes the first two and its own event's pieces, so the rest is not written again. */
type Parts = [
  stamp: { updatedAt: number; pieceCounts: number[] },
  outline: Outline,
  entries: MeetSnapshot['entries'],
  ...pieces: object[][],
];

/** Few enough to encode without holding up a frame. */
const PIECE_LENGTH = 400;
const piecesByList = new WeakMap<object[], object[][]>();

function piecesOf(list: object[]): object[][] {
  const pieces =
    piecesByList.get(list) ??
    Array.from({ length: Math.ceil(list.length / PIECE_LENGTH) }, (_, at) =>
      list.slice(at * PIECE_LENGTH, (at + 1) * PIECE_LENGTH),
    );
  piecesByList.set(list, pieces);
  return pieces;
}

function joined<T extends object>(pieces: object[][]): T[] {
  const list = pieces.flat();
  piecesByList.set(list, pieces);
  return list as T[];
}

const withRows = (results: Outline['results'], nextRows: () => ResultRow[]): Outline['results'] =>
  Object.fromEntries(Object.entries(results).map(([id, event]) => [id, { ...event, rows: nextRows() }]));

const outlineOf = oncePer(({ entries, ...meet }: MeetSnapshot): Outline => ({
  ...meet,
  athletes: [],
  results: withRows(meet.results, () => []),
}));

const keyOf = (address: string, meetId: string): string => `${address} meet ${meetId}`;

/** A draft is kept for `viewerId` alone. */
export async function keepMeet(
  address: string,
  viewerId: string | undefined,
  { data, updatedAt }: Kept<MeetSnapshot>,
): Promise<void> {
  const { id, published } = data.meet;
  if (!published && !viewerId) return;
  const lists = [data.athletes, ...Object.values(data.results).map(({ rows }) => rows)].map(piecesOf);
  const stamp = { updatedAt, pieceCounts: lists.map(({ length }) => length) };
  const parts: Parts = [stamp, outlineOf(data), data.entries, ...lists.flat()];
  const ownerId = published ? undefined : viewerId;
  await offlineCache.write({ key: keyOf(address, id), ownerId, aliases: Object.keys(data.results) }, parts);
}

export async function keptMeet(
  address: string,
  viewerId: string | undefined,
  meetId: string,
): Promise<Kept<MeetSnapshot> | undefined> {
  const parts = (await offlineCache.read(keyOf(address, meetId), viewerId)) as Parts | undefined;
  if (!parts) return undefined;
  const [{ updatedAt, pieceCounts }, outline, entries, ...pieces] = parts;
  const counts = pieceCounts.values();
  const nextList = <T extends object>(): T[] => joined(pieces.splice(0, counts.next().value ?? 0));
  const athletes = nextList<Athlete>();
  return { data: { ...outline, entries, athletes, results: withRows(outline.results, nextList) }, updatedAt };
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
