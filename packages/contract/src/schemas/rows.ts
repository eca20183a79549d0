import { z } from 'zod';
import { LIMITS } from '../limits';
import { id, list, omissible, text, version } from './fields';

const position = z.int().min(1).max(LIMITS.resultsPerMeet);
const markText = text(20);
const wind = z.number().min(-30).max(30);

export const relayTeam = z.object({
  schoolId: id,
  letter: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]$/, 'Must be one letter')
    .default('A'),
  athleteIds: list(id, LIMITS.runnersPerRelay, 'runners in a relay').default([]),
});

export const attempt = z.object({
  mark: markText,
  wind: wind.optional(),
  tries: text(6).toUpperCase().optional(),
});

export const typedSplit = z.object({ mile: z.number().positive().max(200), elapsedText: markText });

export const newEntry = z.object({
  id: id.optional(),
  athleteId: omissible(id),
  relay: omissible(relayTeam),
  heat: omissible(position),
  lane: omissible(position),
});

/** A whole row: a field that is left out is cleared. */
export const typedRow = newEntry.extend({
  markText,
  place: omissible(position),
  tied: omissible(z.boolean()),
  wind: omissible(wind),
  heatPlace: omissible(position),
  exhibition: omissible(z.boolean()),
  nonScoring: omissible(z.boolean()),
  multiPoints: omissible(z.int().min(0).max(20_000)),
  splits: omissible(list(typedSplit, LIMITS.splitsPerResult, 'splits in a result')),
  attempts: omissible(list(attempt, LIMITS.attemptsPerResult, 'attempts in a result')),
  note: omissible(text(LIMITS.noteLength)),
});

export const rowToSave = typedRow.extend({
  baseVersion: version.optional().describe("For this row, in place of the request's"),
  insert: z.boolean().optional().describe('On a new row: typed places from its own onwards move down by one'),
});

export const saveRequest = z.object({
  rows: list(rowToSave, LIMITS.resultsPerEvent, 'results in an event'),
  deleteIds: list(id, LIMITS.resultsPerEvent, 'results in an event').optional(),
  baseVersion: version.optional().describe('The event.version that the rows were based on'),
});

export type SaveRequest = z.input<typeof saveRequest>;
export type RowToSave = z.input<typeof rowToSave>;
