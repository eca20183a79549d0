import type { Page } from '@playwright/test';
import { expect, generateCrossCountry, saveArrivals, setUpMeet, test } from './support';

/** The rows on the page, in reading order, with where each stands. */
const drawnRows = (page: Page) =>
  page.getByRole('button', { name: /^\d+(st|nd|rd|th), / }).evaluateAll((rows) =>
    rows.map((row) => {
      const [place, name] = row.ariaLabel!.split(', ');
      const { top, bottom } = row.getBoundingClientRect();
      return { place: parseInt(place), name, top, bottom };
    }),
  );

async function expectScreenFilled(page: Page, fromPlace: number) {
  await expect(async () => {
    const rows = await drawnRows(page);
    expect(rows[0].place).toBeGreaterThan(fromPlace);
    expect(rows[0].top).toBeLessThan(100);
    expect(rows.at(-1)!.bottom).toBeGreaterThan(page.viewportSize()!.height);
    expect(rows.length).toBeLessThan(30);
    expect(rows.slice(1).map(({ top }, above) => top - rows[above].bottom)).toEqual(
      rows.slice(1).map(() => 8),
    );
  }).toPass({ timeout: 15_000 });
}

test('a long list fills the screen wherever it is scrolled, and holds still as rows come above', async ({
  page,
  api,
}) => {
  const plan = generateCrossCountry({ runners: 400, genders: ['men'] });
  const [race] = plan.contests;
  const finishers = race.arrivals.filter(({ place }) => place).map(({ place, ...row }) => row);
  const [leaders, rest] = [finishers.slice(0, 40), finishers.slice(40)];
  await setUpMeet(api, plan);
  await saveArrivals(api, race, rest);
  await page.goto(`/events/${race.event.id}`);
  await page.getByRole('button', { name: /^1st, / }).hover();

  // A race lists its leaders a moment before the rest, and a scroll would stop at their end.
  const scroller = page.locator('[role=main] > div').last();
  await expect.poll(() => scroller.evaluate((list) => list.scrollHeight)).toBeGreaterThan(30_000);

  // Scroll events that come faster than the list redraws.
  const scrolled = await scroller.evaluate((list) => {
    for (let step = 0; step < 5; step++) {
      list.scrollTop += 300;
      list.dispatchEvent(new Event('scroll'));
    }
    return list.scrollTop;
  });
  expect(scrolled).toBe(1_500);

  await page.mouse.wheel(0, 20_000);
  await expectScreenFilled(page, 100);
  const watched = (await drawnRows(page)).find(({ top }) => top > 400)!;
  const now = async () => (await drawnRows(page)).find(({ name }) => name === watched.name);
  await saveArrivals(api, race, leaders);
  await expect.poll(async () => (await now())?.place).toBeGreaterThan(watched.place + 30);
  expect(Math.abs((await now())!.top - watched.top)).toBeLessThan(1);

  await page.setViewportSize({ width: 320, height: 1_400 });
  await expectScreenFilled(page, 100);

  await page.mouse.wheel(0, -1_000_000);
  await expect(page.getByRole('button', { name: /^1st, / })).toBeInViewport();
});

test('a tap on the open tab leads back to its first screen', async ({ page, api }) => {
  const plan = generateCrossCountry({ runners: 10, genders: ['men'] });
  await setUpMeet(api, plan);
  await page.goto(`/meets/${plan.meet.id}`);
  await expect(page.getByRole('heading', { name: plan.meet.name })).toBeVisible();
  await page.getByRole('tab', { name: 'Meets' }).click();
  await expect(page).toHaveURL('/');
});
