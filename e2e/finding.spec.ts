import type { Page } from '@playwright/test';
import { MEET_FIELDS } from '../server/test/support';
import { createSmallMeet, expect, expectAccessible, newRow, test } from './support';

// The phone's clock is set to the first day of the meets that `createSmallMeet` makes.
const NOON = new Date(`${MEET_FIELDS.startDate}T19:00Z`);
const AT_THE_VENUE = { latitude: MEET_FIELDS.lat + 0.001234, longitude: MEET_FIELDS.lng };
const MILES_PER_DEGREE = 69.09;

const milesNorth = (miles: number) => ({ lat: MEET_FIELDS.lat + miles / MILES_PER_DEGREE });
const days = (startDate: string, endDate = startDate) => ({ startDate, endDate });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test.use({ emptyServer: true });
test.beforeEach(({ page }) => page.clock.install({ time: NOON }));

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: AT_THE_VENUE });

  test('Near Me follows its sliders by keyboard, widens, and remembers', async ({ page, api }) => {
    await createSmallMeet(api, { name: 'Forty Mile Open', ...milesNorth(40) });
    await createSmallMeet(api, { name: 'Secret Draft', draft: true });
    const asked = page.waitForRequest(/\/meets\/near/);
    await page.goto('/');
    expect(new URL((await asked).url()).search).toBe('?lat=41.88&lng=-87.63&radiusMi=50&lookbackDays=7');
    await expect(button(page, /Forty Mile Open.*40 mi away/)).toBeVisible();
    await expect(page.getByText('Secret Draft')).toBeHidden();
    await expectAccessible(page);

    const [radius, lookback] = ['Radius', 'Look back'].map((name) => page.getByRole('slider', { name }));
    await radius.press('Home');
    await lookback.press('ArrowRight');
    await expect(page.getByText('No meets in this range')).toBeVisible();
    await page.reload();
    await expect(radius).toHaveAttribute('aria-valuetext', '5 mi');
    await expect(lookback).toHaveAttribute('aria-valuetext', '8 days');

    await button(page, 'Widen to 50 mi').click();
    await button(page, 'Forty Mile Open').click();
    await expect(heading(page, 'Forty Mile Open')).toBeVisible();
  });

  test('with nothing live nearby, it shows what is live elsewhere', async ({ page, api }) => {
    const meet = await createSmallMeet(api, { name: 'Faraway Relays', ...milesNorth(900) });
    await meet.save([newRow(meet.ada, '11.50')]);
    await page.goto('/');
    await expect(heading(page, 'Live elsewhere')).toBeVisible();
    await expect(page.getByText('No meets in this range')).toBeVisible();
    await expect(button(page, 'Faraway Relays')).toBeInViewport();
    await expectAccessible(page);
    await page.getByRole('slider', { name: 'Radius' }).fill('30');
    await expect(button(page, 'Faraway Relays')).toBeHidden();
  });

  test('with no position, it says so, lists meets everywhere, and tries again', async ({
    page,
    context,
    api,
  }) => {
    await createSmallMeet(api);
    await context.setGeolocation(null);
    await page.goto('/');
    await expect(page.getByText('Your location was not found')).toBeVisible();
    await expect(button(page, MEET_FIELDS.name)).toBeVisible();
    await expectAccessible(page);
    await context.setGeolocation(AT_THE_VENUE);
    await button(page, 'Try again').click();
    await expect(button(page, /0 mi away/)).toBeVisible();
  });
});

test('a link asks for no location, and an unanswered prompt still shows meets', async ({ page, api }) => {
  const meet = await createSmallMeet(api);
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'prompt' });
    navigator.geolocation.getCurrentPosition = () => (window.prompted = true);
  });
  await page.goto(`/meets/${meet.id}`);
  await expect(page.getByText('Men 100m')).toBeVisible();
  expect(await page.evaluate(() => window.prompted)).toBeUndefined();
  await button(page, 'Back').click();
  await expect(page.getByText('Waiting for your location')).toBeVisible();
  await expect(button(page, MEET_FIELDS.name)).toBeVisible();
  expect(await page.evaluate(() => window.prompted)).toBe(true);
});

test('with location denied, the Calendar opens on today, and browses by day and month', async ({
  page,
  context,
  api,
}) => {
  await createSmallMeet(api);
  await createSmallMeet(api, { name: 'Turn of June', level: 'college', ...days('2127-05-31', '2127-06-01') });
  const abroad = await createSmallMeet(api, { name: 'Auckland Morning', ...days('2127-05-17') });
  await abroad.save([newRow(abroad.ada, '11.50')]);
  await context.grantPermissions([]);
  await page.goto('/');
  const day = (name: string | RegExp) => page.getByRole('radio', { name });
  await expect(page.getByText('Location is off')).toBeVisible();
  await expect(day('Calendar')).toBeChecked();
  await expect(day(/^Today, .*May 16, 2 meets$/)).toBeChecked();
  await expect(button(page, /Alder Invitational.*High school, Upcoming/)).toBeVisible();
  await expect(button(page, /Auckland Morning.*Live/)).toBeVisible();
  await expect(day(/May 17, 2 meets$/)).toBeVisible();
  await expectAccessible(page);

  await day(/May 18$/).click();
  await expect(page.getByText('No meets on this day')).toBeVisible();
  await button(page, 'Next month').click();
  await expect(day(/June 1, 1 meet$/)).toBeVisible();
  await expect(button(page, /Turn of June.*College/)).toBeVisible();
  await button(page, 'Today').click();
  await expect(button(page, 'Alder Invitational')).toBeVisible();
});

test('the Search tab finds across meets, and leads to following a school', async ({ page, api }) => {
  await createSmallMeet(api, { name: 'Sooner Classic' });
  const later = await createSmallMeet(api, { name: 'Later Classic', ...days('2127-06-01') });
  await api('PUT /schools/:id', { id: later.alder, body: { name: 'Alder H.S.' } });
  await page.goto('/following');
  await expect(page.getByText('You follow no schools yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Search' }).click();
  const box = page.getByRole('searchbox', { name: 'Search all meets' });
  const asked: string[] = [];
  page.on('request', (request) => request.url().includes('/api/search') && asked.push(request.url()));
  await page.clock.pauseAt(NOON.getTime() + 3_600_000);
  await box.pressSequentially('MOSS adá');
  await page.clock.resume();
  await expect(button(page, 'Ada Moss')).toHaveText([/Later Classic/, /Sooner Classic/]);
  expect(asked).toHaveLength(1);
  await expectAccessible(page);
  await button(page, /Ada Moss.*Sooner/).click();
  await expect(heading(page, 'Ada Moss')).toBeVisible();
  await button(page, 'Back').click();

  await box.fill('%%');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await box.fill('alder');
  await button(page, /Alder H\.S\..*Later/).click();
  await page.getByText('Follow', { exact: true }).click();

  await page.getByRole('tab', { name: 'Following' }).click();
  await expect(button(page, /Alder H\.S\., Sooner Classic/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Alder H\.S\., Sooner Classic/).click();
  await expect(heading(page, 'Alder High')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Unfollow Alder H.S.').click();
  await expect(page.getByText('You follow no schools yet')).toBeVisible();
});

test('the open meet is searched offline, in groups that unfold', async ({ page, context, api }) => {
  const meet = await createSmallMeet(api);
  for (const n of [1, 2, 3, 4, 5, 6]) await meet.addEvent({ name: `Birch Cup ${n}00 Meter Dash` });
  await page.goto(`/meets/${meet.id}`);
  await expect(heading(page, MEET_FIELDS.name)).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Search this meet').click();

  const box = page.getByRole('searchbox', { name: 'Search this meet' });
  await expect(box).toBeFocused();
  await box.fill('birch');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Events', 'Schools']);
  await expect(button(page, 'Birch Cup')).toHaveCount(5);
  await expectAccessible(page);
  await button(page, 'Show more events').click();
  await expect(button(page, 'Birch Cup')).toHaveCount(6);

  await box.fill('200m');
  await expect(button(page, 'Birch Cup')).toHaveCount(1);
  await button(page, 'Birch Cup 200 Meter Dash').click();
  await expect(heading(page, 'Men Birch Cup 200 Meter Dash')).toBeVisible();
});
