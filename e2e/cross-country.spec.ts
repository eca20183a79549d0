import { saveArrivals, expect, expectAccessible, generateCrossCountry, setUpMeet, test } from './support';

test('splits appear as they are saved, and team scores build up as provisional', async ({ page, api }) => {
  const plan = generateCrossCountry({ runners: 35, genders: ['women'] });
  const [race] = plan.contests;
  await setUpMeet(api, plan);
  await page.goto(`/events/${race.event.id}`);
  await expect(page.getByRole('heading', { name: 'Start list' })).toBeVisible();

  await saveArrivals(api, race, race.arrivals.slice(0, 3));
  await expect(page.getByRole('heading', { name: 'On the course' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: `Mile 1 ${race.arrivals[0].splits[0].elapsedText} 1st` }),
  ).toBeVisible();

  await page.getByRole('radio', { name: 'Teams' }).click();
  await expect(page.getByText('No team scores yet')).toBeVisible();
  await saveArrivals(api, race, race.arrivals);
  await expect(page.getByText('Provisional')).toBeVisible();
  await expect(page.getByRole('button', { name: /^1st, .* points, Team time/ })).toBeVisible();
  await expectAccessible(page);

  await api('POST /events/:id/publish', { id: race.event.id });
  await expect(page.getByText('Provisional')).toBeHidden();
});

test('a runner shows splits, places gained, pace and a chart, and the list narrows to a school', async ({
  page,
  realMeet,
}) => {
  const meet = await realMeet('xc-college-men-km-splits');
  const [winner] = meet.results[meet.events[0].id].rows;
  await page.goto(`/events/${meet.events[0].id}`);

  const row = page.getByRole('button', { name: /^1st, / });
  await expect(row).toHaveAccessibleName(
    new RegExp(`1 km ${winner.splits[0].elapsedText}.*7 km ${winner.splits[3].elapsedText}`),
  );
  await expect(page.getByText('▲▼ since 1 km')).toBeVisible();
  await expectAccessible(page);

  await row.click();
  await expect(page.getByRole('heading', { name: 'Pace per mile' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Place through the race, 1 km .* Finish 1st$/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Close' }).click();

  const school = meet.schools.find(({ id }) => id !== winner.schoolId);
  await page.getByRole('button', { name: 'School: All schools' }).click();
  await page.getByLabel('Find a school').fill(school.name.toUpperCase());
  await page.getByRole('dialog').getByRole('button', { name: school.name }).first().click();
  await expect(row).toBeHidden();
  await expect(page.getByRole('button', { name: `, ${school.name}, ` }).first()).toBeVisible();
});

test('a tie says how it was broken, and each score leads to its runners', async ({ page, realMeet }) => {
  const meet = await realMeet('xc-hs-boys-sixth-runner-tie');
  await page.goto(`/meets/${meet.meet.id}`);
  await page.getByRole('tab', { name: 'Team Scores' }).click();
  await page.getByRole('button', { name: /^1st, .*53 points.*Tie broken by the sixth runner/ }).click();
  await expect(page.getByText('3 + 10 + 11 + 13 + 16 = 53 pts')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Displacers' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /Team place 3$/ }).click();
  await page.getByRole('radio', { name: 'Top 7' }).click();
  await expect(page.getByRole('group', { name: /Team place 16, Scorer$/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /Team place 20, Displacer$/ })).toBeVisible();
  await expectAccessible(page);
});

test("a school's page gives its score in the race, and no place points", async ({ page, api, server }) => {
  const plan = generateCrossCountry({ runners: 21, genders: ['women'] });
  const [race] = plan.contests;
  await setUpMeet(api, plan);
  await saveArrivals(api, race, race.arrivals);
  const meet = await server.spectator('GET /meets/:id/snapshot', { id: plan.meet.id });
  const [{ schoolId, score }] = meet.results[race.event.id].teams;

  await page.goto(`/meets/${plan.meet.id}/schools/${schoolId}`);
  await expect(page.getByText(`1st · ${score} points · Provisional`)).toBeVisible();
  await api('POST /events/:id/publish', { id: race.event.id });
  const line = page.getByText(`1st · ${score} points`, { exact: true });
  await expect(line).toBeVisible();
  await expect(page.getByText(/\d pts?$/)).toHaveCount(0);
  await line.click();
  await expect(page.getByRole('heading', { name: 'Scorers' })).toBeVisible();
  await expectAccessible(page);

  await page.goto(`/meets/${plan.meet.id}/scores/women/${schoolId}`);
  await expect(page.getByText(`= ${score} pts`)).toBeVisible();
});

test('Team Scores opens on the race that has been run', async ({ page, api }) => {
  const plan = generateCrossCountry({ runners: 14, genders: ['women', 'men'] });
  await setUpMeet(api, plan);
  await saveArrivals(api, plan.contests[0], plan.contests[0].arrivals);
  await page.goto(`/meets/${plan.meet.id}?tab=scores`);
  await expect(page.getByRole('radio', { name: 'Women' })).toBeChecked();
});
