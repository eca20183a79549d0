import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { ApiClient } from '@tfr/contract/client';
import type { MeetSnapshot } from '@tfr/contract/feed';
import {
  hasRealMeets,
  loadRealMeet,
  startStandIn,
  type StandIn,
  type TestTimer,
} from '../../server/test/support';
import { signIn } from './sign-in';

interface Fixtures {
  /** With `test.use({ emptyServer: true })`, a test sees no meet that another test made. */
  emptyServer: boolean;
  /** The real server, in memory. Its `faults` are lifted after each test. */
  server: StandIn;
  /** A new account. */
  timer: TestTimer;
  /** The API, as that timer. */
  api: ApiClient;
  /** Enters a real meet as that timer, or skips the test where there are none. */
  realMeet(name: string): Promise<MeetSnapshot>;
  /** Opens another phone, which shares no storage with `page`. */
  newPhone(options?: BrowserContextOptions): Promise<Page>;
  /** Another phone, signed in as that timer. `page` is then the spectator's. */
  timerPage: Page;
  /** Errors that no code caught, on any phone. Any left here fail the test. */
  pageErrors: Error[];
}

const collectErrors = (context: BrowserContext, errors: Error[]) =>
  context.on('weberror', (thrown) => errors.push(thrown.error()));

async function withServer(use: (server: StandIn) => Promise<void>) {
  const server = await startStandIn();
  await use(server);
  await server.close();
}

export const test = base.extend<Fixtures, { workerServer: StandIn }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  workerServer: [({}, use) => withServer(use), { scope: 'worker' }],
  emptyServer: [false, { option: true }],
  async server({ workerServer, emptyServer }, use) {
    await (emptyServer ? withServer(use) : use(workerServer));
    workerServer.faults.reset();
  },
  baseURL: ({ server }, use) => use(server.url),
  timer: async ({ server }, use) => use(await server.newTimer()),
  api: ({ timer }, use) => use(timer.api),

  realMeet: ({ server, timer }, use, testInfo) =>
    use(async (name) => {
      testInfo.skip(!hasRealMeets, 'There are no real meets in ../shared');
      const { meetId } = await loadRealMeet(server.url, timer.token, name);
      return server.spectator('GET /meets/:id/snapshot', { id: meetId });
    }),

  pageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors, 'errors that the page did not catch').toEqual([]);
    },
    { auto: true },
  ],
  async newPhone({ browser, pageErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(collectErrors(context, pageErrors));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  async timerPage({ newPhone, timer }, use) {
    const page = await newPhone();
    await signIn(page, timer);
    await use(page);
  },
});
