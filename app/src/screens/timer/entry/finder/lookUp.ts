import { oncePer, type Athlete } from '@tfr/rules';
import { certainAthlete, findAthletes } from '@tfr/rules/entry';
import type { EntrySheet } from '../desk/entrySheet';

interface Found {
  matches: Athlete[];
  /** The one that Enter picks. */
  certain: Athlete | undefined;
}

const expectedOn = oncePer((sheet: EntrySheet) => new Set(sheet.lineByKey.keys()));
// Each key of a runner's time asks for their bib again.
const answersOn = oncePer<EntrySheet, Map<string, Found>>(() => new Map());

export function lookUp(query: string, sheet: EntrySheet, schoolId = ''): Found {
  const [answers, question] = [answersOn(sheet), `${schoolId}/${query}`];
  const found = answers.get(question) ?? search(query, sheet, schoolId);
  answers.set(question, found);
  return found;
}

function search(query: string, sheet: EntrySheet, schoolId: string): Found {
  const hints = { gender: sheet.event.gender, expected: expectedOn(sheet) };
  const matches = findAthletes(query, sheet.roster, hints).filter(
    (each) => !schoolId || each.schoolId === schoolId,
  );
  return { matches, certain: certainAthlete(query, matches, hints) };
}
