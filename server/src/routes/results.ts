import type { AnswerOf } from '@tfr/contract';
import type { Handle } from '../http/handle';
import { existing, type Change } from '../meets/change';
import { markUnofficial, publishEvent, reopenEvent } from '../meets/changes/event-status';
import { editRow, restoreRows, saveRows } from '../meets/changes/save-rows';
import type { MeetState } from '../meets/meet-state';
import { invalid } from '../refusal';
import type { Services } from '../services';
import { readHistory, readRowsAt } from '../store/event-history';
import { locateItem } from '../store/read-meet';

type Written = Promise<AnswerOf<'POST /events/:id/results'>>;

export function resultRoutes(handle: Handle, { db, meets }: Services): void {
  async function write({ id, meet }: { id: string; meet: MeetState }, change: Change, eventId = id): Written {
    const { version, entered } = await meets.change(meet, [change]);
    return { id, version, event: existing(entered, 'events', eventId) };
  }

  const eventOfRow = async (id: string): Promise<string> => (await locateItem(db, 'rows', id))?.eventId ?? '';

  handle('POST /events/:id/results', (call) => write(call, saveRows(call.id, call.body)));
  handle('POST /events/:id/publish', (call) => write(call, publishEvent(call.id, call.body?.baseVersion)));
  handle('POST /events/:id/unofficial', (call) => write(call, markUnofficial(call.id)));
  handle('POST /events/:id/reopen', (call) => write(call, reopenEvent(call.id)));

  handle('PUT /results/:id', async (call) => {
    const eventId = await eventOfRow(call.id);
    return write(call, editRow(eventId, call.id, call.body), eventId);
  });

  handle('DELETE /results/:id', async (call) => {
    const eventId = await eventOfRow(call.id);
    return write(call, saveRows(eventId, { rows: [], deleteIds: [call.id] }), eventId);
  });

  handle('GET /events/:id/history', ({ id, meet, query }) =>
    readHistory(db, existing(meet.entered, 'events', id).id, query.before),
  );

  handle('POST /events/:id/restore', async (call) => {
    const past = await readRowsAt(db, call.id, call.body.version);
    if (!past) throw invalid('version', "That version is no step of this event's history");
    return write(call, restoreRows(call.id, past));
  });
}
