import { createClient, type ApiClient } from '@tfr/contract/client';
import { randomUUID } from 'node:crypto';
import { startServer, type RunningServer, type ServerOptions } from '../../src/start';
import { Faults } from './faults';
import { createTestStore } from './test-store';

export interface TestTimer {
  id: string;
  email: string;
  password: string;
  token: string;
  /** Signed in as this timer. */
  api: ApiClient;
}

export interface StandIn extends RunningServer {
  faults: Faults;
  /** With no token. */
  spectator: ApiClient;
  /** Makes an account and signs it in. */
  newTimer(email?: string, password?: string): Promise<TestTimer>;
}

/** The real server with a switch to delay, fail or refuse. Unless told where, it has a new store of its own. */
export async function startStandIn(options: ServerOptions = {}): Promise<StandIn> {
  const ownStore =
    options.inMemory || options.dataDir || options.databaseUrl ? undefined : await createTestStore();
  const faults = new Faults(() => server.services.feed.dropListeners());
  const server = await startServer({
    ...ownStore?.location,
    ...options,
    extend: (app) => faults.install(app),
  });

  return {
    ...server,
    faults,
    spectator: createClient({ baseUrl: server.url }),
    async newTimer(email = `timer-${randomUUID()}@example.com`, password = randomUUID()) {
      const timer = await server.addTimer(email, password);
      const { token } = await server.services.accounts.signIn(timer);
      return { ...timer, password, token, api: createClient({ baseUrl: server.url, token }) };
    },
    async close() {
      faults.reset();
      await server.close();
      await ownStore?.remove();
    },
  };
}
