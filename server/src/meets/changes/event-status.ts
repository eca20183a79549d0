import { findById, partsOf, type Instant, type MeetEvent } from '@tfr/rules';
import { checkPublish, deriveEvent, moveStatus, type StatusMove } from '@tfr/rules/scoring';
import { conflict, invalid, listOf, refuseFaults } from '../../refusal';
import { changedSince, existing, type Change } from '../change';
import { put, type Edit, type StoredMeet } from '../edits';
import { lineName } from './competitors';

export const publishMeet: Change = ({ meet }) => [put('meet', { ...meet, published: true })];

export const publishEvent =
  (eventId: string, baseVersion?: number): Change =>
  (stored, context) => {
    const event = existing(stored, 'events', eventId);
    if (changedSince(context.itemVersions.rows[eventId], baseVersion)) {
      throw conflict('stale', `The results of ${event.name} have changed; look them over and publish again`);
    }
    if (event.status === 'official') return [];

    const openParts = partsOf(event, stored.events).filter((part) => part.status !== 'official');
    if (openParts.length) {
      throw invalid(
        'parts',
        `${event.name} needs every part official; publish ${listOf(openParts.map(({ name }) => name))} first`,
      );
    }
    refuseUnsettledRows(stored, event);
    return [moved(event, 'publish', context.now), ...publishMeet(stored, context)];
  };

export const markUnofficial =
  (eventId: string): Change =>
  (stored, { now }) => [moved(existing(stored, 'events', eventId), 'unofficial', now)];

/** A multi cannot stay official while one of its parts is open. */
export const reopenEvent =
  (eventId: string): Change =>
  (stored, { now }) => {
    const event = existing(stored, 'events', eventId);
    const multi = findById(stored.events, event.parentMultiId);
    return [event, ...(multi?.status === 'official' ? [multi] : [])].map((each) =>
      moved(each, 'reopen', now),
    );
  };

function moved(event: MeetEvent, move: StatusMove, now: Instant): Edit {
  const next = moveStatus(event, move, now);
  if (next) return put('events', next);
  if (event.status === 'official') throw conflict('official', `${event.name} is official; reopen it instead`);
  const reason = move === 'reopen' ? 'is not official, so it cannot be reopened' : 'has no marks yet';
  throw conflict(undefined, `${event.name} ${reason}`);
}

function refuseUnsettledRows(stored: StoredMeet, event: MeetEvent): void {
  const results = deriveEvent(
    { ...event, status: 'official' },
    stored.rows[event.id] ?? [],
    stored.meet,
    stored,
  );
  const indexOf = new Map(results.rows.map(({ id }, index) => [id, index]));
  refuseFaults(
    checkPublish(event, results).map(({ rowId, field, message }) => {
      const index = indexOf.get(rowId) ?? 0;
      const subject = lineName('Row', index, results.rows[index] ?? {}, stored);
      return { path: `rows.${index}.${field}`, subject, message };
    }),
  );
}
