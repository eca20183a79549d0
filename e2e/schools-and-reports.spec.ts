import { createSmallMeet, expect, expectAccessible, newRow, test } from './support';

test('a followed school is tinted, and is known by another spelling at its next meet', async ({
  page,
  api,
}) => {
  const [first, next] = [await createSmallMeet(api), await createSmallMeet(api)];
  await api('PUT /schools/:id', { id: first.alder, body: { name: "St. Mary's H.S." } });
  await api('PUT /schools/:id', { id: next.alder, body: { name: 'St Marys High School' } });
  await api('PUT /schools/:id', { id: next.birch, body: { name: 'St Marys Prep' } });
  await first.save([newRow(first.ada, '10.91'), newRow(first.ben, '11.02')]);
  await first.publish();

  await page.goto(`/events/${first.eventId}`);
  await page.getByRole('button', { name: /Ada Moss/ }).click();
  await page.getByRole('button', { name: 'School page' }).click();
  await expect(page.getByRole('button', { name: /^1st, Ada Moss/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Ben Oak/ })).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Follow' }).click();
  await expect(page.getByRole('button', { name: /Ada Moss.*a school you follow/ })).toBeVisible();
  await expectAccessible(page);

  await page.goto(`/meets/${next.id}`);
  await expect(page.getByRole('button', { name: /^Following: / })).toHaveCount(1);
  await page.getByRole('button', { name: 'Following: St Marys High School' }).click();
  await page.getByRole('checkbox', { name: 'Following' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Following: / })).toHaveCount(0);
});

test("the roster leads to an athlete's results, relays included, and what they are still entered in", async ({
  page,
  api,
}) => {
  const meet = await createSmallMeet(api);
  await api('PUT /athletes/:id', { id: meet.ada, body: { grade: '11' } });
  const relayId = await meet.addEvent({ name: 'Men 4x100m Relay' });
  await meet.save([{ relay: { schoolId: meet.alder, athleteIds: [meet.ada, meet.cy] }, markText: '44.10' }], {
    to: relayId,
  });
  await api('PUT /events/:id/entries', {
    id: meet.eventId,
    body: { entries: [{ athleteId: meet.ada, heat: 2, lane: 5 }] },
  });

  await page.goto(`/meets/${meet.id}/schools/${meet.alder}`);
  await page.getByRole('tab', { name: 'Roster' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /Ada Moss.*Men · Grade 11/ }).click();
  await expect(page.getByRole('button', { name: /Alder High A, 44.10/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Men 100m.*Heat 2 · Lane 5/ })).toBeVisible();
  await expectAccessible(page);
});

test('the reports follow official places, change live, and filter offline', async ({
  page,
  context,
  api,
}) => {
  const meet = await createSmallMeet(api);
  const standard = {
    eventName: '100m',
    gender: 'men',
    scope: 'facility',
    markText: '11.00',
    holder: 'J. Hale',
    year: 2019,
  };
  await api('POST /meets/:id/records', { id: meet.id, body: standard });
  await meet.save([
    newRow(meet.ada, '10.91'),
    newRow(meet.ben, '11.02'),
    newRow(meet.dev, '11.02'),
    newRow(meet.cy, '11.30'),
  ]);
  const open = (report: string) => page.getByRole('button', { name: report }).click();
  const back = () => page.getByRole('button', { name: 'Back' }).click();
  await page.goto(`/meets/${meet.id}?tab=reports`);
  await expectAccessible(page);

  await open('Medal Count');
  await expect(page.getByText('Events count here as soon as they are official.')).toBeVisible();
  await meet.publish();
  await expect(
    page.getByRole('button', { name: '1st, Alder High, 1 gold, 0 silver, 0 bronze' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: '2nd, Birch High, 0 gold, 2 silver, 0 bronze' }),
  ).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Women' }).click();
  await expect(page.getByRole('button', { name: /gold,/ })).toHaveCount(0);
  await page.getByRole('radio', { name: 'Combined' }).click();
  for (const [report, line] of [
    ['Podium Report', 'Share the podium of Men 100m'],
    ['Record Report', /^Facility record, .*10.91, Previous 11.00/],
    ['Session Report', /Men 100m.*Scored/],
  ]) {
    await back();
    await open(report);
    await expect(page.getByRole('button', { name: line })).toBeVisible();
    await expectAccessible(page);
  }
});
