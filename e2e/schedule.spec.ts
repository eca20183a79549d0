import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addMinutes } from '@tfr/rules/venue-time';
import { enlargeText, expect, expectAccessible, expectNothingClipped, newRow } from './support';
import { at, SATURDAY, test } from './support/timed-meet';

test.use({ timezoneId: 'America/Los_Angeles' });

const row = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const dayAtTop = (page: Page) => page.getByRole('heading', { level: 2 }).first();
const topOf = async (page: Page, name: string) => (await row(page, name).boundingBox())!.y;

test.describe('seen from New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("times and days are the venue's, in the phone's form", async ({ page, timedMeet, newPhone }) => {
    const meet = await timedMeet();
    await meet.addEvent({ name: 'Men 3200m', scheduledAt: at('21:30') });
    await meet.addEvent({ name: 'Men 10000m', scheduledAt: at('00:20', SATURDAY) });
    await meet.addEvent({ name: 'Men 800m', scheduledAt: at('10:00', SATURDAY), sessionId: meet.secondDay });
    await page.goto(meet.link);

    await expect(dayAtTop(page)).toHaveText('Friday, May 14');
    await expect(row(page, 'Men 3200m')).toContainText(/9:30\sPM PDT.*Scheduled.*Final/);
    await expect(row(page, 'Men 10000m')).toContainText(/Sat 12:20\sAM PDT/);
    const saturday = (await page.getByRole('heading', { name: 'Saturday, May 15' }).boundingBox())!.y;
    expect(await topOf(page, 'Men 3200m')).toBeLessThan(await topOf(page, 'Men 10000m'));
    expect(await topOf(page, 'Men 10000m')).toBeLessThan(saturday);
    expect(await topOf(page, 'Men 800m')).toBeGreaterThan(saturday);
    await expect(page.getByRole('heading', { name: 'Finals Day' })).toBeVisible();

    const british = await newPhone({ locale: 'en-GB', timezoneId: 'America/Los_Angeles' });
    await british.goto(meet.link);
    await expect(row(british, 'Men 3200m')).toHaveAccessibleName(/^Men 3200m, 21:30, /);
  });
});

test('times hold on the night that the clocks go back', async ({ page, timedMeet, setTime }) => {
  const meet = await timedMeet('2027-11-06', '2027-11-07');
  await meet.addEvent({ name: 'Men 400m', scheduledAt: '2027-11-07T08:30:00.000Z' });
  await meet.addEvent({ name: 'Men 800m', scheduledAt: '2027-11-07T09:30:00.000Z' });
  await setTime('2027-11-07T07:00:00.000Z');
  await page.goto(meet.link);
  await expect(dayAtTop(page)).toHaveText('Saturday, Nov 6');
  await expect(row(page, 'Men 400m')).toContainText(/Sun 1:30\sAM PDT/);
  await expect(row(page, 'Men 800m')).toContainText(/Sun 1:30\sAM PST/);
  await expect(row(page, 'Up next')).toContainText('in 1 h 30 min');
});

test('says what is on, what is next and how late it runs', async ({ page, api, timedMeet, setTime }) => {
  const meet = await timedMeet();
  const dash = await meet.addEvent({ scheduledAt: at('10:00') });
  const quarter = await meet.addEvent({ name: 'Men 400m', scheduledAt: at('10:30') });
  await setTime(at('09:35'));
  await page.goto(meet.link);
  await expect(row(page, 'Up next')).toContainText(/Men 100m.*in 25 min/);
  await page.clock.fastForward('10:00');
  await expect(row(page, 'Up next')).toContainText('in 15 min');
  await expect(page.getByText(/late$/)).toBeHidden();

  await setTime(at('10:20'));
  await meet.save([newRow(meet.ada, '11.20')], { to: dash });
  await page.clock.fastForward('00:15');
  await expect(row(page, 'Now')).toContainText(/Men 100m.*just begun/);
  await expect(page.getByText('Running 20 min late')).toBeVisible();
  await expect(row(page, 'Up next')).toContainText(/Men 400m.*in 30 min/);
  await expect(row(page, 'Men 400m')).toContainText('Expected 10:50');

  await api('POST /events/:id/delay', { id: quarter, body: { scheduledAt: at('11:05') } });
  await expect(row(page, 'Men 400m')).toContainText(/11:05\sAM.*Moved from 10:30\sAM$/);
  await expect(page.getByText('Running 35 min late')).toBeVisible();
  await expectAccessible(page);
  await row(page, 'Now').click();
  await expect(page).toHaveURL(new RegExp(`/events/${dash}`));
});

test("opens at what is on, jumps between days, and keeps the reader's place", async ({
  page,
  api,
  timedMeet,
  setTime,
}) => {
  const meet = await timedMeet();
  const races: string[] = [];
  for (let n = 0; n < 60; n++) {
    const scheduledAt = addMinutes(n < 40 ? at('09:00') : at('09:00', SATURDAY), (n % 40) * 10);
    const sessionId = n < 40 ? meet.sessionId : meet.secondDay;
    races.push(await meet.addEvent({ name: `Men Race ${n}.`, scheduledAt, sessionId }));
  }
  // Winners make the rows above uneven.
  for (const to of races.slice(0, 24).filter((_, n) => n % 3 !== 0)) {
    await meet.save([newRow(meet.cy, '12.00')], { to });
    await meet.publish(to);
  }
  await setTime(at('13:11'));
  await meet.save([newRow(meet.ada, '11.20')], { to: races[25] });
  await page.goto(meet.link);
  await expect(row(page, 'Men Race 25\\.')).toBeInViewport({ ratio: 1 });
  await expect(row(page, 'Men Race 23\\.')).not.toBeInViewport();
  await expect(dayAtTop(page)).toContainText('Friday');
  await expect(dayAtTop(page)).toBeInViewport();

  await row(page, 'Go to Sat').click();
  await expect(row(page, 'Men Race 40\\.')).toBeInViewport({ ratio: 1 });
  await expect(dayAtTop(page)).toContainText('Saturday');
  await expect(row(page, 'Go to Sat')).toHaveAttribute('aria-current', 'true');
  await row(page, 'Go to Fri').click();
  await expect(row(page, 'Men Race 0\\.')).toBeInViewport({ ratio: 1 });
  await row(page, 'Go to what is on now').click();
  await expect(row(page, 'Men Race 25\\.')).toBeInViewport({ ratio: 1 });

  // The list holds its rows still only once a jump has settled.
  await page.waitForTimeout(600);
  const place = await topOf(page, 'Men Race 25\\.');
  await meet.save([newRow(meet.ben, '11.40')], { to: races[24] });
  await meet.publish(races[24]);
  await api('DELETE /events/:id', { id: races[3] });
  await meet.publish(races[25]);
  await expect(row(page, 'Men Race 25\\.')).toContainText('Ada Moss');
  await expect.poll(async () => Math.abs((await topOf(page, 'Men Race 25\\.')) - place)).toBeLessThan(2);
});

test('filters by gender, track or field, and school', async ({ page, api, timedMeet }) => {
  const meet = await timedMeet();
  const dash = await meet.addEvent();
  const shot = await meet.addEvent({ name: 'Men Shot Put', kind: 'field' });
  await meet.addEvent({ name: 'Women 200m', gender: 'women' });
  const enter = (id, ...entries) => api('PUT /events/:id/entries', { id, body: { entries } });
  await enter(dash, { athleteId: meet.ada, heat: 2, lane: 4 }, { athleteId: meet.ben, heat: 1, lane: 3 });
  await enter(shot, { athleteId: meet.ben });
  await page.goto(meet.link);
  const listed = row(page, '(Men|Women) ');
  const toggle = (name: string) => page.getByRole('checkbox', { name, exact: true }).click();

  await row(page, 'Filter').click();
  await toggle('Women');
  await expect(listed).toHaveText([/Women 200m/]);
  await toggle('Field');
  await row(page, 'Clear filters').click();
  await expect(listed).toHaveCount(3);
  await toggle('Field');
  await expect(listed).toHaveText([/Shot Put/]);
  await toggle('Track');
  await expect(listed).toHaveCount(2);
  await row(page, 'School: All').click();
  await row(page, 'Alder High').click();
  await expect(listed).toHaveText([/Men 100m.*2 entered.*Ada MossHeat 2 · Lane 4$/]);
  await expectAccessible(page);

  await listed.click();
  await expect(page.getByRole('group', { name: /^Ben Oak, Birch High, .*Lane 3/ })).toBeVisible();
});

test('groups a multi, links a prelim to its final, and shows winners', async ({ page, timedMeet }) => {
  const meet = await timedMeet();
  const parentMultiId = await meet.addEvent({ name: 'Men Decathlon', kind: 'multi' });
  await meet.addEvent({ name: 'Men Decathlon 400m', kind: 'multi_part', parentMultiId });
  const prelim = await meet.addEvent({ round: 'prelim' });
  await meet.addEvent({ name: 'Men Decathlon Long Jump', kind: 'multi_part', parentMultiId });
  const final = await meet.addEvent({ scheduledAt: at('14:15', SATURDAY), sessionId: meet.secondDay });
  await meet.save([newRow(meet.ada, '11.20'), newRow(meet.ben, '10.95')], { to: prelim });
  await page.goto(meet.link);

  await expect(row(page, 'Men 100m Prelims')).toContainText('In progress');
  await expect(row(page, 'Men 100m Prelims')).not.toContainText('Ben Oak');
  await meet.publish(prelim);
  await expect(row(page, 'Men 100m Prelims')).toContainText(/Scored.*Ben Oak.*10\.95/);
  const order = ['Men Decathlon,', 'Men Decathlon 400m', 'Men Decathlon Long Jump', 'Men 100m Prelims'];
  const tops = await Promise.all(order.map((name) => topOf(page, name)));
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
  await expect(row(page, 'Final of Men 100m Prelims')).toContainText('Sat 2:15');
  await row(page, 'Final of Men 100m Prelims').click();
  await expect(page).toHaveURL(new RegExp(`/events/${final}`));
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('reopens, and still gives calendar files', async ({ page, context, timedMeet }) => {
    const meet = await timedMeet();
    const race = await meet.addEvent({ name: 'Men 3200m', scheduledAt: at('21:30') });
    await meet.addEvent({ name: 'Men 800m' });
    await page.goto(meet.link);
    await expect(row(page, 'Men 3200m')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('Men 3200m'));
    await context.setOffline(true);
    await page.reload();
    await expect(page.getByText(/^Offline, updated/)).toBeVisible();

    async function download(button: string) {
      const [file] = await Promise.all([page.waitForEvent('download'), row(page, button).click()]);
      expect(file.suggestedFilename()).toMatch(/\.ics$/);
      return readFile(await file.path(), 'utf8');
    }
    await row(page, 'Add Men 3200m to calendar').click();
    const one = await download('Add this event');
    expect(one).toMatch(/^BEGIN:VCALENDAR\r\n.*END:VCALENDAR\r\n$/s);
    expect(one).toContain(`UID:${race}`);
    expect(one).toContain('DTSTART:20270515T043000Z');
    await row(page, 'Close').click();
    await row(page, 'Add Alder Invitational to calendar').click();
    expect((await download('Add these 2 events')).match(/BEGIN:VEVENT/g)).toHaveLength(2);
    expect(await download('Add the meet')).toContain('DTEND;VALUE=DATE:20270516');
  });
});

test('clips nothing on a small phone with 200% text', async ({ page, timedMeet }) => {
  const meet = await timedMeet();
  await meet.addEvent({ name: 'Men 3000m Steeplechase Invitational Championship Section', round: 'prelim' });
  await page.setViewportSize({ width: 320, height: 1000 });
  await enlargeText(page, 2);
  await page.goto(meet.link);
  await expect(row(page, 'Men 3000m')).toBeVisible();
  await expectNothingClipped(page);
});
