// What a timer does to a line, and what follows from it for the others.
import {
  competitorKey,
  competitorName,
  markOf,
  measureOf,
  windCounts,
  type Competitor,
  type EnteredRow,
} from '@tfr/rules';
import { placesFollowing, putFirst, readKeyedWind, tie, untie } from '@tfr/rules/entry';
import { checkRow } from '@tfr/rules/scoring';
import { t } from 'i18next';
import { dotted } from '../../../../utils/wording';
import { hasResult, type Desk, type Edit } from './desk';
import { blankRow, type EntrySheet, type Line } from './entrySheet';
import { blankSlot, detailsSlot, formerSlot, markSlot, pointsSlot, windSlot } from './slots';

const asEdits = (rows: EnteredRow[]): Edit[] => rows.map((row) => ({ row }));

/** A jump has a reading of its own. */
export const windIsPerHeat = ({ event }: EntrySheet): boolean =>
  windCounts(event) && measureOf(event) === 'time';

export function windOfHeat(desk: Desk, heat: number | undefined): number | undefined {
  const measured = desk.sheet.rows.find((row) => row.heat === heat && row.wind !== undefined);
  return measured?.wind ?? readKeyedWind(desk.draft(windSlot(heat))?.fields.text ?? '');
}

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
  if (windIsPerHeat(sheet) && (!line.result || row.heat !== line.row.heat))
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
  const losesItsPlace = row.exhibition || markOf(row.markText, measureOf(sheet.event)).status !== 'ok';
  if (line.result?.status === 'ok' && losesItsPlace) {
    desk.keep(formerSlot(key), {
      fields: { markText: line.row.markText, place: `${line.result.place ?? ''}` },
    });
  }
  desk.apply(label, [{ row, began }, ...asEdits(moved)]);
  if (competitorKey(row) !== key) desk.drop(blankSlot(key));
  return undefined;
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

/** A status that the line has already comes off again, and the mark that it replaced comes back. */
export function toggleStatus(desk: Desk, key: string, label: string): void {
  const { event, lineByKey } = desk.sheet;
  const isOn = lineByKey.get(key)?.result?.status === markOf(label, measureOf(event)).status;
  setMark(desk, key, isOn ? (desk.draft(formerSlot(key))?.fields.markText ?? '') : label);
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

/** The reading goes on each row of the heat. Until it has one, the text waits on the device. */
export function setHeatWind(desk: Desk, heat: number | undefined): void {
  const slot = windSlot(heat);
  const text = desk.draft(slot)?.fields.text;
  const wind = readKeyedWind(text ?? '');
  if (text === undefined || (wind === undefined && text.trim())) return;
  const rows = desk.sheet.rows.filter((row) => row.heat === heat);
  desk.apply(t('entry.wind.label'), ...rows.map((row) => [{ row: { ...row, wind } }]));
  if (rows.length || wind === undefined) desk.drop(slot);
  else desk.keep(slot, { fields: { text } });
}
