// The answers, for OpenAPI and tests. `satisfies` holds each to the type that the rules derive.
import * as rules from '@tfr/rules';
import { z } from 'zod';
import { day, id, instant, version } from './fields';
import { attempt, relayTeam, typedSplit } from './rows';
import { athleteFields, eventFields, meetFields, recordFields, schoolFields, sessionFields } from './setup';

const figure = z.number().nullable();
const optionalNumber = z.number().optional();
const flag = z.boolean().optional();
const maybeText = z.string().nullable();

export const meetHeader = meetFields.extend({
  id,
  published: z.boolean(),
  updatedAt: instant,
  status: z.enum(rules.MEET_STATUSES),
}) satisfies z.ZodType<rules.MeetHeader>;

export const meetSummary = z.object({
  id,
  name: z.string(),
  level: z.enum(rules.LEVELS),
  venue: z.string(),
  timeZone: z.string(),
  startDate: day,
  endDate: day,
  status: z.enum(rules.MEET_STATUSES),
});

export const session = sessionFields.extend({ id }) satisfies z.ZodType<rules.Session>;

export const meetEvent = eventFields.extend({
  id,
  meetId: id,
  division: maybeText,
  movedFrom: instant.nullable(),
  status: z.enum(rules.EVENT_STATUSES),
  startedAt: instant.nullable(),
  publishedAt: instant.nullable(),
  correctedAt: instant.nullable(),
  version,
}) satisfies z.ZodType<rules.MeetEvent>;

export const school = schoolFields.extend({ id }) satisfies z.ZodType<rules.School>;

export const athlete = athleteFields.extend({
  id,
  grade: maybeText,
  bib: maybeText,
}) satisfies z.ZodType<rules.Athlete>;

export const entry = z.object({
  id,
  athleteId: id.nullish(),
  relay: relayTeam.optional(),
  heat: optionalNumber,
  lane: optionalNumber,
}) satisfies z.ZodType<rules.Entry>;

export const resultRow = entry.extend({
  id: z.string(),
  seq: z.int(),
  athleteId: id.nullable(),
  schoolId: id,
  place: figure,
  markText: z.string(),
  markValue: figure.describe("Seconds, metres, or a multi's total"),
  status: z.enum(rules.RESULT_STATUSES),
  points: z.number(),
  multiPoints: figure,
  teamPlace: figure,
  wind: optionalNumber,
  heatPlace: optionalNumber,
  exhibition: flag,
  nonScoring: flag,
  attempts: z.array(attempt).optional(),
  note: z.string().optional(),
  tied: flag,
  undecided: flag,
  windAided: flag,
  handTimed: flag,
  award: z.object({ places: z.array(z.int()), pool: z.number() }).optional(),
  ineligible: z.enum(rules.INELIGIBLE_REASONS).optional(),
  splits: z.array(typedSplit.extend({ elapsedSec: z.number(), placeAtSplit: figure })).optional(),
  typedMark: z.string().optional(),
  placeTyped: flag,
  tieTyped: flag,
  idlePlace: optionalNumber,
  handPoints: optionalNumber,
}) satisfies z.ZodType<rules.ResultRow>;

const xcTeam = z.object({
  schoolId: id,
  finishers: z.int(),
  place: figure,
  score: figure,
  teamTimeSec: figure,
  averageSec: figure,
  averageMileSec: figure,
  gapSec: figure,
  tieBreak: z.enum(rules.XC_TIE_OUTCOMES).optional(),
}) satisfies z.ZodType<rules.XcTeam>;

export const eventResults = z.object({ rows: z.array(resultRow), teams: z.array(xcTeam).optional() });

const table = z.array(
  z.object({ schoolId: id, place: figure, points: z.number(), division: z.string().optional() }),
);
const standings = z.object({ men: table, women: table }) satisfies z.ZodType<rules.Standings>;

const standingRecord = recordFields.extend({
  id,
  division: maybeText,
  holder: z.string(),
  entered: recordFields.pick({ markText: true, holder: true, year: true }).optional(),
}) satisfies z.ZodType<rules.StandingRecord>;

export const recordBreak = z.object({
  recordId: id,
  resultId: z.string(),
  eventId: id,
  scope: z.enum(rules.RECORD_SCOPES),
  markText: z.string(),
  holder: z.string(),
  previousMarkText: z.string(),
  previousHolder: z.string(),
  previousYear: z.int(),
}) satisfies z.ZodType<rules.RecordBreak>;

export const meetSnapshot = z.object({
  version,
  meet: meetHeader,
  sessions: z.array(session),
  events: z.array(meetEvent),
  schools: z.array(school),
  athletes: z.array(athlete),
  entries: z.record(z.string(), z.array(entry)),
  results: z.record(z.string(), eventResults),
  standings,
  records: z.array(standingRecord),
  recordBreaks: z.array(recordBreak),
}) satisfies z.ZodType<rules.MeetView>;

export const written = z.object({ id, version: version.describe("The meet's version after the change") });

export const errorAnswer = z.object({
  message: z.string(),
  errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
  code: z
    .enum(['clash', 'official', 'needs_confirmation', 'not_a_draft', 'stale'])
    .optional()
    .describe('Which kind of 409'),
  rows: z.array(resultRow).optional().describe('For a clash: the stored rows that the request runs into'),
  deletedIds: z.array(id).optional().describe('For a clash: rows of the request that were deleted meanwhile'),
  version: version.optional().describe('For a clash: the event.version to base the next try on'),
});

export type MeetSummary = z.infer<typeof meetSummary>;
export type ErrorAnswer = z.infer<typeof errorAnswer>;
