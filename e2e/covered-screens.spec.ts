import { enterMeet, expect, generateChampionship, test } from './support';

test('a covered list draws no more rows, and returns current and where it was left', async ({
  page,
  api,
}) => {
  const plan = generateChampionship();
  await enterMeet(api, plan);
  await page.goto(`/meets/${plan.meet.id}?tab=results`);
  const cards = page.locator('[aria-label*="Scored"]');
  const first = await cards.first().getAttribute('aria-label');
  await cards.first().hover();
  await page.mouse.wheel(0, 1_000);
  await expect(cards.first()).not.toHaveAttribute('aria-label', first!);
  const label = await cards.nth(4).getAttribute('aria-label');
  const card = page.getByRole('button', { name: label!, exact: true });
  await card.hover();
  const { y } = (await card.boundingBox())!;
  await card.click();

  await api('PUT /meets/:id', { id: plan.meet.id, body: { name: 'Renamed meanwhile' } });
  await expect(page.getByText('Renamed meanwhile').filter({ visible: true })).toBeVisible();
  expect(await cards.count()).toBeLessThan(plan.contests.length / 2);

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Renamed meanwhile' })).toBeVisible();
  await expect.poll(async () => (await card.boundingBox())?.y).toBeCloseTo(y, -1);
});
