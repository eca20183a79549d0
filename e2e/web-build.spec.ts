import { enterMeet, expect, expectAccessible, generateChampionship, test } from './support';

test.use({ emptyServer: true });

test('the web build lists a meet, in a timer’s window and a spectator’s', async ({
  page,
  api,
  timerPage,
}) => {
  const plan = generateChampionship();
  await enterMeet(api, plan, plan.contests.slice(0, 6));
  for (const phone of [page, timerPage]) {
    await phone.goto('/');
    await expect(phone.getByText(plan.meet.name).first()).toBeVisible();
  }
  await expectAccessible(page);
});

test.describe('the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('answers for the app’s links and leaves the API alone', async ({ page }) => {
    await page.goto('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    expect((await page.goto('/sign-in'))?.fromServiceWorker()).toBe(true);
    expect(await (await page.goto('/api/health'))?.json()).toEqual({ ok: true });
  });
});
