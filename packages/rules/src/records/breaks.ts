import { measureOf } from '../marks/discipline';
import { betterFirst, MICRO, type Measure } from '../marks/mark';
import { markOf } from '../marks/read-mark';
import { competitorName } from '../model/competitor';
import type { RecordStandard } from '../model/entered';
import type { EventResults, MeetView, RecordBreak, ResultRow, StandingRecord } from '../model/view';
import { findById } from '../util/collections';
import { standardsFor } from './matching';

type Source = Pick<MeetView, 'sessions' | 'events' | 'results' | 'schools' | 'athletes'>;

/** Walks the official events in schedule order, raising each standard as it is beaten. */
export function applyRecords(
  standards: RecordStandard[],
  source: Source,
): Pick<MeetView, 'records' | 'recordBreaks'> {
  const standing = new Map<RecordStandard, StandingRecord>(standards.map((standard) => [standard, standard]));
  const recordBreaks: RecordBreak[] = [];

  for (const event of source.events) {
    if (event.status !== 'official') continue;
    const matching = standardsFor(event, standards, source.events);
    const measure = measureOf(event);
    const best = matching.length ? bestEligibleRows(source.results[event.id], measure) : [];
    const [leader] = best;
    if (!leader) continue;

    for (const standard of matching) {
      const previous = standing.get(standard) ?? standard;
      const toBeat = markOf(previous.markText, measure).official;
      if (toBeat === null || betterFirst(measure, officialOf(leader), toBeat) >= 0) continue;
      for (const row of best) {
        recordBreaks.push({
          recordId: standard.id,
          resultId: row.id,
          eventId: event.id,
          scope: standard.scope,
          markText: row.markText,
          holder: competitorName(row, source),
          previousMarkText: previous.markText,
          previousHolder: previous.holder,
          previousYear: previous.year,
        });
      }
      standing.set(standard, {
        ...standard,
        markText: leader.markText,
        holder: best.map((row) => competitorName(row, source)).join(' / '),
        year: Number((findById(source.sessions, event.sessionId)?.day ?? event.scheduledAt).slice(0, 4)),
        entered: { markText: standard.markText, holder: standard.holder, year: standard.year },
      });
    }
  }
  return { records: [...standing.values()], recordBreaks };
}

const officialOf = (row: ResultRow): number => Math.round((row.markValue ?? 0) * MICRO);

/** The event's best mark that can set a record: more than one row only when they tie for the place too. */
function bestEligibleRows(results: EventResults | undefined, measure: Measure): ResultRow[] {
  const eligible = (results?.rows ?? []).filter(
    (row) => row.place !== null && row.markValue !== null && !row.windAided && !row.handTimed,
  );
  const bestFirst = (a: ResultRow, b: ResultRow): number =>
    betterFirst(measure, officialOf(a), officialOf(b)) || (a.place ?? 0) - (b.place ?? 0);
  if (eligible.length === 0) return [];
  const best = eligible.reduce((leader, row) => (bestFirst(row, leader) < 0 ? row : leader));
  return eligible.filter((row) => bestFirst(row, best) === 0);
}
