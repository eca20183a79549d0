import { z } from 'zod';
import { day } from '../schemas/fields';
import { meetSummary } from '../schemas/views';
import type { RouteTable } from './route';

export const findingRoutes = {
  'GET /meets': {
    summary: 'Public meets with a day between from and to, by start date',
    access: 'public',
    query: z.object({ from: day.optional(), to: day.optional(), cursor: z.string().max(200).optional() }),
    answer: z.object({ meets: z.array(meetSummary), nextCursor: z.string().nullable() }),
  },
} satisfies RouteTable;
