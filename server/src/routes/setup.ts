import { randomUUID } from 'node:crypto';
import type { Handle } from '../http/handle';
import type { Change } from '../meets/change';
import { replaceEntries } from '../meets/changes/entries';
import { removeItem } from '../meets/changes/remove';
import { delayFrom, reorderSession } from '../meets/changes/schedule';
import { editItem, putItem, putSetup, type SetupInput } from '../meets/changes/setup-items';
import type { MeetList } from '../meets/edits';
import type { MeetState } from '../meets/meet-state';
import type { Services } from '../services';

interface SetupCall {
  id: string;
  meet: MeetState;
  query: { confirm?: 'true' | 'false' };
}

type Written = Promise<{ id: string; version: number }>;

export function setupRoutes(handle: Handle, { meets }: Services): void {
  async function write({ id, meet, query }: SetupCall, ...changes: Change[]): Written {
    const { version } = await meets.change(meet, changes, { confirmed: query.confirm === 'true' });
    return { id, version };
  }

  function add<Kind extends MeetList>(kind: Kind, call: SetupCall & { body: SetupInput<Kind> }): Written {
    const id = call.body.id ?? randomUUID();
    return write({ ...call, id }, putItem(kind, { ...call.body, id }));
  }

  handle('POST /meets/:id/setup', (call) => write(call, ...putSetup(call.body)));
  handle('POST /meets/:id/athletes', (call) => write(call, ...putSetup(call.body)));
  for (const kind of ['sessions', 'events', 'schools', 'records'] as const) {
    handle(`POST /meets/:id/${kind}`, (call) => add(kind, call));
  }
  for (const kind of ['sessions', 'events', 'schools', 'athletes', 'records'] as const) {
    handle(`PUT /${kind}/:id`, (call) => write(call, editItem(kind, call.id, call.body)));
    handle(`DELETE /${kind}/:id`, (call) => write(call, removeItem(kind, call.id)));
  }

  handle('POST /sessions/:id/reorder', (call) => write(call, reorderSession(call.id, call.body.eventIds)));
  handle('POST /events/:id/delay', (call) => write(call, delayFrom(call.id, call.body.scheduledAt)));
  handle('PUT /events/:id/entries', (call) => write(call, replaceEntries(call.id, call.body)));
}
