import { LIMITS } from '@tfr/contract/limits';
import { sum } from '@tfr/rules';
import { countOf, invalid } from '../refusal';
import type { StoredMeet } from './edits';

const sizesOf = (lists: Record<string, unknown[]>): number[] =>
  Object.values(lists).map(({ length }) => length);

export const itemCount = (stored: StoredMeet): number =>
  sum([stored.events.length, stored.athletes.length, ...sizesOf(stored.entries), ...sizesOf(stored.rows)]);

/** The limits that a series of requests could pass, though each is within its own. */
export function checkLimits(stored: StoredMeet): void {
  const rowCounts = sizesOf(stored.rows);
  const counts: [path: string, count: number, limit: number, noun: string, holder: string][] = [
    ['sessions', stored.sessions.length, LIMITS.sessionsPerMeet, 'sessions', 'A meet'],
    ['events', stored.events.length, LIMITS.eventsPerMeet, 'events', 'A meet'],
    ['schools', stored.schools.length, LIMITS.schoolsPerMeet, 'schools', 'A meet'],
    ['athletes', stored.athletes.length, LIMITS.athletesPerMeet, 'athletes', 'A meet'],
    ['records', stored.records.length, LIMITS.recordsPerMeet, 'record standards', 'A meet'],
    ['entries', sum(sizesOf(stored.entries)), LIMITS.entriesPerMeet, 'entries', 'A meet'],
    ['rows', sum(rowCounts), LIMITS.resultsPerMeet, 'results', 'A meet'],
    ['rows', Math.max(0, ...rowCounts), LIMITS.resultsPerEvent, 'results', 'An event'],
  ];
  for (const [path, count, limit, noun, holder] of counts) {
    if (count > limit) throw invalid(path, `${holder} holds at most ${countOf(limit, noun, noun)}`);
  }
}
