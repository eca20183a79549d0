import { randomUUID } from 'node:crypto';
import type { Timer } from '../auth/accounts';
import type { Handle } from '../http/handle';
import { publishMeet } from '../meets/changes/event-status';
import { copyOf, editMeet } from '../meets/changes/meet-fields';
import type { MeetState } from '../meets/meet-state';
import { invalid } from '../refusal';
import type { Services } from '../services';
import { toSummary } from '../store/meet-summary';

const written = ({ id, version }: MeetState): { id: string; version: number } => ({ id, version });

export function meetRoutes(handle: Handle, { db, meets, now }: Services): void {
  /** The meet that an earlier try of the same request made. */
  async function ownMeet(id: string, timer: Timer): Promise<MeetState> {
    const meet = await meets.catchUp(id);
    if (meet?.ownerId !== timer.id) throw invalid('id', `The id ${id} belongs to another meet`);
    return meet;
  }

  handle('GET /timer/meets', async ({ timer }) => {
    const rows = await db
      .selectFrom('meets')
      .selectAll()
      .where('owner_id', '=', timer.id)
      .orderBy('start_date', 'desc')
      .orderBy('version', 'desc')
      .execute();
    return { meets: rows.map((row) => toSummary(row, now())) };
  });

  handle('POST /meets', async ({ timer, body: { id = randomUUID(), ...fields }, query }) => {
    const changes = [editMeet(fields)];
    const created = await meets.create({ id, ...fields }, timer.id, changes);
    const confirmed = query.confirm === 'true';
    return written(created ?? (await meets.change(await ownMeet(id, timer), changes, { confirmed })));
  });

  handle('PUT /meets/:id', async ({ meet, body, query }) =>
    written(await meets.change(meet, [editMeet(body)], { confirmed: query.confirm === 'true' })),
  );

  handle('POST /meets/:id/publish', async ({ meet }) => written(await meets.change(meet, [publishMeet])));

  handle('POST /meets/:id/copy', async ({ timer, meet: source, body: { id = randomUUID(), ...fields } }) => {
    if (id === source.id) throw invalid('id', 'A copy needs an id of its own');
    const { meet, changes } = copyOf(source.view, { id, ...fields }, randomUUID);
    return written((await meets.create(meet, timer.id, changes)) ?? (await ownMeet(id, timer)));
  });

  handle('DELETE /meets/:id', async ({ id }) => {
    await meets.deleteDraft(id);
    return { ok: true as const };
  });
}
