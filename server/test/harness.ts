import { ApiError } from '@tfr/contract/client';
import { afterAll } from 'vitest';
import type { ServerOptions } from '../src/start';
import { startStandIn } from './support';

/** A server for one test file, with a timer signed in. */
export async function serverForFile(options?: ServerOptions) {
  const server = await startStandIn(options);
  afterAll(() => server.close());
  const timer = await server.newTimer();
  return { server, timer, api: timer.api, spectator: server.spectator };
}

/** The status and error answer of a call that must be refused. */
export async function refusal(call: Promise<unknown>) {
  const outcome = await call.catch((error) => error);
  if (!(outcome instanceof ApiError)) throw new Error(`Expected a refusal, got ${JSON.stringify(outcome)}`);
  return { status: outcome.status, ...outcome.answer, paths: outcome.answer.errors?.map(({ path }) => path) };
}

export const CONFIRMED = { confirm: 'true' } as const;
