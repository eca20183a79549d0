import { routes, views } from '@tfr/contract';
import type { AnswerOf, ParsedBody, ParsedQuery, Route, RouteKey } from '@tfr/contract';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteShorthandOptions,
} from 'fastify';
import { z } from 'zod';
import type { Timer } from '../auth/accounts';
import { ITEM_NAMES } from '../meets/change';
import type { ItemKind } from '../meets/edits';
import type { MeetState } from '../meets/meet-state';
import { notFound, Refusal } from '../refusal';
import type { Access } from './access';

/** A request that has passed its route's checks. */
export type Call<Key extends RouteKey> = {
  key: Key;
  body: ParsedBody<Key>;
  query: ParsedQuery<Key>;
  request: FastifyRequest;
  reply: FastifyReply;
} & ((typeof routes)[Key]['access'] extends 'timer' ? { timer: Timer } : unknown) &
  (Key extends `${string}:id${string}` ? { id: string; meet: MeetState } : unknown);

/** A handler returns the route's answer, or the reply once it has sent something itself. */
export type Handle = <Key extends RouteKey>(
  key: Key,
  handler: (call: Call<Key>) => AnswerOf<Key> | FastifyReply | Promise<AnswerOf<Key> | FastifyReply>,
  options?: RouteShorthandOptions,
) => void;

/** What `:id` names, by the first word of the path. */
const KINDS: Record<string, ItemKind> = {
  meets: 'meet',
  sessions: 'sessions',
  events: 'events',
  schools: 'schools',
  athletes: 'athletes',
  records: 'records',
  results: 'rows',
};

interface Admitted {
  timer?: Timer;
  id?: string;
  meet?: MeetState;
}

/**
 * Serves a route of the contract, which supplies its schemas and its access. On a path with an `:id`, the
 * meet is found first: a draft exists only for its owner, and a timer's route needs the owner.
 */
export const handlerFor =
  (app: FastifyInstance, access: Access): Handle =>
  (key, handler, options) => {
    const route: Route = routes[key];
    const [method = '', path = ''] = key.split(' ');
    const kind = path.includes(':id') ? KINDS[path.split('/')[1] ?? ''] : undefined;
    if (path.includes(':id') && !kind) throw new Error(`${key}: nothing says what its :id names`);

    const admitted = new WeakMap<FastifyRequest, Admitted>();
    app.route({
      ...options,
      method,
      url: `/api${path}`,
      schema: schemaOf(route, kind),
      // Before the body is read, so that a stranger cannot make the server parse megabytes.
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        admitted.set(request, await admit(request, route, kind, access));
      },
      handler: async (request, reply) => {
        const call = {
          key,
          body: request.body,
          query: request.query,
          request,
          reply,
          ...admitted.get(request),
        };
        admitted.delete(request);
        return handler(call as Call<typeof key>);
      },
    });
  };

async function admit(
  request: FastifyRequest,
  route: Route,
  kind: ItemKind | undefined,
  access: Access,
): Promise<Admitted> {
  const timer = route.access === 'timer' ? await access.requireTimer(request) : undefined;
  if (!kind) return { timer };
  const id = (request.params as { id: string }).id.toLowerCase();
  const meet = await access.visibleMeet(request, kind, id);
  if (!meet) throw notFound(ITEM_NAMES[kind]);
  if (timer && timer.id !== meet.ownerId)
    throw new Refusal(403, { message: 'This meet belongs to another timer' });
  return { timer, id, meet };
}

const schemaOf = (route: Route, kind: ItemKind | undefined): FastifySchema => ({
  summary: route.summary,
  ...(route.access === 'timer' && { security: [{ timer: [] }] }),
  ...(kind && { params: z.object({ id: z.string().describe(`The ${ITEM_NAMES[kind]}'s id`) }) }),
  ...(route.query && { querystring: route.query }),
  ...(route.body && { body: route.body }),
  response: { 200: route.answer ?? z.string(), default: views.errorAnswer },
});
