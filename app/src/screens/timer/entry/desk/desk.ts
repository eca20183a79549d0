import type { MeetSnapshot } from '@tfr/contract/feed';
import { competitorKey, findById, type EnteredRow, type MeetEvent, type TypedRow } from '@tfr/rules';
import type { KeyedUnit } from '@tfr/rules/entry';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { changedFields, essentials, replay, saysTheSame } from '../../../../services/outbox/changes';
import type { Draft, Newcomers, RowChange } from '../../../../services/outbox/model';
import type { Outbox } from '../../../../services/outbox/outbox';
import { newId } from '../../../../utils/newId';
import { buildSheet, type EntrySheet } from './entrySheet';
import { holdingOf } from './holding';
import { rowsWithChanges } from './overlay';
import { blankSlot, UNIT_SLOT } from './slots';

/** A row as it is to be. One with no mark, splits or attempts is no result, so it is deleted. */
export interface Edit {
  row: EnteredRow;
  began?: Draft['began'];
  /** The server moves later places down itself; `pushedDown` are those rows, so that it can be undone. */
  insert?: { pushedDown: EnteredRow[] };
}

export interface Step {
  /** What was done, as the footer says it. */
  label: string;
  changes: Pick<RowChange, 'id' | 'before' | 'after'>[];
}

const UNDO_DEPTH = 50;
export const NO_TIME = 'NT';

export const hasResult = (row: TypedRow): boolean =>
  !!(row.markText || row.splits?.length || row.attempts?.length);

/** One event's entry, apart from any screen: what it shows, and how an edit reaches the outbox. */
export class Desk {
  readonly steps = createStore<Step[]>(() => []);
  private built?: { from: unknown[]; sheet: EntrySheet };

  constructor(
    readonly outbox: Outbox,
    public snapshot: MeetSnapshot,
    private event: MeetEvent,
  ) {}

  /** Takes a copy of the meet, unless it has a newer one. */
  follow(snapshot: MeetSnapshot, event: MeetEvent): this {
    if (snapshot.version >= this.snapshot.version) [this.snapshot, this.event] = [snapshot, event];
    return this;
  }

  /** The same object until something on it changes, which a keystroke does not. */
  get sheet(): EntrySheet {
    const { snapshot, event } = this;
    const saves = this.outbox.store
      .getState()
      .saves.filter(
        ({ meetId, savedVersion = Infinity }) => meetId === event.meetId && savedVersion > snapshot.version,
      );
    const blanks = this.drafts.flatMap(({ blank }) => blank ?? []);
    const from = [snapshot, ...saves, ...blanks];
    if (!this.built || !shallow(this.built.from, from)) {
      this.built = { from, sheet: buildSheet(snapshot, event, saves, blanks) };
    }
    return this.built.sheet;
  }

  draftId(slot: string): string {
    return `${this.event.id}/${slot}`;
  }

  draft(slot: string): Draft | undefined {
    return this.outbox.store.getState().drafts[this.draftId(slot)];
  }

  get drafts(): Draft[] {
    return Object.values(this.outbox.store.getState().drafts).filter(
      ({ eventId }) => eventId === this.event.id,
    );
  }

  keep(slot: string, content: Pick<Draft, 'fields' | 'line' | 'blank' | 'began'>): void {
    this.outbox.keepDraft({ ...content, ...this.ofEvent, id: this.draftId(slot) });
  }

  /** Keeps text typed on a line, with what the line held when the typing began. */
  keepTyping(slot: string, line: string, fields: Draft['fields']): void {
    const row = this.sheet.lineByKey.get(line)?.row;
    const now = row && { row: essentials(row), baseVersion: this.event.version };
    this.keep(slot, { fields, line, began: this.draft(slot)?.began ?? now });
  }

  drop(slot: string): void {
    this.outbox.dropDraft(this.draftId(slot));
  }

  forgetSteps(): void {
    this.steps.setState([], true);
  }

  /** The unit that the timer chose, or else the one that the event's marks are in. */
  get unit(): KeyedUnit | undefined {
    return (this.draft(UNIT_SLOT)?.fields.unit as KeyedUnit | undefined) ?? this.sheet.unit;
  }

  welcome(newcomers: Newcomers): void {
    void this.outbox.add({ ...this.ofEvent, id: newId(), changes: [], newcomers });
  }

  /** Saves each group of edits all or none, as one step that can be undone. */
  apply(label: string, ...groups: Edit[][]): void {
    const changes = groups.flatMap((edits) => {
      const { rows } = this.sheet;
      const pushedDown = edits.flatMap(({ insert }) => insert?.pushedDown ?? []);
      const pushes = pushedDown.map((after) => ({
        id: after.id,
        before: findById(rows, after.id) ?? null,
        after,
      }));
      return [...this.save(edits), ...pushes];
    });
    if (changes.length)
      this.steps.setState((steps) => [...steps, { label, changes }].slice(-UNDO_DEPTH), true);
  }

  /** Takes back only the fields that the last step changed. */
  undo(): void {
    const step = this.steps.getState().at(-1);
    if (!step) return;
    this.steps.setState((steps) => steps.slice(0, -1), true);
    const edits = step.changes.flatMap(({ id, before, after }): Edit[] => {
      const now = findById(this.sheet.rows, id);
      if (!before)
        return now ? [{ row: { ...now, markText: '', splits: [], attempts: [], place: undefined } }] : [];
      const row = now || !after ? replay({ before: after, after: before }, now ?? null) : null;
      return row ? [{ row: { ...row, seq: now?.seq ?? 0 } }] : [];
    });
    this.save(edits);
  }

  private get ofEvent(): { meetId: string; eventId: string } {
    return { meetId: this.event.meetId, eventId: this.event.id };
  }

  private save(edits: Edit[]): RowChange[] {
    const { event, rows, saves } = this.sheet;
    const changes = edits.flatMap((edit) => this.changeOf(edit, rows) ?? []);
    if (changes.length) {
      const save = { ...this.ofEvent, id: newId(), changes };
      const { hold, joinIds } = holdingOf(event, rowsWithChanges(rows, changes), changes, saves);
      void this.outbox.add({ ...save, stop: hold ? { kind: 'held' } : undefined }, joinIds);
    }
    for (const { row } of edits) {
      const slot = blankSlot(competitorKey(row));
      // In a chute, a runner with no result has no place on the sheet.
      if (hasResult(row) || event.kind === 'xc') this.drop(slot);
      else this.keep(slot, { fields: {}, blank: essentials({ ...row, id: '' }) });
    }
    return changes;
  }

  private changeOf({ row, began, insert }: Edit, rows: EnteredRow[]): RowChange | undefined {
    const now = findById(rows, row.id);
    const id = row.id || newId();
    const [current, after] = [
      now ? essentials(now) : null,
      hasResult(row) ? essentials({ ...row, id }) : null,
    ];
    if (saysTheSame(current, after)) return undefined;
    const change = { id, before: current, after, baseVersion: this.event.version, insert: insert && true };
    if (!began || !current || !after) return change;
    // If a field being typed was changed meanwhile, the older base has the server report the clash.
    const theirFields = changedFields(began.row, current);
    const isOvertaken = changedFields(current, after).some((field) => theirFields.includes(field));
    const before = began.row.id ? began.row : null;
    return isOvertaken ? { ...change, before, baseVersion: began.baseVersion } : change;
  }
}
