import type { ApiClient } from '@tfr/contract/client';
import { NoAnswerError } from '../api/errors';
import { sharesARow } from './changes';
import type { Save } from './model';
import { hasInsert } from './order';

const SAVES_PER_REQUEST = 200;

const travelsAlone = (save: Save): boolean => !!save.newcomers || hasInsert(save);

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
  const { version } = await post(call, first, others);
  // A Wi-Fi's sign-in page can answer 200 to anything.
  if (!Number.isInteger(version)) throw new NoAnswerError();
  return version;
}

function post(call: ApiClient, first: Save, others: Save[]): Promise<{ version: number }> {
  if (first.newcomers) return call('POST /meets/:id/setup', { id: first.meetId, body: first.newcomers });
  const changes = [first, ...others].flatMap((save) => save.changes);
  const deletions = changes.filter(({ after }) => !after);
  return call('POST /events/:id/results', {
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
}
