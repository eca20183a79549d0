import type { Competitor } from '@tfr/rules';
import type { Cursor } from '../desk/cursor';
import type { Desk } from '../desk/desk';
import { addLine } from '../desk/edits';

/** A new line joins the heat that the timer is working on. */
export function goToCompetitor(desk: Desk, cursor: Cursor, competitor: Competitor): void {
  const { lineByKey, lines } = desk.sheet;
  const current = lineByKey.get(cursor.lastLine ?? '') ?? lines.at(-1);
  const key = addLine(desk, competitor, current?.row.heat);
  cursor.moveToFound(key);
}
