// Unsent work blocks Publish, so the timer must always be able to reach it.
import { findById } from '@tfr/rules';
import { isInTrouble } from '../../../../services/outbox/model';
import type { Desk } from './desk';
import { blankRow } from './entrySheet';
import { blankSlot, CHUTE_SLOT, windSlot } from './slots';

/** One that needs the timer comes before one that only waits for the network. */
export function firstUnsentLine({ sheet: { lines }, drafts }: Desk): string | undefined {
  const typedOn = new Set(drafts.map(({ line }) => line));
  const needsTimer = lines.find(({ key, unsent }) => (unsent && isInTrouble(unsent)) || typedOn.has(key));
  return (needsTimer ?? lines.find(({ unsent }) => unsent))?.key;
}

/** After a reopening: the saves that were refused because the event was official. */
export function sendWhatWasTooLate({ sheet, outbox }: Desk): void {
  for (const { id, stop } of sheet.saves) {
    if (stop?.kind === 'refused' && stop.official) void outbox.sendAgain(id);
  }
}

/** Another device can take away the line under typed text. The line comes back, unless its heat or event is gone. */
export function keepTextInReach(desk: Desk): void {
  const { outbox, snapshot, sheet } = desk;
  const headings = new Set([CHUTE_SLOT, ...sheet.lines.map(({ row }) => windSlot(row.heat))]);
  for (const { id, meetId, eventId, line, began } of Object.values(outbox.store.getState().drafts)) {
    if (!line || meetId !== snapshot.meet.id || (began?.baseVersion ?? 0) > snapshot.version) continue;
    if (!findById(snapshot.events, eventId)) outbox.dropDraft(id);
    if (eventId !== sheet.event.id || sheet.lineByKey.has(line) || headings.has(line)) continue;
    if (began) desk.keep(blankSlot(line), { fields: {}, blank: blankRow(began.row) });
    else outbox.dropDraft(id);
  }
}

/** Entries left without a mark need not be kept once the event is official. A DQ's former mark is. */
export function tidyAfterPublishing(desk: Desk): void {
  for (const { id, blank } of desk.drafts) if (blank) desk.outbox.dropDraft(id);
  desk.forgetSteps();
}
