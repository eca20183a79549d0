import { EVENT_STATUSES } from '@tfr/rules';
import { z } from 'zod';
import { id, instant, version } from '../schemas/fields';
import { rowToSave, saveRequest } from '../schemas/rows';
import { meetEvent, resultRow, written } from '../schemas/views';
import type { RouteTable } from './route';

const eventWrite = { access: 'timer', answer: written.extend({ event: meetEvent }) } as const;

const pastRow = resultRow
  .pick({ id: true, relay: true, wind: true, heat: true, exhibition: true, nonScoring: true, note: true })
  .extend({
    athleteId: id.nullish(),
    markText: z.string(),
    place: z.int().optional(),
    tied: z.boolean().optional(),
  })
  .loose();

const historyStep = z.object({
  version,
  at: instant,
  status: z.enum(EVENT_STATUSES).optional().describe('The new status, where this step changed it'),
  rows: z.array(z.object({ before: pastRow.nullable(), after: pastRow.nullable() })),
});
export type HistoryStep = z.infer<typeof historyStep>;

export const resultRoutes = {
  'POST /events/:id/results': {
    ...eventWrite,
    summary: 'Save and delete rows, all or none',
    body: saveRequest,
  },
  'PUT /results/:id': {
    ...eventWrite,
    summary: 'Edit a row. Fields left out keep their values',
    body: rowToSave.partial(),
  },
  'DELETE /results/:id': { ...eventWrite, summary: 'Delete a row' },
  'POST /events/:id/publish': {
    ...eventWrite,
    summary: 'Make an event official, and its meet public. With baseVersion, only if its rows are unchanged',
    body: z.object({ baseVersion: version.optional() }).nullish(),
  },
  'POST /events/:id/unofficial': { ...eventWrite, summary: 'From in progress to unofficial' },
  'POST /events/:id/reopen': {
    ...eventWrite,
    summary: 'From official to unofficial, withdrawing its points',
  },
  'GET /events/:id/history': {
    summary: 'What changed in an event and when, newest first',
    access: 'timer',
    query: z.object({ before: z.coerce.number<number>().int().optional() }),
    answer: z.object({ steps: z.array(historyStep), more: z.boolean() }),
  },
  'POST /events/:id/restore': {
    ...eventWrite,
    summary: "Put an event's rows back as they were just after a step of its history",
    body: z.object({ version }),
  },
} satisfies RouteTable;
