import { newEntry } from '@tfr/contract';
import { competitorKey, groupBy, type Competitor, type Entry } from '@tfr/rules';
import { nextPosition, type Position } from '@tfr/rules/programme';

/** An entry being edited: its heat and lane are as typed. */
export interface DraftEntry extends Competitor {
  id: string;
  heat: string;
  lane: string;
}

export type EntryProblem = 'unreadable' | 'lane_taken';

export const draftOf = (entry: Entry): DraftEntry => ({
  ...entry,
  heat: String(entry.heat ?? ''),
  lane: String(entry.lane ?? ''),
});

const numberIn = (text: string): number | undefined => (text.trim() ? Number(text) : undefined);

export const entryOf = (draft: DraftEntry): Entry => ({
  ...draft,
  heat: numberIn(draft.heat),
  lane: numberIn(draft.lane),
});

function lastPosition(drafts: DraftEntry[]): Position | undefined {
  return drafts
    .map(entryOf)
    .flatMap(({ heat, lane }) => (lane ? [{ heat: heat || 1, lane }] : []))
    .sort((a, b) => a.heat - b.heat || a.lane - b.lane)
    .at(-1);
}

/** Adds those not yet entered, each in the next lane. With no `laneCount` they get no heat or lane. */
export function withEntered(
  drafts: DraftEntry[],
  competitors: Competitor[],
  laneCount: number,
  idFor: (key: string) => string,
): DraftEntry[] {
  const entered = new Set(drafts.map(competitorKey));
  let position = lastPosition(drafts);
  const added = competitors
    .filter((competitor) => !entered.has(competitorKey(competitor)))
    .map(({ athleteId, relay }) => {
      position = laneCount ? nextPosition(position, laneCount) : undefined;
      return draftOf({ id: idFor(competitorKey({ athleteId, relay })), athleteId, relay, ...position });
    });
  return [...drafts, ...added];
}

const positions = newEntry.pick({ heat: true, lane: true });

export function entryProblems(drafts: DraftEntry[]): Map<string, EntryProblem> {
  const entries = drafts.map(entryOf);
  const inLanes = groupBy(
    entries.filter(({ lane }) => lane),
    ({ heat = 1, lane }) => `${heat}/${lane}`,
  );
  const sharing = [...inLanes.values()].filter((lane) => lane.length > 1).flat();
  return new Map<string, EntryProblem>([
    ...sharing.map(({ id }) => [id, 'lane_taken'] as const),
    ...entries
      .filter((entry) => !positions.safeParse(entry).success)
      .map(({ id }) => [id, 'unreadable'] as const),
  ]);
}
