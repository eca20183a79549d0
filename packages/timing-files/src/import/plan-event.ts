import {
  competitorKey,
  findById,
  partsOf,
  type Entry,
  type MeetEvent,
  type ResultRow,
  type Roster,
} from '@tfr/rules';
import type { FileEvent } from '../model';
import type { Named } from './competitors';
import { eventLabel } from './event-traits';
import { incomingRows } from './incoming-rows';
import { mergeEntries } from './merge-entries';
import { mergeRows, type MergedRows } from './merge-rows';
import type { HeldRow, Imported, Planning } from './planning';
import { followPrintedPoints } from './printed-points';

export interface EventPlan {
  eventId: string;
  /** The timer has agreed to change this official event. */
  reopen: boolean;
  rows: HeldRow[];
  deleteIds: string[];
  /** The whole start list, if it changes. */
  entries?: Entry[];
  /** The file is a report of the finished event, not one heat of it. */
  isComplete: boolean;
}

export interface NamedTarget {
  event: MeetEvent;
  sources: { source: FileEvent; named: Named[] }[];
}

/** A row with its runners or attempts. */
const NEAR_LINES = 4;
const NO_ROWS: MergedRows = { rows: [], deleteIds: [], lines: [], memory: [] };

export class EventPlanner {
  /** What each of a report's events will score. */
  readonly scored = new Map<FileEvent, ResultRow[]>();
  /** A multi with parts has no rows of its own, so what a report says of its athletes goes on their parts. */
  private readonly multiRows = new Map<string, Imported>();

  constructor(
    private readonly planning: Planning,
    private readonly events: MeetEvent[],
    private readonly roster: Roster,
  ) {}

  plan(target: NamedTarget): EventPlan[] {
    const { planning, roster } = this;
    const { event, sources } = target;
    const { format } = planning.input.file;
    const problemCount = planning.problems.length;
    const rows = this.rowsOf(target);
    const named = sources.flatMap((each) => each.named);
    const heats = new Set(sources.map(({ source }) => source.heat));
    const keepReason = this.keepReason(target, planning.problems.length > problemCount);

    const covers = (heat = 0): boolean => heats.has(undefined) || heats.has(heat);
    const merged = rows ? mergeRows(planning, event, { rows, covers, keepReason }, roster) : NO_ROWS;
    const drawnHeats = ['lif', 'lff', 'evt'].includes(format) && !keepReason ? heats : new Set<number>();
    const startList = mergeEntries(planning, event, named, drawnHeats, roster);

    const label = eventLabel(event);
    const changesRows = merged.lines.some(({ kind }) => kind !== 'kept' && kind !== 'note');
    const isOfficial = event.status === 'official';
    if (isOfficial && changesRows && this.askToReopen(event) === 'leave') {
      planning.tell('kept', 'event', 'It is official, so the changes in the file were left out', label);
      return [];
    }
    for (const { kind, text } of merged.lines) planning.tell(kind, 'result', text, label);
    if (isOfficial && !changesRows) return [];
    for (const { kind, text } of startList.lines) planning.tell(kind, 'entry', text, label);
    for (const [key, value] of merged.memory) planning.remember(key, value);
    const isComplete = format === 'hytek-results' && changesRows;
    return [
      {
        eventId: event.id,
        reopen: isOfficial,
        rows: merged.rows,
        deleteIds: merged.deleteIds,
        entries: startList.entries,
        isComplete,
      },
    ];
  }

  /** Undefined where the file has no say over the event's rows. */
  private rowsOf({ event, sources }: NamedTarget): Imported[] | undefined {
    if (sources.every(({ source }) => source.placesAre === 'none')) return undefined;
    const incoming = sources.flatMap(({ source, named }) =>
      incomingRows(this.planning, event, source, named),
    );
    const reading = followPrintedPoints(this.planning, event, incoming, this.roster);
    const rows = reading.incoming.map(({ row }) => row);
    if (sources[0]) this.scored.set(sources[0].source, reading.derived);
    if (partsOf(event, this.events).length) {
      for (const row of rows) this.multiRows.set(`${event.id}|${competitorKey(row)}`, row);
      this.planning.tell('note', 'event', 'Its totals are worked out from its parts', eventLabel(event));
      return undefined;
    }
    return rows.map((row) => {
      const { exhibition, nonScoring } =
        this.multiRows.get(`${event.parentMultiId}|${competitorKey(row)}`) ?? {};
      return { ...row, ...(exhibition && { exhibition }), ...(nonScoring && { nonScoring }) };
    });
  }

  /** A row that is missing may only be on a line that could not be read. */
  private keepReason({ sources }: NamedTarget, hasBadRows: boolean): string | undefined {
    const { file, keepMarks } = this.planning.input;
    const isNear = (line: number): boolean =>
      file.format !== 'hytek-results' ||
      sources.some(
        ({ source }) => line >= source.line && line <= (source.rows.at(-1)?.line ?? 0) + NEAR_LINES,
      );
    const isShort = sources.some(
      ({ source, named }) => named.length < source.rows.filter(({ mark }) => mark).length,
    );
    if (hasBadRows || isShort || file.problems.some(({ line }) => isNear(line)))
      return 'some lines could not be read';
    return keepMarks ? 'saved marks are not removed unasked' : undefined;
  }

  private askToReopen(event: MeetEvent): string | undefined {
    const multi = findById(this.events, event.parentMultiId);
    const text = `${eventLabel(event)}${multi ? ` in the ${multi.name}` : ''} is official, and the file would change its results`;
    const options = [
      { id: 'leave', label: 'Leave it as it is' },
      { id: 'reopen', label: 'Reopen it and import; publish it again afterwards' },
    ];
    return this.planning.ask(`official|${event.id}`, text, options, this.planning.input.official);
  }
}
