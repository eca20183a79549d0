// What a timer does to a line, and what follows from it for the others.
import {
  competitorKey,
  competitorName,
  markOf,
  measureOf,
  type Competitor,
  type EnteredRow,
} from '@tfr/rules';
import { placesFollowing, putFirst, readKeyedMark, tie, untie } from '@tfr/rules/entry';
import { checkRow } from '@tfr/rules/scoring';
import { t } from 'i18next';
import { dotted } from '../../../../utils/wording';
import { hasResult, type Desk, type Edit } from './desk';
import { blankRow, type Line } from './entrySheet';
import { blankSlot, detailsSlot, formerSlot, markSlot, pointsSlot, windSlot } from './slots';
import { windIsPerHeat, windOfHeat } from './wind';

const asEdits = (rows: EnteredRow[]): Edit[] => rows.map((row) => ({ row }));

/** Changes a line's fields. Gives the reason instead where the row could not be saved so. */
export function changeLine(
  desk: Desk,
  key: string,
  fields: Partial<EnteredRow>,
  what: string,
  began?: Edit['began'],
): string | undefined {
  const { sheet } = desk;
  const line = sheet.lineByKey.get(key);
  if (!line) return undefined;
  const row = { ...line.row, ...fields };
  if (windIsPerHeat(sheet.event) && (!line.result || row.heat !== line.row.heat))
    row.wind = windOfHeat(desk, row.heat);
  const [problem] = hasResult(row) ? checkRow(sheet.event, row) : [];
  if (problem) return problem.message;

  const moved = line.result
    ? placesFollowing(sheet.event, sheet.rows, line.row, row, formerPlace(desk, line))
    : [];
  const label = dotted(
    competitorName(row, sheet.roster),
    what,
    moved.length > 0 && t('entry.steps.moved', { count: moved.length }),
  );
  rememberFormerMark(desk, line, row);
  desk.apply(label, [{ row, began }, ...asEdits(moved)]);
  if (competitorKey(row) !== key) desk.drop(blankSlot(key));
  // A reading that waited for the heat's first row is on that row now.
  if (hasResult(row) && !desk.draft(windSlot(row.heat))?.line) desk.drop(windSlot(row.heat));
  return undefined;
}

function rememberFormerMark(desk: Desk, { key, row: before, result }: Line, after: EnteredRow): void {
  const isOut = ({ markText }: EnteredRow): boolean =>
    !['ok', 'pending'].includes(markOf(markText, measureOf(desk.sheet.event)).status);
  if (isOut(before) && isOut(after)) return;
  if (isOut(after) || (after.exhibition && !before.exhibition)) {
    desk.keep(formerSlot(key), { fields: { markText: before.markText, place: `${result?.place ?? ''}` } });
  } else if (!after.exhibition) desk.drop(formerSlot(key));
}

const formerPlace = (desk: Desk, { key, row }: Line): number | undefined =>
  row.place ?? (Number(desk.draft(formerSlot(key))?.fields.place) || undefined);

export function setMark(desk: Desk, key: string, markText: string): string | undefined {
  const slot = markSlot(key);
  const what = markOf(markText, measureOf(desk.sheet.event)).text || t('entry.steps.cleared');
  const problem = changeLine(desk, key, { markText }, what, desk.draft(slot)?.began);
  if (!problem) desk.drop(slot);
  return problem;
}

/** Saves a line's typed mark if it raises no question, as leaving its field does. */
export function saveTypedMark(desk: Desk, key: string): void {
  const text = desk.draft(markSlot(key))?.fields.text;
  const reading = text === undefined ? undefined : readKeyedMark(text, desk.sheet.event, desk.unit);
  if (reading?.kind === 'read') setMark(desk, key, reading.markText);
}

/**
 * A status that the line has already comes off again, and the mark that it replaced comes back. False where
 * this device never saw that mark.
 */
export function toggleStatus(desk: Desk, key: string, label: string): boolean {
  const { event, lineByKey } = desk.sheet;
  const isOn = lineByKey.get(key)?.result?.status === markOf(label, measureOf(event)).status;
  const markText = isOn ? desk.draft(formerSlot(key))?.fields.markText : label;
  if (markText !== undefined) setMark(desk, key, markText);
  return markText !== undefined;
}

export function setTied(desk: Desk, key: string, tied: boolean): void {
  const { event, rows, roster, lineByKey } = desk.sheet;
  const row = lineByKey.get(key)?.row;
  if (!row) return;
  const what = t(tied ? 'entry.steps.tied' : 'entry.steps.untied');
  desk.apply(dotted(competitorName(row, roster), what), asEdits((tied ? tie : untie)(event, rows, row)));
}

/** Puts one of several lines with equal marks ahead of the others. */
export function putAhead(desk: Desk, key: string): void {
  const { lines, roster, lineByKey } = desk.sheet;
  const { row, result } = lineByKey.get(key) ?? {};
  if (!row || !result?.place) return;
  const level = lines.filter((line) => line.result?.place === result.place).map((line) => line.row);
  desk.apply(
    dotted(competitorName(row, roster), t('entry.steps.ahead')),
    asEdits(putFirst(level, row, result.place)),
  );
}

export function removeLine(desk: Desk, key: string): void {
  changeLine(desk, key, { markText: '', splits: [], attempts: [] }, t('entry.steps.removed'));
  for (const slot of [blankSlot(key), formerSlot(key), markSlot(key), pointsSlot(key), detailsSlot(key)])
    desk.drop(slot);
}

/** Gives the competitor's line, new or not. */
export function addLine(desk: Desk, competitor: Competitor, heat: number | undefined): string {
  const key = competitorKey(competitor);
  const blank = blankRow({ ...competitor, heat });
  if (!desk.sheet.lineByKey.has(key)) desk.keep(blankSlot(key), { fields: {}, blank });
  return key;
}
