import { expect, expectAccessible, test } from './support';

test("a multi's table gives each part's mark, points and record, and follows a reopened part", async ({
  page,
  api,
  realMeet,
}) => {
  const meet = await realMeet('multi-college-indoor-heptathlon');
  const multi = meet.events.find(({ kind }) => kind === 'multi');
  const vault = meet.events.find(({ name }) => name === 'Pole Vault');
  const standard = {
    eventName: 'Pole Vault',
    gender: 'men',
    scope: 'meet',
    markText: '2.00',
    holder: 'A. Moss',
    year: 2001,
  };
  await api('POST /meets/:id/records', { id: meet.meet.id, body: standard });

  await page.goto(`/events/${multi.id}`);
  await expect(page.getByRole('heading', { name: 'After 7 of 7 events' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^1st, .*4428, 10 points, 60m 7.39 749 pts, Long jump 6.14 617 pts/ }),
  ).toBeVisible();
  await expect(page.getByText(/pts · Record/)).toHaveCount(1);
  await expectAccessible(page);

  await api('POST /events/:id/reopen', { id: vault.id });
  await expect(page.getByRole('heading', { name: 'After 6 of 7 events' })).toBeVisible();
  await expect(page.getByText(/pts · Record/)).toHaveCount(0);

  await page.getByRole('button', { name: 'Pole vault', exact: true }).click();
  await expect(page.getByRole('button', { name: /4\.45, 746 points/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Overall standings' })).toBeVisible();
});
