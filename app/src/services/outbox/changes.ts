import { competitorKey, type TypedRow } from '@tfr/rules';
import { dequal } from 'dequal/lite';
import { isUnsent, type OutboxState, type RowChange, type Save } from './model';

/** Without what only says "not set", and without its place in the order of entry. */
export function essentials(row: TypedRow): TypedRow {
  const isSet = ([field, value]: [string, unknown]): boolean =>
    field === 'markText' ||
    (field !== 'seq' && (Array.isArray(value) ? value.length > 0 : Boolean(value) || value === 0));
  return Object.fromEntries(Object.entries(row).filter(isSet)) as unknown as TypedRow;
}

/** Whether two rows say the same, whatever their ids. */
export const saysTheSame = (a: TypedRow | null, b: TypedRow | null): boolean =>
  a && b ? changedFields(a, b).length === 0 : a === b;

export function changedFields(before: TypedRow, after: TypedRow): (keyof TypedRow)[] {
  const [was, is] = [essentials(before), essentials(after)];
  const fields = Object.keys({ ...was, ...is }) as (keyof TypedRow)[];
  return fields.filter((field) => field !== 'id' && !dequal(was[field], is[field]));
}

/** `onto`, with only those fields changed that the timer changed. */
export function replay(
  { before, after }: Pick<RowChange, 'before' | 'after'>,
  onto: TypedRow | null,
): TypedRow | null {
  if (!after || !onto) return after;
  const edits = changedFields(before ?? { id: '', markText: '' }, after).map((field) => [
    field,
    after[field],
  ]);
  return essentials({ ...onto, ...Object.fromEntries(edits) });
}

export const sharesARow = (a: Pick<Save, 'changes'>, b: Pick<Save, 'changes'>): boolean => {
  const ids = new Set(a.changes.map(({ id }) => id));
  return b.changes.some(({ id }) => ids.has(id));
};

/** One change for each row: from how it first was to how it last is. */
export function combine(changes: RowChange[]): RowChange[] {
  const byId = new Map<string, RowChange>();
  for (const change of changes) {
    const first = byId.get(change.id);
    byId.set(change.id, first ? { ...first, after: change.after } : change);
  }
  return [...byId.values()];
}

/** The line of the entry sheet that a change is on. */
export const lineOf = ({ before, after }: RowChange): string => competitorKey(after ?? before ?? {});

/** Rows and athletes that the server does not have yet, counting each line of a sheet once. */
export function countUnsent({ saves, drafts }: OutboxState, meetId?: string, eventId?: string): number {
  const within = (item: Pick<Save, 'meetId' | 'eventId'>): boolean =>
    (!meetId || item.meetId === meetId) && (!eventId || item.eventId === eventId);
  const lines = new Set<string>();
  for (const save of saves) {
    if (!isUnsent(save) || !within(save)) continue;
    const newcomers = save.newcomers?.athletes.map(({ id }) => id) ?? [];
    for (const line of [...save.changes.map(lineOf), ...newcomers]) lines.add(`${save.eventId}/${line}`);
  }
  for (const draft of Object.values(drafts)) {
    if (draft.line && within(draft)) lines.add(`${draft.eventId}/${draft.line}`);
  }
  return lines.size;
}
