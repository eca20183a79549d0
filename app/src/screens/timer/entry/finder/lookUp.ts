import { oncePer, type Athlete } from '@tfr/rules';
import { certainAthlete, findAthletes } from '@tfr/rules/entry';
import type { EntrySheet } from '../desk/entrySheet';

interface Found {
  matches: Athlete[];
  /** The one that Enter picks. */
  certain: Athlete | undefined;
}

const expectedOn = oncePer((sheet: EntrySheet) => new Set(sheet.lineByKey.keys()));

export function lookUp(query: string, sheet: EntrySheet, schoolId?: string): Found {
  const hints = { gender: sheet.event.gender, expected: expectedOn(sheet) };
  const matches = findAthletes(query, sheet.roster, hints).filter(
    (each) => !schoolId || each.schoolId === schoolId,
  );
  return { matches, certain: certainAthlete(query, matches, hints) };
}
