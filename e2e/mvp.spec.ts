import type { Page } from '@playwright/test';
import { athleteName, findById, mvpReport } from '@tfr/rules';
import {
  createSmallMeet,
  enlargeText,
  enterMeet,
  expect,
  expectAccessible,
  expectNothingClipped,
  generateChampionship,
  newRow,
  test,
} from './support';

const row = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

/** The rows from top to bottom. A recycled row can be anywhere in the document. */
const listed = (page: Page) =>
  row(page, '(Tied for )?\\d+(st|nd|rd|th), ').evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((each) => each.getAttribute('aria-label')),
  );

/** Ada wins the 100m and ties for 2nd in the shot, which Ben wins. Alder's relay wins. One event is to come. */
async function scoredMeet(api) {
  const meet = await createSmallMeet(api);
  const shot = await meet.addEvent({ name: 'Men Shot Put', kind: 'field' });
  const relay = await meet.addEvent({ name: 'Men 4x100m' });
  const mile = await meet.addEvent({ name: 'Men 1600m' });
  const tie = { place: 2, tied: true };
  await meet.save([newRow(meet.ada, '10.90'), newRow(meet.cy, '11.10')]);
  await meet.save(
    [newRow(meet.ben, '15.20'), newRow(meet.ada, '14.00', tie), newRow(meet.dev, '14.00', tie)],
    { to: shot },
  );
  const team = { schoolId: meet.alder, letter: 'A', athleteIds: [meet.ada, meet.cy] };
  await meet.save([{ id: crypto.randomUUID(), relay: team, markText: '43.10' }], { to: relay });
  for (const event of [meet.eventId, shot, relay]) await meet.publish(event);
  return { ...meet, shot, mile, link: `/meets/${meet.id}/reports/mvp` };
}

test('ranks athletes with their track and field points, and traces each total', async ({ page, api }) => {
  const meet = await scoredMeet(api);
  await page.goto(`/meets/${meet.id}?tab=reports`);
  await row(page, 'MVP Report').click();
  await expect
    .poll(() => listed(page))
    .toEqual([
      '1st, Ada Moss, Alder High, 17 points, Track 10, Field 7',
      '2nd, Ben Oak, Birch High, 10 points, Track 0, Field 10',
      '3rd, Cy Reed, Alder High, 8 points, Track 8, Field 0',
      '4th, Dev Sage, Birch High, 7 points, Track 0, Field 7',
    ]);
  await expect(page.getByText('After 3 of 4 events')).toBeVisible();
  await expect(row(page, '1st')).toContainText('Leading');
  const width = async (part: string) => (await row(page, '1st').getByTestId(part).boundingBox())!.width;
  expect((await width('trackPoints')) / (await width('fieldPoints'))).toBeCloseTo(10 / 7, 1);
  const isUncovered = await row(page, '1st')
    .getByTestId('trackPoints')
    .evaluate((bar) => {
      const { x, y, width, height } = bar.getBoundingClientRect();
      return document.elementFromPoint(x + width / 2, y + height / 2) === bar;
    });
  expect(isUncovered).toBe(true);
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Count relay legs' }).click();
  await expect(row(page, '2nd, Cy Reed')).toContainText('10.5');
  await row(page, '1st, Ada Moss, Alder High, 19.5 points').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('56% of the team’s score19.5 of 35 points');
  await expect(row(page, 'Men 100m, 1st, 10.90, 10 points')).toBeVisible();
  await expect(row(page, 'Men 4x100m, 1st, 43.10, 2.5 points, Relay leg')).toBeVisible();
  await expectAccessible(page);
  await row(page, 'Men Shot Put, Tied for 2nd, 14.00, 7 points').click();
  await expect(page).toHaveURL(new RegExp(`/events/${meet.shot}`));
  await expect(sheet).toBeHidden();
});

test('filters and sorts before the cut to 20, and shares what is shown', async ({ page, api }) => {
  const plan = generateChampionship();
  await enterMeet(api, plan);
  const view = await api('GET /meets/:id/snapshot', { id: plan.meet.id });
  const expectListed = (options) =>
    expect
      .poll(async () => (await listed(page)).map((label) => label!.split(', ')[1]))
      .toEqual(
        mvpReport(view, options).map(({ athleteId }) => athleteName(findById(view.athletes, athleteId)!)),
      );
  await page.setViewportSize({ width: 390, height: 4000 });
  await page.goto(`/meets/${plan.meet.id}/reports/mvp`);
  await expectListed({});
  expect(mvpReport(view).length).toBeGreaterThanOrEqual(20);
  expect(mvpReport(view, { ranks: Infinity }).length).toBeGreaterThan(60);

  await choose(page, 'Women');
  await expectListed({ gender: 'women' });
  await choose(page, 'Field');
  await expectListed({ gender: 'women', sort: 'fieldPoints' });
  await choose(page, 'Men');
  await choose(page, 'Track');
  const options = { gender: 'men', sort: 'trackPoints' } as const;
  await expectListed(options);
  const school = findById(view.schools, mvpReport(view, options)[0]!.schoolId)!;
  await row(page, 'School: All').click();
  await row(page, school.name).click();
  await expectListed({ ...options, schoolId: school.id });

  await row(page, 'Share the MVP Report').click();
  await expect(page).toHaveURL(/share\/mvp/);
  expect(Object.fromEntries(new URL(page.url()).searchParams)).toMatchObject({
    ...options,
    schoolId: school.id,
  });
});

test.describe('live and offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('follows a publish and a correction, then reopens offline', async ({ page, context, api }) => {
    const meet = await scoredMeet(api);
    await page.goto(meet.link);
    await expect(row(page, '1st, Ada Moss')).toBeVisible();
    const [first, second] = [newRow(meet.ben, '4:20.00'), newRow(meet.dev, '4:25.00')];
    await meet.save([first, second], { to: meet.mile });
    await meet.publish(meet.mile);
    await expect(row(page, '1st, Ben Oak, Birch High, 20 points')).toContainText('Top scorer');
    await expect(page.getByText('After 4 of 4 events')).toBeVisible();

    await meet.reopen(meet.mile);
    await expect(row(page, '2nd, Ben Oak, Birch High, 10 points')).toBeVisible();
    await meet.save([{ ...first, markText: 'DQ' }], { to: meet.mile });
    await meet.publish(meet.mile);
    await expect(row(page, 'Tied for 1st')).toHaveCount(2);

    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();
    await expect(page.getByText(/^Offline, updated/).filter({ visible: true })).toBeVisible();
    await choose(page, 'Field');
    await expect(row(page, '1st, Ben Oak')).toBeVisible();
  });
});

test('says when nobody has scored, and clips nothing with 200% text', async ({ page, api }) => {
  const meet = await createSmallMeet(api);
  await page.setViewportSize({ width: 320, height: 1600 });
  await enlargeText(page, 2);
  await page.goto(`/meets/${meet.id}/reports/mvp`);
  await expect(page.getByText('Athletes are ranked as soon as')).toBeVisible();
  await api('PUT /athletes/:id', { id: meet.ben, body: { last: 'Oluwaseun-Featherstonehaugh' } });
  await meet.save([newRow(meet.ada, '10.90'), newRow(meet.ben, '11.10')]);
  await meet.publish();
  await expect(row(page, '2nd, Ben')).toBeVisible();
  await expectNothingClipped(page);
});
