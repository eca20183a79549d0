// Each thing has `…Fields`, shared by forms and the server, and `new…`, which adds the id and defaults.
import { EVENT_GENDERS, EVENT_KINDS, LEVELS, RECORD_SCOPES, ROUNDS, XC_TIE_BREAKS } from '@tfr/rules';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { day, id, instant, label, list, name, text, timeZone } from './fields';

const order = z.int().min(0).max(1_000_000);
const distanceMiles = z.number().min(0.1).max(200).nullable();
const division = label(LIMITS.nameLength);

const pointsTable = list(z.int().min(0).max(1_000), LIMITS.scoringPlaces, 'scoring places').refine(
  (points) => points.every((value, index) => value <= (points[index - 1] ?? value)),
  'A place cannot score more than the place before it',
);

export const meetFields = z.object({
  name,
  level: z.enum(LEVELS),
  venue: name,
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  timeZone,
  startDate: day,
  endDate: day,
  scoringPlaces: pointsTable,
  relayScoringPlaces: pointsTable.nullable(),
  scorersPerSchool: z.int().min(1).max(LIMITS.resultsPerEvent).nullable(),
  onlyARelayScores: z.boolean(),
  xcTieBreak: z.enum(XC_TIE_BREAKS),
});

export const newMeet = meetFields.extend({
  id: id.optional(),
  relayScoringPlaces: meetFields.shape.relayScoringPlaces.default(null),
  scorersPerSchool: meetFields.shape.scorersPerSchool.default(null),
  onlyARelayScores: z.boolean().default(true),
  xcTieBreak: z.enum(XC_TIE_BREAKS).default('sixth_runner'),
});

export const sessionFields = z.object({ day, name, order });

export const newSession = sessionFields.extend({ id: id.optional(), order: order.default(0) });

export const eventFields = z.object({
  sessionId: id,
  name,
  gender: z.enum(EVENT_GENDERS),
  kind: z.enum(EVENT_KINDS),
  scheduledAt: instant,
  scoring: z.boolean(),
  order,
  round: z.enum(ROUNDS),
  division,
  relay: z.boolean(),
  parentMultiId: id.nullable(),
  distanceMiles,
});

export const newEvent = eventFields.extend({
  id: id.optional(),
  scoring: z.boolean().default(true),
  order: order.default(0),
  round: z.enum(ROUNDS).default('final'),
  division: division.default(null),
  /** Left out, it is read from the event's name. */
  relay: z.boolean().optional(),
  parentMultiId: id.nullable().default(null),
  distanceMiles: distanceMiles.default(null),
});

export const schoolFields = z.object({
  name,
  abbrev: text(LIMITS.abbrevLength),
  colour: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i, 'Must be a colour like #1d4ed8')
    .toLowerCase(),
  unattached: z.boolean(),
});

/** A missing abbreviation or colour is made from the name. */
export const newSchool = schoolFields
  .partial({ abbrev: true, colour: true, unattached: true })
  .extend({ id: id.optional() });

export const athleteFields = z.object({
  schoolId: id,
  first: text(LIMITS.nameLength),
  last: name,
  gender: z.enum(EVENT_GENDERS),
  grade: label(12),
  bib: label(12),
});

export const newAthlete = athleteFields.extend({
  id: id.optional(),
  grade: athleteFields.shape.grade.default(null),
  bib: athleteFields.shape.bib.default(null),
});

export const newAthletes = list(newAthlete, LIMITS.athletesPerMeet, 'athletes in a meet');

export const recordFields = z.object({
  eventName: name,
  gender: z.enum(EVENT_GENDERS),
  scope: z.enum(RECORD_SCOPES),
  division,
  distanceMiles,
  markText: text(20).min(1, 'A record needs a mark'),
  holder: name,
  year: z.int().min(1800).max(2200),
});

export const newRecord = recordFields.extend({
  id: id.optional(),
  division: division.default(null),
  distanceMiles: distanceMiles.default(null),
});

export const setupBatch = z
  .object({
    sessions: list(newSession, LIMITS.sessionsPerMeet, 'sessions in a meet'),
    events: list(newEvent, LIMITS.eventsPerMeet, 'events in a meet'),
    schools: list(newSchool, LIMITS.schoolsPerMeet, 'schools in a meet'),
    athletes: newAthletes,
    records: list(newRecord, LIMITS.recordsPerMeet, 'record standards in a meet'),
  })
  .partial();
