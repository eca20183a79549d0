import { GENDERS, MVP_SORTS } from '@tfr/rules';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { id, text, version } from '../schemas/fields';
import * as views from '../schemas/views';
import { done, type RouteTable } from './route';

const reportFilter = z.object({
  gender: z.enum([...GENDERS, 'combined']).optional(),
  division: text(LIMITS.nameLength).optional().describe('Empty for the events that name none'),
});

const ofDivision = { division: z.string().optional() };

export const readRoutes = {
  'GET /health': { summary: 'Whether the server can reach its store', access: 'public', answer: done },
  'GET /meets/:id': {
    summary: 'A meet with its sessions, events, schools and team scores',
    access: 'public',
    answer: views.meetHeader.extend(
      views.meetSnapshot.pick({ version: true, sessions: true, events: true, schools: true, standings: true })
        .shape,
    ),
  },
  'GET /meets/:id/snapshot': {
    summary: 'The whole meet, which the feed then keeps current',
    access: 'public',
    answer: views.meetSnapshot,
  },
  'GET /meets/:id/stream': {
    summary: 'The feed, as server-sent events. Send the version held as Last-Event-ID to catch up',
    access: 'public',
  },
  'GET /events/:id/results': {
    summary: "An event's results, its start list, and the athletes that they name",
    access: 'public',
    answer: views.eventResults.extend({
      version,
      event: views.meetEvent,
      entries: z.array(views.entry),
      athletes: z.array(views.athlete),
    }),
  },
  'GET /events/:id': {
    summary: 'An event, to find its meet from a link',
    access: 'public',
    answer: views.meetEvent,
  },
  'GET /meets/:id/reports/medals': {
    summary: 'Medal Count, one table for each division',
    access: 'public',
    query: reportFilter,
    answer: z.object({
      rows: z.array(
        z.object({
          schoolId: id,
          rank: z.int(),
          gold: z.int(),
          silver: z.int(),
          bronze: z.int(),
          ...ofDivision,
        }),
      ),
    }),
  },
  'GET /meets/:id/reports/podium': {
    summary: 'The top finishers of every official final',
    access: 'public',
    query: reportFilter.extend({ top: z.coerce.number<number>().int().min(1).max(100).default(3) }),
    answer: z.object({ events: z.array(z.object({ eventId: id, rows: z.array(views.resultRow) })) }),
  },
  'GET /meets/:id/reports/mvp': {
    summary: 'The highest-scoring athletes, one list for each division',
    access: 'public',
    query: reportFilter.extend({
      sort: z.enum(MVP_SORTS).optional(),
      schoolId: id.optional(),
      relayLegs: z.enum(['true', 'false']).optional(),
    }),
    answer: z.object({
      rows: z.array(
        z.object({
          athleteId: id,
          schoolId: id,
          rank: z.int(),
          trackPoints: z.number(),
          fieldPoints: z.number(),
          total: z.number(),
          ...ofDivision,
        }),
      ),
    }),
  },
  'GET /meets/:id/reports/records': {
    summary: 'Records broken, each beside the previous mark',
    access: 'public',
    answer: z.object({ rows: z.array(views.recordBreak) }),
  },
  'GET /meets/:id/reports/sessions': {
    summary: 'Everything scheduled in each session, in order',
    access: 'public',
    answer: z.object({ sessions: z.array(views.session.extend({ events: z.array(views.meetEvent) })) }),
  },
} satisfies RouteTable;
