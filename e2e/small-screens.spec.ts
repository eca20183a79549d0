import type { Page } from '@playwright/test';
import {
  enlargeText,
  enterMeet,
  expect,
  expectNothingClipped,
  generateChampionship,
  generateCrossCountry,
  saveArrivals,
  test,
} from './support';

test.use({ viewport: { width: 320, height: 700 } });

const button = (page: Page, name: RegExp) => page.getByRole('button', { name }).first();
const LONG_WORD = 'Wolfeschlegelsteinhausenbergerdorff';

test('the schedule opens with no hole beneath the event that is on', async ({ page, api }) => {
  const plan = generateChampionship({ divisions: 2 });
  const done = Math.floor(plan.contests.length * 0.8);
  await enterMeet(api, plan, plan.contests.slice(0, done));
  await saveArrivals(api, plan.contests[done], plan.contests[done].arrivals);
  await page.goto(`/meets/${plan.meet.id}?tab=schedule`);

  const slot = (name: RegExp) => button(page, name).boundingBox();
  await expect
    .poll(async () => {
      const on = await slot(/^Boys 4x100m Relay · Class 1A/);
      const next = await slot(/^Girls 4x100m Relay · Class 2A/);
      return Math.abs(next.y - on.y - on.height);
    })
    .toBeLessThan(20);
});

test('long names in large text push no figure or button off the screen', async ({ page, api }) => {
  const plan = generateCrossCountry({ runners: 14, genders: ['women'] });
  const [{ event }] = plan.contests;
  for (const named of [event, ...plan.sessions, ...plan.schools]) named.name += ` ${LONG_WORD}`;
  for (const athlete of plan.athletes) athlete.last = LONG_WORD;
  await enterMeet(api, plan);
  await enlargeText(page, 2);

  for (const path of [
    'reports/medals',
    'reports/podium',
    'reports/sessions',
    `schools/${plan.schools[0].id}`,
  ]) {
    await page.goto(`/meets/${plan.meet.id}/${path}`);
    await expect(page.getByRole('main').getByText(LONG_WORD).first()).toBeVisible();
    await expectNothingClipped(page);
  }
  await page.goto(`/events/${event.id}`);
  await page.getByRole('radio', { name: 'Top 7' }).click();
  await expect(page.getByText('Team pl.').first()).toBeVisible();
  await expectNothingClipped(page);
});
