import type { AnswerOf } from '@tfr/contract';
import { findById, NO_RESULTS } from '@tfr/rules';
import type { Handle } from '../http/handle';
import { existing } from '../meets/change';
import type { MeetState } from '../meets/meet-state';
import type { Services } from '../services';

export function readRoutes(handle: Handle, { db, reads }: Services): void {
  handle('GET /health', async () => {
    await db.selectFrom('meets').select('id').limit(1).execute();
    return { ok: true as const };
  });

  handle('GET /meets/:id', (call) =>
    reads.send(call, () => {
      const { meet, version, sessions, events, schools, standings } = call.meet.view;
      return { ...meet, version, sessions, events, schools, standings };
    }),
  );
  handle('GET /meets/:id/snapshot', (call) => reads.send(call, () => call.meet.view));
  handle('GET /events/:id', (call) => reads.send(call, () => existing(call.meet.entered, 'events', call.id)));
  handle('GET /events/:id/results', (call) => reads.send(call, () => eventResults(call.meet, call.id)));
}

function eventResults({ entered, view }: MeetState, eventId: string): AnswerOf<'GET /events/:id/results'> {
  const event = existing(entered, 'events', eventId);
  const results = view.results[eventId] ?? NO_RESULTS;
  const entries = view.entries[eventId] ?? [];
  const named = [...results.rows, ...entries].flatMap(
    ({ athleteId, relay }) => relay?.athleteIds ?? [athleteId],
  );
  const athletes = [...new Set(named)].flatMap((id) => findById(view.athletes, id) ?? []);
  return { version: view.version, event, ...results, entries, athletes };
}
