// A three-way merge: what the last file said, what is stored now, and what this file says.
import { competitorKey, definedFields, markOf, type Measure, type TypedRow } from '@tfr/rules';
import { dequal } from 'dequal';
import type { FileFormat } from '../model';
import type { HeldRow, Imported } from './planning';

const FIELDS = {
  markText: 'mark',
  place: 'place',
  tied: 'tie',
  athleteId: 'athlete',
  relay: 'team',
  wind: 'wind',
  heat: 'heat',
  lane: 'lane',
  heatPlace: 'place in heat',
  exhibition: 'exhibition',
  nonScoring: 'non-scoring',
  multiPoints: 'points',
  attempts: 'attempts',
  splits: 'splits',
  note: 'note',
} as const satisfies Record<keyof Imported, string>;

type Field = keyof typeof FIELDS;
const ALL_FIELDS = Object.keys(FIELDS) as Field[];

/** What a format cannot say stays as an earlier file of another kind gave it. */
const UNSAID_BY_LYNX: Field[] = ['exhibition', 'nonScoring'];
const UNSAID_BY_REPORTS: Field[] = ['heat', 'lane', 'wind', 'splits', 'attempts'];

export const baselineOf = (row: HeldRow): Imported | undefined => row.imported as Imported | undefined;

/** Where it is remembered that the timer deleted this competitor's imported row. */
export const deletionKey = (eventId: string, row: Imported): string => `row|${eventId}|${competitorKey(row)}`;

/** What to remember of rows deleted by hand, so that importing their file again does not bring them back. */
export const deletionNotes = (eventId: string, rows: HeldRow[]): [key: string, value: string][] =>
  rows.flatMap((row) => {
    const baseline = baselineOf(row);
    return baseline ? [[deletionKey(eventId, baseline), row.id]] : [];
  });

const valueOf = (row: Partial<Imported> | undefined, field: Field): unknown =>
  row?.[field] === '' ? undefined : (row?.[field] ?? undefined);

export const differingFields = (
  a: Partial<Imported> | undefined,
  b: Partial<Imported> | undefined,
): Field[] => ALL_FIELDS.filter((field) => !dequal(valueOf(a, field), valueOf(b, field)));

const pick = (row: Partial<Imported>, fields: Field[]): Partial<Imported> =>
  Object.fromEntries(fields.map((field) => [field, row[field]]));

export function withUnsaid(
  incoming: Imported,
  held: HeldRow,
  format: FileFormat,
  measure: Measure,
): Imported {
  const baseline = baselineOf(held);
  if (!baseline) return incoming;
  const isLynx = format === 'lif' || format === 'lff';
  const [before, now] = [markOf(baseline.markText, measure), markOf(incoming.markText, measure)];
  const isSameMark = before.text === now.text;
  const unsaid = isLynx ? UNSAID_BY_LYNX : isSameMark ? UNSAID_BY_REPORTS : (['heat', 'lane'] as Field[]);
  return definedFields({
    ...pick(baseline, unsaid),
    ...incoming,
    // Only Lynx has the thousandths, and only a report has a relay's runners.
    markText: !isLynx && isSameMark && now.exact === now.official ? baseline.markText : incoming.markText,
    relay: incoming.relay?.athleteIds.length === 0 ? (baseline.relay ?? incoming.relay) : incoming.relay,
  });
}

/** The file's row with the timer's own changes on top, and the fields where the two disagree. */
export function keepHandEdits(
  incoming: Imported,
  held: HeldRow,
  measure: Measure,
): { row: Imported; kept: Field[] } {
  const baseline = baselineOf(held);
  // A mark typed from the scoreboard agrees with the same mark to the thousandth.
  const agreesOnMark =
    !baseline && markOf(held.markText, measure).text === markOf(incoming.markText, measure).text;
  const byHand = differingFields(held, baseline).filter(
    (field) =>
      !(field === 'markText' && agreesOnMark) &&
      !(field === 'relay' && !baseline && !held.relay?.athleteIds.length),
  );
  const row = definedFields({ ...incoming, ...pick(held, byHand) });
  const isTheFilesToo = (field: Field): boolean => valueOf(incoming, field) !== undefined;
  return { row, kept: differingFields(row, incoming).filter(isTheFilesToo) };
}

/** "mark 10.41, place 2", or for a list just its name. */
export function describeFields(row: Omit<TypedRow, 'id'>, fields: Field[]): string {
  const describe = (field: Field): string => {
    const value = valueOf(row, field);
    if (value === undefined) return `no ${FIELDS[field]}`;
    return typeof value === 'object' || value === true || field === 'athleteId'
      ? FIELDS[field]
      : `${FIELDS[field]} ${value}`;
  };
  return fields.map(describe).join(', ');
}
