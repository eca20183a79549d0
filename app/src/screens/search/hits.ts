import type { MeetSummary } from '@tfr/contract';
import type { Athlete, MeetEvent, School } from '@tfr/rules';
import { SEARCH_GROUPS, type SearchGroup } from '@tfr/rules/search';

/** `meet` is there when the search was of all meets. */
type Placed<Item> = Item & { meetId: string; meet?: MeetSummary };

export interface Hits {
  events: Placed<MeetEvent>[];
  athletes: Placed<Athlete & { schoolName: string }>[];
  schools: Placed<School>[];
  more?: Record<SearchGroup, boolean>;
}

export type HitItem = { [Group in SearchGroup]: { type: Group; hit: Hits[Group][number] } }[SearchGroup];
export type SearchItem = HitItem | { type: 'heading' | 'showMore' | 'thereIsMore'; group: SearchGroup };

const FIRST_FEW = 5;

/** A long group is folded, so that those under it are in sight. */
export function searchItems(hits: Hits, unfolded: SearchGroup[]): SearchItem[] {
  const groups = SEARCH_GROUPS.filter((group) => hits[group].length > 0);
  return groups.flatMap((group): SearchItem[] => {
    const all = hits[group].map((hit) => ({ type: group, hit }) as HitItem);
    const heading = { type: 'heading', group } as const;
    const isFolded = all.length > FIRST_FEW && group !== groups.at(-1) && !unfolded.includes(group);
    if (isFolded) return [heading, ...all.slice(0, FIRST_FEW), { type: 'showMore', group }];
    return hits.more?.[group] ? [heading, ...all, { type: 'thereIsMore', group }] : [heading, ...all];
  });
}
