// The meet as its timer should see it: the server's copy, with this device's saves laid over it.
import { competitorKey, findById, type EnteredRow, type Roster } from '@tfr/rules';
import { shiftedPlaces } from '@tfr/rules/entry';
import { lineOf } from '../../../../services/outbox/changes';
import type { RowChange, Save } from '../../../../services/outbox/model';

export function rowsWithChanges(stored: EnteredRow[], changes: RowChange[]): EnteredRow[] {
  const rows = new Map(stored.map((row) => [row.id, row]));
  const idOfLine = new Map(stored.map((row) => [competitorKey(row), row.id]));
  let nextSeq = Math.max(-1, ...stored.map(({ seq }) => seq)) + 1;

  for (const change of changes) {
    const { id, after, insert } = change;
    // Another device may have given the same competitor a row under another id.
    const twin = rows.get(idOfLine.get(lineOf(change)) ?? '');
    const replaced = rows.get(id) ?? twin;
    if (!after) {
      rows.delete(id);
      continue;
    }
    if (twin && competitorKey(twin) === lineOf(change)) rows.delete(twin.id);
    if (insert && after.place && !replaced) {
      for (const moved of shiftedPlaces([...rows.values()], after.place, 1)) rows.set(moved.id, moved);
    }
    rows.set(id, { ...after, seq: replaced?.seq ?? nextSeq++ });
    idOfLine.set(lineOf(change), id);
  }
  return [...rows.values()];
}

export function rosterWithSaves(roster: Roster, saves: Save[]): Roster {
  const withNew = <Item extends { id: string }>(known: Item[], added: Item[]): Item[] => {
    const missing = added.filter(({ id }) => !findById(known, id));
    return missing.length ? [...known, ...missing] : known;
  };
  const newcomers = saves.flatMap((save) => save.newcomers ?? []);
  const schools = newcomers.flatMap((each) => each.schools);
  return {
    schools: withNew(
      roster.schools,
      schools.map((school) => ({ ...school, abbrev: '', colour: '', unattached: false })),
    ),
    athletes: withNew(
      roster.athletes,
      newcomers.flatMap(({ athletes }) => athletes),
    ),
  };
}
