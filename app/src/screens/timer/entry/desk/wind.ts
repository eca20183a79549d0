import { formatWind, measureOf, windCounts, type MeetEvent, type TypedRow } from '@tfr/rules';
import { readKeyedWind } from '@tfr/rules/entry';
import { t } from 'i18next';
import type { Desk } from './desk';
import { windSlot } from './slots';

/** A jump has a reading of its own. */
export const windIsPerHeat = (event: MeetEvent): boolean => windCounts(event) && measureOf(event) === 'time';

export const storedWind = (rows: TypedRow[], heat: number | undefined): number | undefined =>
  rows.find((row) => row.heat === heat && row.wind !== undefined)?.wind;

export const windOfHeat = (desk: Desk, heat: number | undefined): number | undefined =>
  storedWind(desk.sheet.rows, heat) ?? readKeyedWind(desk.draft(windSlot(heat))?.fields.text ?? '');

/** The reading goes on each row of the heat. Until it has one, the text waits on the device. */
export function setHeatWind(desk: Desk, heat: number | undefined): void {
  const slot = windSlot(heat);
  const text = desk.draft(slot)?.fields.text;
  const wind = readKeyedWind(text ?? '');
  if (text === undefined || (wind === undefined && text.trim())) return;
  const rows = desk.sheet.rows.filter((row) => row.heat === heat);
  desk.apply(t('entry.wind.label'), ...rows.map((row) => [{ row: { ...row, wind } }]));
  if (rows.length || wind === undefined) desk.drop(slot);
  else desk.keep(slot, { fields: { text: formatWind(wind) } });
}
