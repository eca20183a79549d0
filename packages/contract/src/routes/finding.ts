import { LOOKBACK_DAYS, RADIUS_MILES } from '@tfr/rules/near-me';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { day, id, name, text } from '../schemas/fields';
import { athlete, meetEvent, meetSummary, school } from '../schemas/views';
import type { RouteTable } from './route';

const cursor = z.string().max(200).optional();
const nextCursor = z.string().nullable();

// Coercion alone would read a blank as 0, which is a place off Africa.
const between = (min: number, max: number): z.ZodType<number, number> =>
  z.preprocess<unknown, z.ZodNumber, number>(
    (given) => (String(given).trim() === '' ? undefined : Number(given)),
    z.number(`Must be a number from ${min} to ${max}`).min(min).max(max),
  );

const inMeet = { meetId: id, meet: meetSummary };

export const findingRoutes = {
  'GET /meets': {
    summary: 'Public meets with a day between from and to, by start date',
    access: 'public',
    query: z.object({ from: day.optional(), to: day.optional(), cursor }),
    answer: z.object({ meets: z.array(meetSummary), nextCursor }),
  },
  'GET /meets/near': {
    summary: 'Public meets within a radius that began within the lookback or are not over, by start date',
    access: 'public',
    query: z.object({
      lat: between(-90, 90),
      lng: between(-180, 180),
      radiusMi: between(RADIUS_MILES.min, RADIUS_MILES.max).default(RADIUS_MILES.usual),
      lookbackDays: between(LOOKBACK_DAYS.min, LOOKBACK_DAYS.max).default(LOOKBACK_DAYS.usual),
      cursor,
    }),
    answer: z.object({ meets: z.array(meetSummary.extend({ distanceMi: z.number() })), nextCursor }),
  },
  'GET /search': {
    summary: 'Events, athletes and schools by the starts of their words, in one public meet or in all',
    access: 'public',
    query: z.object({ q: text(LIMITS.searchLength), meetId: id.optional() }),
    answer: z.object({
      events: z.array(meetEvent.extend(inMeet)),
      athletes: z.array(athlete.extend({ ...inMeet, schoolName: z.string() })),
      schools: z.array(school.extend(inMeet)),
      more: z
        .object({ events: z.boolean(), athletes: z.boolean(), schools: z.boolean() })
        .describe('Whether more matched than are listed'),
    }),
  },
  'GET /following': {
    summary: "A school's current or next public meet, or else its last, matched by normalised name",
    access: 'public',
    query: z.object({ school: name }),
    answer: z.object({ found: z.object({ schoolId: id, meet: meetSummary }).nullable() }),
  },
} satisfies RouteTable;
