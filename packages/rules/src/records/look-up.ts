import { RECORD_SCOPES, type MeetEvent } from '../model/entered';
import type { MeetView, RecordBreak, StandingRecord } from '../model/view';
import { groupBy, oncePer } from '../util/collections';
import { standardsFor } from './matching';

/** The records that an event is run against, as they stand now. */
export const recordsFor = (view: Pick<MeetView, 'records' | 'events'>, event: MeetEvent): StandingRecord[] =>
  standardsFor(event, view.records, view.events).sort(
    (a, b) => RECORD_SCOPES.indexOf(a.scope) - RECORD_SCOPES.indexOf(b.scope),
  );

const breaksByResult = oncePer((breaks: RecordBreak[]) => groupBy(breaks, ({ resultId }) => resultId));
const NONE: RecordBreak[] = [];

export const recordsBrokenBy = (view: Pick<MeetView, 'recordBreaks'>, resultId: string): RecordBreak[] =>
  breaksByResult(view.recordBreaks).get(resultId) ?? NONE;
