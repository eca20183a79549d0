import type { AnswerOf, MeetSummary } from '@tfr/contract';
import { ascending, findById, scheduleOrder, schoolOrder, type MeetView, type School } from '@tfr/rules';
import { athleteOrder, searchMeet, searchWords, type Searchable, type SearchGroup } from '@tfr/rules/search';
import { toSummary } from '../store/meet-summary';
import type { Db } from '../store/schema';
import { termToRead } from '../store/search-terms';

const HITS_PER_GROUP = 50;

type Answer = AnswerOf<'GET /search'>;
type Placed<Item> = Item & { meetId: string; meet: MeetSummary };
type Hits = { [Kind in SearchGroup]: Placed<Searchable[Kind][number]>[] };

function toAnswer({ events, athletes, schools }: Hits, schoolsOfAthletes: School[]): Answer {
  return {
    events: events.slice(0, HITS_PER_GROUP),
    athletes: athletes.slice(0, HITS_PER_GROUP).map((athlete) => ({
      ...athlete,
      schoolName: findById(schoolsOfAthletes, athlete.schoolId)?.name ?? '',
    })),
    schools: schools.slice(0, HITS_PER_GROUP),
    more: {
      events: events.length > HITS_PER_GROUP,
      athletes: athletes.length > HITS_PER_GROUP,
      schools: schools.length > HITS_PER_GROUP,
    },
  };
}

export function searchOneMeet(query: string, view: MeetView): Answer {
  const { id, name, level, venue, timeZone, startDate, endDate, status } = view.meet;
  const meet = { id, name, level, venue, timeZone, startDate, endDate, status };
  const placed = <Item>(items: Item[]): Placed<Item>[] =>
    items.slice(0, HITS_PER_GROUP + 1).map((item) => ({ ...item, meetId: id, meet }));
  const { events, athletes, schools } = searchMeet(query, view);
  return toAnswer(
    { events: placed(events), athletes: placed(athletes), schools: placed(schools) },
    view.schools,
  );
}

/** The latest meets come first. */
export async function searchAllMeets(db: Db, query: string, nowMs: number): Promise<Answer> {
  const typed = [...new Set(searchWords(query))];

  async function find<Kind extends SearchGroup, Item = Searchable[Kind][number]>(
    kind: Kind,
    order: (a: Item, b: Item) => number,
  ): Promise<Placed<Item>[]> {
    const hits = await readItems<Item>(db, kind, await matchingIds(db, kind, typed), nowMs);
    return hits.sort(
      (a, b) => ascending(b.meet.startDate, a.meet.startDate) || ascending(b.meetId, a.meetId) || order(a, b),
    );
  }
  const [events, athletes, schools] = await Promise.all([
    find('events', scheduleOrder),
    find('athletes', athleteOrder),
    find('schools', schoolOrder),
  ]);
  const schoolIds = athletes.map(({ schoolId }) => schoolId);
  return toAnswer({ events, athletes, schools }, await readItems(db, 'schools', schoolIds, nowMs));
}

async function matchingIds(db: Db, kind: SearchGroup, typed: string[]): Promise<string[]> {
  if (typed.length === 0) return [];
  const lines = await db
    .selectFrom('search_terms')
    .select('id')
    .where('kind', '=', kind)
    .where('term', '=', termToRead(kind, typed))
    // A word is letters and digits alone, so it holds no wildcard.
    .where((line) => line.and(typed.map((word) => line('words', 'like', `% ${word}%`))))
    .orderBy('day', 'desc')
    .orderBy('meet_id', 'desc')
    .orderBy('id', 'desc')
    .limit(HITS_PER_GROUP + 1)
    .execute();
  return lines.map(({ id }) => id);
}

async function readItems<Item>(
  db: Db,
  kind: SearchGroup,
  ids: string[],
  nowMs: number,
): Promise<Placed<Item>[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('items')
    .innerJoin('meets', 'meets.id', 'items.meet_id')
    .selectAll('meets')
    .select('items.data')
    .where('items.kind', '=', kind)
    .where('items.id', 'in', ids)
    .execute();
  // An item may have been deleted since the index was read.
  return rows.flatMap((row) =>
    row.data ? [{ ...(JSON.parse(row.data) as Item), meetId: row.id, meet: toSummary(row, nowMs) }] : [],
  );
}
