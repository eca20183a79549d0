import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import { Accounts, type Timer } from './auth/accounts';
import { Feed } from './feed/feed';
import { Access } from './http/access';
import { createApp, type HttpOptions } from './http/app';
import { handlerFor } from './http/handle';
import { ReadCache } from './http/read-cache';
import { Meets } from './meets/meets';
import { routeGroups } from './routes';
import type { Services } from './services';
import { openStore, type StoreLocation } from './store/open';
import type { Db } from './store/schema';
import { keepCurrent } from './upkeep';
import { serveWebApp } from './web/web-app';

export interface ServerOptions extends StoreLocation, HttpOptions {
  /** Left out or 0: any free port. */
  port?: number;
  host?: string;
  webDir?: string;
  now?: () => number;
  /** How long PostgreSQL may say nothing before its connection counts as lost. */
  databaseSilenceMs?: number;
  /** How often the store is checked for changes that nothing announced. */
  upkeepMs?: number;
  /** Runs before any route is added. Tests use it to get in the way of requests. */
  extend?: (app: FastifyInstance) => void;
}

export interface RunningServer {
  url: string;
  services: Services;
  addTimer(email: string, password: string): Promise<Timer>;
  /** Lets requests under way finish, hangs up on listeners, and closes the store. */
  close(): Promise<void>;
}

const DATABASE_SILENCE_MS = 12_000;
const CLOSING_GRACE_MS = 3_000;
const CLOSING_SWEEP_MS = 50;
// A stadium's phones all come back at once after a restart.
const CONNECTION_BACKLOG = 8_192;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { port = 0, host = '127.0.0.1', now = Date.now, databaseSilenceMs = DATABASE_SILENCE_MS } = options;
  const app = await createApp(options);
  const services = createServices(await openStore(options, databaseSilenceMs), now);

  const stopUpkeep = keepCurrent(services, { ...options, databaseSilenceMs }, app.log);
  app.addHook('preClose', async () => {
    stopUpkeep();
    services.feed.close();
  });
  app.addHook('onClose', () => services.db.destroy());

  async function close(): Promise<void> {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE_MS);
    // A connection whose request was under way would be kept alive after its answer.
    const sweep = setInterval(() => app.server.closeIdleConnections(), CLOSING_SWEEP_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(cutOff);
  }

  try {
    options.extend?.(app);
    for (const addRoutes of routeGroups) addRoutes(handlerFor(app, services.access), services);
    await serveWebApp(app, services.access, options.webDir ?? (process.env.WEB_DIR || undefined));
    await app.listen({ port, host, backlog: CONNECTION_BACKLOG });
  } catch (error) {
    await close();
    throw error;
  }

  const url = `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
  return { url, services, close, addTimer: (email, password) => services.accounts.add(email, password) };
}

function createServices(db: Db, now: () => number): Services {
  const accounts = new Accounts(db, now);
  const meets = new Meets(db, now);
  const access = new Access(db, accounts, meets);
  return { db, accounts, access, meets, feed: new Feed(meets.cache, db), reads: new ReadCache(), now };
}
