import type { newEvent } from '@tfr/contract';
import { competitorName, findById, partsOf, readDiscipline } from '@tfr/rules';
import type { Instant, Meet, MeetEvent } from '@tfr/rules';
import { checkRow } from '@tfr/rules/scoring';
import type { z } from 'zod';
import type { StoredMeet } from '../edits';
import { checkEntry } from './entries';

type EventInput = z.output<typeof newEvent> & { id: string };
type Problem = { field: keyof MeetEvent; message: string };

const NOT_BEGUN = {
  status: 'scheduled',
  movedFrom: null,
  startedAt: null,
  publishedAt: null,
  correctedAt: null,
  version: 0,
} as const;

export const buildEvents = (inputs: EventInput[], { meet, events }: StoredMeet): MeetEvent[] =>
  inputs.map((input) => {
    const old = findById(events, input.id);
    const relay = input.relay ?? (input.kind === 'track' && readDiscipline(input.name).family === 'relay');
    const progress = old ? movedTo(old, input.scheduledAt, meet) : NOT_BEGUN;
    const { status, movedFrom, startedAt, publishedAt, correctedAt, version } = progress;
    return {
      ...input,
      meetId: meet.id,
      relay,
      status,
      movedFrom,
      startedAt,
      publishedAt,
      correctedAt,
      version,
    };
  });

/** Once a meet is public, a moved event remembers the time that spectators first saw. */
export function movedTo(event: MeetEvent, scheduledAt: Instant, meet: Meet): MeetEvent {
  const firstSeen = event.movedFrom ?? event.scheduledAt;
  return { ...event, scheduledAt, movedFrom: meet.published && firstSeen !== scheduledAt ? firstSeen : null };
}

export function checkEvent(event: MeetEvent, next: StoredMeet, before: StoredMeet): Problem[] {
  const old = findById(before.events, event.id);
  const problems: [keyof MeetEvent, string | undefined][] = [
    ['sessionId', findById(next.sessions, event.sessionId) ? undefined : 'That session is not in this meet'],
    ['parentMultiId', parentProblem(event, old, next)],
    ['kind', old?.kind === 'multi' ? orphanProblem(event, next) : undefined],
    ['relay', event.relay && event.kind.startsWith('multi') ? 'A multi-event cannot be a relay' : undefined],
    [
      old?.relay !== event.relay ? 'relay' : old.kind !== event.kind ? 'kind' : 'name',
      old && misfit(event, next),
    ],
  ];
  return problems.flatMap(([field, message]) => (message ? [{ field, message }] : []));
}

function parentProblem(event: MeetEvent, old: MeetEvent | undefined, next: StoredMeet): string | undefined {
  if (event.kind !== 'multi_part') {
    return event.parentMultiId ? 'Only a part of a multi-event has a parent' : undefined;
  }
  const multi = findById(next.events, event.parentMultiId);
  if (multi?.kind !== 'multi') return 'A part needs a multi-event of this meet as its parent';
  if (old?.parentMultiId === multi.id) return undefined;
  if (multi.status === 'official') return `${multi.name} is official; reopen it to add a part`;
  return next.rows[multi.id] ? `${multi.name} has typed totals; delete them to give it parts` : undefined;
}

const orphanProblem = (event: MeetEvent, { events }: StoredMeet): string | undefined =>
  event.kind !== 'multi' && partsOf(event, events).length
    ? 'It has parts, so it must stay a multi-event'
    : undefined;

/** Why what is already entered would no longer read under the edited event. */
function misfit(event: MeetEvent, stored: StoredMeet): string | undefined {
  for (const row of stored.rows[event.id] ?? []) {
    const [problem] = checkRow(event, row);
    if (problem)
      return `The result of ${competitorName(row, stored)} would no longer fit: ${problem.message}`;
  }
  for (const entry of stored.entries[event.id] ?? []) {
    const [problem] = checkEntry(event, entry);
    if (problem)
      return `The entry of ${competitorName(entry, stored)} would no longer fit: ${problem.message}`;
  }
  return undefined;
}
