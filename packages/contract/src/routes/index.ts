import type { z } from 'zod';
import { authRoutes } from './auth';
import { fileRoutes } from './files';
import { findingRoutes } from './finding';
import { readRoutes } from './reads';
import { resultRoutes } from './results';
import { setupRoutes } from './setup';

export const routes = {
  ...authRoutes,
  ...fileRoutes,
  ...findingRoutes,
  ...readRoutes,
  ...setupRoutes,
  ...resultRoutes,
};

export type RouteKey = keyof typeof routes;

type SchemaOf<Key extends RouteKey, Part extends string> =
  (typeof routes)[Key] extends Record<Part, infer Schema> ? Schema : z.ZodUndefined;

/** What a client sends. */
export type BodyOf<Key extends RouteKey> = z.input<SchemaOf<Key, 'body'>>;
export type QueryOf<Key extends RouteKey> = z.input<SchemaOf<Key, 'query'>>;
/** What a handler receives, trimmed and with defaults filled in. */
export type ParsedBody<Key extends RouteKey> = z.output<SchemaOf<Key, 'body'>>;
export type ParsedQuery<Key extends RouteKey> = z.output<SchemaOf<Key, 'query'>>;
export type AnswerOf<Key extends RouteKey> = z.output<SchemaOf<Key, 'answer'>>;
