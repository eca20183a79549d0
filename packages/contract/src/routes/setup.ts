import { z } from 'zod';
import { LIMITS } from '../limits';
import { day, id, instant, list, name, version } from '../schemas/fields';
import { newEntry } from '../schemas/rows';
import * as setup from '../schemas/setup';
import { meetSummary, written } from '../schemas/views';
import { confirmation, done, type RouteTable } from './route';

const write = { access: 'timer', query: confirmation, answer: written } as const;

const add = <Body extends z.ZodType>(what: string, body: Body) => ({
  ...write,
  summary: `Add ${what}. A known id is an update`,
  body,
});

const edit = <Shape extends z.ZodRawShape>(what: string, fields: z.ZodObject<Shape>) => ({
  ...write,
  summary: `Edit ${what}. Fields left out keep their values`,
  body: fields.partial(),
});

const remove = (what: string) => ({ ...write, summary: `Delete ${what}` });

export const setupRoutes = {
  'GET /timer/meets': {
    summary: "The signed-in timer's own meets, drafts included, newest first",
    access: 'timer',
    answer: z.object({ meets: z.array(meetSummary) }),
  },
  'POST /meets': add('a meet, as a draft', setup.newMeet),
  'PUT /meets/:id': edit('a meet', setup.meetFields),
  'DELETE /meets/:id': { summary: 'Delete a draft with everything in it', access: 'timer', answer: done },
  'POST /meets/:id/publish': { summary: 'Make a draft public', access: 'timer', answer: written },
  'POST /meets/:id/copy': {
    summary: 'Start a draft from this meet: its sessions, events, schools, and records as they stand',
    access: 'timer',
    body: z.object({ id: id.optional(), name, startDate: day }),
    answer: written,
  },
  'POST /meets/:id/setup': add('many things at once, all or none', setup.setupBatch),

  'POST /meets/:id/sessions': add('a session', setup.newSession),
  'PUT /sessions/:id': edit('a session', setup.sessionFields),
  'DELETE /sessions/:id': remove('a session with its events'),
  'POST /sessions/:id/reorder': {
    ...write,
    summary: "Put a session's events in this order. They take its start times in turn",
    body: z.object({ eventIds: list(id, LIMITS.eventsPerMeet, 'events in a meet') }),
  },

  'POST /meets/:id/events': add('an event', setup.newEvent),
  'PUT /events/:id': edit('an event', setup.eventFields),
  'DELETE /events/:id': remove('an event with its entries, results and parts'),
  'POST /events/:id/delay': {
    ...write,
    summary: "Move an event to a new time, and its session's later events that have not begun by as much",
    body: z.object({ scheduledAt: instant }),
  },
  'PUT /events/:id/entries': {
    ...write,
    summary: "Replace an event's start list",
    body: z.object({
      entries: list(newEntry, LIMITS.resultsPerEvent, 'entries in an event'),
      baseVersion: version.optional(),
    }),
  },

  'POST /meets/:id/schools': add('a school', setup.newSchool),
  'PUT /schools/:id': edit('a school', setup.schoolFields),
  'DELETE /schools/:id': remove('a school with its athletes'),

  'POST /meets/:id/athletes': add('athletes', z.object({ athletes: setup.newAthletes })),
  'PUT /athletes/:id': edit('an athlete', setup.athleteFields),
  'DELETE /athletes/:id': remove('an athlete'),

  'POST /meets/:id/records': add('a record standard', setup.newRecord),
  'PUT /records/:id': edit('a record standard', setup.recordFields),
  'DELETE /records/:id': remove('a record standard'),
} satisfies RouteTable;
