import type { Page } from '@playwright/test';
import { expect, expectAccessible, generateChampionship, setUpMeet, signIn, test } from './support';

const SNAPSHOT = 'GET /meets/:id/snapshot';
const OFFLINE = /^Offline, updated \d\d:\d\d/;
const RECONNECTING = 'Reconnecting…';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

/** A public meet whose 100m has one mark, 11.52. */
async function sprint(api) {
  const plan = generateChampionship({ rows: 100 });
  await setUpMeet(api, plan);
  const { event, arrivals } = plan.contests.find(({ event }) => event.name === 'Boys 100m')!;
  function save(runner: number, markText: string) {
    const { id, athleteId } = arrivals[runner]!;
    return api('POST /events/:id/results', { id: event.id, body: { rows: [{ id, athleteId, markText }] } });
  }
  await save(0, '11.52');
  return { meet: plan.meet, link: `/events/${event.id}`, save };
}

/** Opens the event, and waits until its feed has brought a mark. */
async function watch(page: Page, api) {
  const race = await sprint(api);
  await page.goto(race.link);
  await expect(shown(page, '11.52')).toBeVisible();
  await race.save(1, '11.63');
  await expect(shown(page, '11.63')).toBeVisible();
  return race;
}

const stored = (page: Page, text: string) =>
  page.waitForFunction((wanted) => JSON.stringify(localStorage).includes(wanted), text);

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow', emptyServer: true });

  test('a meet viewed earlier reopens under the banner, also after a cold start', async ({
    page,
    context,
    api,
  }) => {
    const { meet, link, save } = await watch(page, api);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await stored(page, '11.63');
    await page.goto('/');
    await expect(shown(page, meet.name)).toBeVisible();

    await context.setOffline(true);
    await shown(page, meet.name).click();
    await expect(shown(page, '11.52')).toBeVisible();
    await expect(shown(page, OFFLINE)).toBeVisible();
    await page.close();

    const cold = await context.newPage();
    await cold.goto('/');
    await expect(shown(cold, meet.name)).toBeVisible();
    await expect(shown(cold, OFFLINE)).toBeVisible();
    await cold.goto(link);
    await expect(shown(cold, '11.63')).toBeVisible();
    await expect(shown(cold, OFFLINE)).toBeVisible();
    await expectAccessible(cold);

    await save(2, '11.74');
    await context.setOffline(false);
    await expect(shown(cold, '11.74')).toBeVisible();
    await expect(shown(cold, OFFLINE)).toBeHidden();
  });
});

test('on Wi-Fi with the server out of reach, the stored meet shows as offline', async ({
  page,
  api,
  server,
}) => {
  await watch(page, api);
  await stored(page, '11.63');
  const outage = server.faults.fail();
  await page.reload();
  await expect(shown(page, OFFLINE)).toBeVisible();
  await expect(shown(page, '11.63')).toBeVisible();
  outage.lift();
  await expect(shown(page, OFFLINE)).toBeHidden();
});

test('a corrupt cache and a full one break nothing', async ({ page, api }) => {
  const { save } = await watch(page, api);
  await stored(page, '11.63');
  await page.addInitScript(() => {
    const rows = Object.keys(localStorage).filter((key) => /^cache\/.*\.0$/.test(key));
    for (const key of rows) localStorage.setItem(key, '{');
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler-${size}`, 'x'.repeat(size));
      } catch {
        // No room for this size.
      }
    }
  });
  await page.reload();
  await expect(shown(page, '11.63')).toBeVisible();
  await save(2, '11.74');
  await expect(shown(page, '11.74')).toBeVisible();
});

test('a dropped feed says so, polls every 30 seconds, and catches up on return', async ({
  page,
  api,
  server,
}) => {
  await page.clock.install();
  const { save } = await watch(page, api);
  const drop = server.faults.dropFeeds();
  await expect(shown(page, RECONNECTING)).toBeVisible();
  await save(2, '11.74');
  await page.clock.fastForward(30_000);
  await expect(shown(page, '11.74')).toBeVisible();
  await expect(shown(page, RECONNECTING)).toBeVisible();

  // Only the feed can bring this one.
  server.faults.delay(Infinity, { route: SNAPSHOT });
  await save(3, '11.85');
  drop.lift();
  await page.clock.fastForward(8_000);
  await expect(shown(page, '11.85')).toBeVisible();
  await expect(shown(page, RECONNECTING)).toBeHidden();
});

test.describe('a silent feed', () => {
  test.use({ emptyServer: true });

  test('is noticed and replaced', async ({ page, api, server }) => {
    const { feed } = server.services;
    const [listen, sockets] = [feed.listen.bind(feed), []];
    feed.listen = (meet, socket, held) => {
      sockets.push(socket);
      listen(meet, socket, held);
    };
    await page.clock.install();
    const { save } = await watch(page, api);
    await expect.poll(() => sockets.length).toBe(1);
    sockets[0].cork();
    await save(2, '11.74');

    const slowReturn = server.faults.delay(Infinity, { route: /stream|snapshot/ });
    await page.clock.fastForward(36_000);
    await expect(shown(page, RECONNECTING)).toBeVisible();
    await expect(shown(page, '11.74')).toBeHidden();
    slowReturn.lift();
    await expect(shown(page, '11.74')).toBeVisible();
    await expect(shown(page, RECONNECTING)).toBeHidden();
  });
});

test('a late answer never replaces a correction', async ({ page, api, server }) => {
  await page.clock.install();
  const { save } = await watch(page, api);
  const drop = server.faults.dropFeeds();
  await expect(shown(page, RECONNECTING)).toBeVisible();
  await save(2, '10.91');
  const late = server.faults.delayAnswer(Infinity, { route: SNAPSHOT, times: 1 });
  await page.clock.fastForward(30_000);
  await late.reached;

  await save(2, '10.19');
  drop.lift();
  await page.clock.fastForward(8_000);
  await expect(shown(page, '10.19')).toBeVisible();
  // With no feed to mend it, a step backwards would stay on screen.
  server.faults.dropFeeds();
  const answer = page.waitForResponse(/snapshot$/);
  late.lift();
  expect(await (await answer).text()).toContain('10.91');
  await expect(shown(page, RECONNECTING)).toBeVisible();
  await expect(shown(page, '10.19')).toBeVisible();
  await expect(shown(page, '10.91')).toBeHidden();
});

test('Sign In explains a refusal, and the session outlives a reload', async ({ page, timer }) => {
  await page.goto('/sign-in');
  await page.getByLabel('E-mail').fill(timer.email);
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expectAccessible(page);

  await signIn(page, timer);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'My Meets' })).toBeVisible();
});

test('a draft waits behind Sign In for its own timer, and for no other', async ({ page, timer, server }) => {
  const { meet } = generateChampionship({ rows: 100 });
  await timer.api('POST /meets', { body: meet });
  await signIn(page, timer);
  await page.goto(`/timer/meets/${meet.id}`);
  await expect(shown(page, meet.name)).toBeVisible();

  async function expireThenSignIn({ email, password }) {
    // A new password ends every token.
    await server.services.accounts.setPassword(timer.email, timer.password);
    server.faults.dropFeeds().lift();
    await expect(shown(page, 'Sign in to carry on')).toBeVisible();
    await expect(shown(page, meet.name)).toBeHidden();
    await page.getByLabel('E-mail').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.keyboard.press('Enter');
    await expect(page.getByLabel('E-mail')).toBeHidden();
  }

  await expireThenSignIn(timer);
  await expect(shown(page, meet.name)).toBeVisible();
  await expireThenSignIn(await server.newTimer());
  await expect(page.getByText(meet.name)).toHaveCount(0);
  await page.waitForFunction((name) => !JSON.stringify(localStorage).includes(name), meet.name);
});
