import { z } from 'zod';

export interface Route {
  summary: string;
  /** `public` needs no token, though a draft's owner may send one. `timer` needs a timer's. */
  access: 'public' | 'timer';
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out where the answer is not JSON. */
  answer?: z.ZodType;
}

/** Keyed by method and path under /api. A path has at most one parameter, `:id`. */
export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`, Route>;

export const done = z.object({ ok: z.literal(true) });

/** A change to an official figure, or a deletion that takes results with it, is a 409 until confirmed. */
export const confirmation = z.object({ confirm: z.enum(['true', 'false']).optional() });
