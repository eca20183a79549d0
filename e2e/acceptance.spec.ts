// The product's twelve acceptance checks, under their own names.
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createSmallMeet, expect, newRow, test } from './support';
import { CardComposer } from './support/card-composer';
import { MeetSetupPage } from './support/meet-setup-page';
import { ResultEntryPage } from './support/result-entry';

const TODAY = '2127-05-16';
const CHICAGO = { latitude: 41.88, longitude: -87.63 };
const MILES_PER_DEGREE = 69.09;

const row = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

async function openTab(page: Page, meetId: string, tab: string) {
  await page.goto(`/meets/${meetId}`);
  await page.getByRole('tab', { name: tab }).click();
}

async function addRunners(api, meetId: string, schoolIds: string[]) {
  const athletes = schoolIds.map((schoolId, index) => ({
    id: randomUUID(),
    schoolId,
    first: 'Runner',
    last: `${index + 1}`,
    gender: 'men',
  }));
  await api('POST /meets/:id/athletes', { id: meetId, body: { athletes } });
  return athletes.map(({ id }) => id);
}

/** An official 3.1-mile race. `order` has A for each Alder runner and B for each Birch runner. */
async function runRace(api, order: string, times: string[]) {
  const meet = await createSmallMeet(api);
  const raceId = await meet.addEvent({ name: 'Men Varsity', kind: 'xc', distanceMiles: 3.1 });
  const runners = await addRunners(
    api,
    meet.id,
    [...order].map((letter) => (letter === 'A' ? meet.alder : meet.birch)),
  );
  await meet.save(
    runners.map((id, index) => newRow(id, times[index])),
    { to: raceId },
  );
  await meet.publish(raceId);
  return raceId;
}

test.describe(() => {
  test.use({ emptyServer: true });

  test('1. Empty timer setup', async ({ page, timerPage }) => {
    const setup = new MeetSetupPage(timerPage);
    await setup.createMeet({ name: 'Alder Opener', day: '2127-06-07' });
    await setup.addSession('Morning');
    await setup.addEvent('Morning', 'Men 1600m');
    await setup.openResultEntry('Men 1600m');
    await new ResultEntryPage(timerPage).button('Publish').click();
    await new ResultEntryPage(timerPage).confirmPublish();

    await page.clock.setFixedTime(`${TODAY}T18:00Z`);
    await page.goto('/');
    await page.getByRole('radio', { name: 'Calendar' }).click();
    await row(page, 'Next month').click();
    await expect(shown(page, 'June 2127')).toBeVisible();
    await page.getByLabel(/June 7.*1 meet/).click();
    await expect(row(page, /^Alder Opener.*High school.*Upcoming/)).toBeVisible();
  });
});

test('2. Live post', async ({ page, timerPage, api }) => {
  const meet = await createSmallMeet(api);
  await meet.save([newRow(meet.ada, '10.91')]);
  const entry = await new ResultEntryPage(timerPage).open({ meetId: meet.id, eventId: meet.eventId });
  const feed = page.waitForResponse(/\/stream$/);
  await page.goto(`/events/${meet.eventId}`);
  await expect(row(page, /Ada Moss/)).toBeVisible();
  await feed;

  const requests: string[] = [];
  page.on('request', (request) => request.url().includes('/api/') && requests.push(request.url()));
  await entry.addResult('Ben Oak', '11.02');
  await expect(row(page, '2nd, Ben Oak, Birch High, 11.02')).toBeVisible({ timeout: 5_000 });
  expect(requests).toEqual([]);
});

test('3. Team points', async ({ page, timerPage, api }) => {
  const meet = await createSmallMeet(api, { scoringPlaces: [10, 8, 6] });
  await openTab(page, meet.id, 'Team Scores');
  const entry = await new ResultEntryPage(timerPage).open({ meetId: meet.id, eventId: meet.eventId });
  await entry.addResult('Ada Moss', '10.91');
  await entry.addResult('Cy Reed', '11.20');
  await entry.setDetails('Cy Reed', { Place: '3' });
  await entry.publish();

  await row(page, '1st, Alder High, 16 points').click();
  await expect(row(page, /Men 100m/)).toHaveCount(2);
  await expect(row(page, '1st, Ada Moss, Men 100m, 10.91, 10 points')).toBeVisible();
  await expect(row(page, '3rd, Cy Reed, Men 100m, 11.20, 6 points')).toBeVisible();
});

test('4. Tie split', async ({ page, timerPage, api }) => {
  const meet = await createSmallMeet(api, { scoringPlaces: [10, 8, 6] });
  await page.goto(`/events/${meet.eventId}`);
  const entry = await new ResultEntryPage(timerPage).open({ meetId: meet.id, eventId: meet.eventId });
  await entry.addResult('Ada Moss', '10.91');
  await entry.addResult('Ben Oak', '11.02');
  await entry.addResult('Cy Reed', '11.02');
  await entry.publish();

  await expect(row(page, /^Tied for 2nd, .*, 11.02, 7 points/)).toHaveCount(2);
});

test('5. Cross country scoring', async ({ page, api }) => {
  const times = ['16:20', '16:30', '16:35', '16:40', '16:50', '16:52', '16:55', '17:00', '17:10', '17:20'];
  await page.goto(`/events/${await runRace(api, 'AABAABBABB', times)}`);
  await page.getByRole('radio', { name: 'Teams' }).click();

  await expect(
    row(page, '1st, Alder High, 20 points, Team time 1:23:20, Average 16:40, Avg mile 5:22.6, 1–5 gap 0:40'),
  ).toBeVisible();
});

test('6. Fewer than 5 runners', async ({ page, api }) => {
  const times = Array.from({ length: 9 }, (_, index) => `17:0${index}`);
  await page.goto(`/events/${await runRace(api, 'BABABABAA', times)}`);
  await page.getByRole('radio', { name: 'Teams' }).click();

  await expect(row(page, 'Birch High, Not scored, 4 finishers')).toBeVisible();
  await row(page, '1st, Alder High, 15 points').click();
  await expect(shown(page, '1 + 2 + 3 + 4 + 5 = 15 pts')).toBeVisible();
});

test('7. Record break', async ({ page, api }) => {
  const meet = await createSmallMeet(api);
  const standard = {
    eventName: '100m',
    gender: 'men',
    scope: 'meet',
    markText: '10.50',
    holder: 'J. Hale',
    year: 2019,
  };
  await api('POST /meets/:id/records', { id: meet.id, body: standard });
  await openTab(page, meet.id, 'Reports');
  await row(page, 'Record Report').click();
  await expect(shown(page, 'No records broken')).toBeVisible();

  await meet.save([newRow(meet.ada, '10.41')]);
  await meet.publish();
  await expect(row(page, 'Meet record, Men 100m, Ada Moss, Alder High, 10.41, Previous 10.50')).toBeVisible();
});

test('8. Podium filter', async ({ page, api }) => {
  const meet = await createSmallMeet(api);
  const runners = await addRunners(api, meet.id, Array(8).fill(meet.alder));
  await meet.save(runners.map((id, index) => newRow(id, `11.0${index}`)));
  await meet.publish();
  await openTab(page, meet.id, 'Reports');
  await row(page, 'Podium Report').click();

  await page.getByRole('radio', { name: 'Top 5' }).click();
  await expect(row(page, /, Runner \d, /)).toHaveCount(5);
});

test.describe(() => {
  test.use({ emptyServer: true, permissions: ['geolocation'], geolocation: CHICAGO });

  test('9. Near Me', async ({ page, api }) => {
    await createSmallMeet(api, { lat: CHICAGO.latitude + 40 / MILES_PER_DEGREE, lng: CHICAGO.longitude });
    await page.goto('/');
    await page.getByRole('radio', { name: 'Near Me' }).click();
    const [radius, meet] = [
      page.getByRole('slider', { name: 'Radius' }),
      row(page, /^Alder Invitational.*40 mi away/),
    ];

    await radius.fill('30');
    await expect(shown(page, 'No meets in this range')).toBeVisible();
    await expect(meet).toBeHidden();
    await radius.fill('50');
    await expect(meet).toBeVisible();
  });
});

test('10. Location denied', async ({ page, context }) => {
  // Granting nothing denies the rest.
  await context.grantPermissions([]);
  await page.goto('/');
  await page.getByRole('radio', { name: 'Near Me' }).click();

  await expect(shown(page, 'Location is off')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Calendar' })).toBeChecked();
  await expect(row(page, 'Next month')).toBeVisible();
});

test('11. Share card', async ({ page, api }) => {
  const meet = await createSmallMeet(api);
  await meet.save([newRow(meet.ada, '10.41')]);
  await meet.publish();
  await page.goto(`/events/${meet.eventId}`);
  await row(page, /Ada Moss/).click();
  await row(page, 'Share this result').click();

  const composer = new CardComposer(page);
  await composer.option('Square').click();
  await expect(composer.lines.filter({ hasText: '2127' })).toHaveCount(1);
  const dated = await composer.share();
  await composer.toggle('Date').uncheck();
  const { image, bytes } = await composer.share();

  expect([image.width, image.height]).toEqual([1080, 1080]);
  await expect(composer.lines.filter({ hasText: '2127' })).toHaveCount(0);
  expect(bytes.equals(dated.bytes)).toBe(false);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('12. Offline cache', async ({ page, context, api }) => {
    const meet = await createSmallMeet(api);
    await meet.save([newRow(meet.ada, '10.41')]);
    await page.goto(`/meets/${meet.id}`);
    await page.waitForFunction(
      () => navigator.serviceWorker.controller && JSON.stringify(localStorage).includes('10.41'),
    );
    await page.close();

    await context.setOffline(true);
    const reopened = await context.newPage();
    await reopened.goto(`/meets/${meet.id}`);
    await expect(row(reopened, /^Men 100m, .*Ada Moss, 10.41/)).toBeVisible();
    await expect(shown(reopened, /^Offline, updated \d?\d:\d\d/)).toBeVisible();
  });
});
