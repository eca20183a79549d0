import type { ApiClient } from '@tfr/contract/client';
import { sharesARow } from './changes';
import type { Save } from './model';

const SAVES_PER_REQUEST = 200;

const travelsAlone = (save: Save): boolean => !!save.newcomers || save.changes.some(({ insert }) => insert);

/** The first waiting saves that one request can carry, so that a backlog does not take a round trip a row. */
export function nextBatch(waiting: Save[]): Save[] {
  const batch: Save[] = [];
  for (const save of waiting.slice(0, SAVES_PER_REQUEST)) {
    const fits = (earlier: Save): boolean =>
      earlier.eventId === save.eventId &&
      !travelsAlone(earlier) &&
      !travelsAlone(save) &&
      !sharesARow(earlier, save);
    if (!batch.every(fits)) break;
    batch.push(save);
  }
  return batch;
}

/** Gives the meet's version with the saves in it. Ids are the phone's own, so a repeat changes nothing. */
export async function send(call: ApiClient, first: Save, others: Save[]): Promise<number> {
  if (first.newcomers) {
    return (await call('POST /meets/:id/setup', { id: first.meetId, body: first.newcomers })).version;
  }
  const changes = [first, ...others].flatMap((save) => save.changes);
  const deletions = changes.filter(({ after }) => !after);
  const { version } = await call('POST /events/:id/results', {
    id: first.eventId,
    body: {
      rows: changes.flatMap(({ after, baseVersion, insert }) =>
        after ? { ...after, baseVersion, insert } : [],
      ),
      deleteIds: deletions.map(({ id }) => id),
      baseVersion: deletions.length
        ? Math.min(...deletions.map(({ baseVersion }) => baseVersion))
        : undefined,
    },
  });
  return version;
}
