import { meetForEntry } from '../server/test/support/entry-meet';
import { expect, expectAccessible, signIn, test } from './support';
import { enlargeText } from './support/large-text';
import { ResultEntryPage } from './support/result-entry';

const [ADA, BEA, CLEO] = ['Ada Moss', 'Bea Reed', 'Cleo Stone'];
const HIGH_JUMP = { name: 'High Jump', kind: 'field' } as const;
const SAVES = { route: 'POST /events/:id/results' };

test('an eight-lane heat takes one mark and one keystroke a row', async ({ api, timerPage }) => {
  const meet = await meetForEntry(api, {}, { entered: 8 });
  const entry = await new ResultEntryPage(timerPage).open(meet);
  await entry.field('Wind, Heat 1').click();
  await entry.keys('18');
  await timerPage.keyboard.type('1241');
  await expect(entry.line(ADA)).toContainText('Reads 12.41 s');
  await expectAccessible(timerPage);

  // 1241 is typed; from here on each row is its digits and one key.
  await timerPage.keyboard.press('Enter');
  for (const [index, keys] of ['1215', '1302', 'dns', '1288', '1263', '1350', '1299'].entries()) {
    await timerPage.keyboard.type(keys);
    await timerPage.keyboard.press(index % 2 ? 'Tab' : 'Enter');
  }
  await entry.expectAllSaved();
  expect((await meet.stored()).join(', ')).toBe(
    '1 Bea 12.15, 2 Ada 12.41, 3 Faye 12.63, 4 Eve 12.88, 5 Hope 12.99, 6 Cleo 13.02, 7 Gwen 13.50, - Dora DNS',
  );
  expect((await meet.stored('wind')).filter((row) => row.endsWith(' 1.8'))).toHaveLength(8);

  await timerPage.keyboard.press('Shift+Tab');
  await timerPage.keyboard.press('Enter');
  await expect(entry.dialog()).toContainText('Points to be awarded');
});

test('a DQ, its undoing and a corrected mark each move the points', async ({ api, timerPage }) => {
  const meet = await meetForEntry(api, HIGH_JUMP);
  const entry = await new ResultEntryPage(timerPage).open(meet);
  await entry.markField(ADA).click();
  for (const keys of ['180', '175', '170']) await entry.keys(keys);
  await entry.toggle(ADA, 'DQ');
  await entry.setDetails(ADA, { 'Note for spectators': 'Jumped out of turn' });
  await entry.previewPublish();
  await expect(entry.dialog()).toContainText('makes the whole meet public');
  await expect(entry.dialog().getByRole('group', { name: `1st, ${BEA}, 1.75, 10 pts` })).toBeVisible();
  await expectAccessible(timerPage);
  await entry.confirmPublish();
  expect(await meet.stored('points')).toEqual(['1 Bea 10', '2 Cleo 8', '- Ada 0']);

  await entry.correct();
  await entry.toggle(ADA, 'DQ');
  await entry.publish();
  expect(await meet.stored('points')).toEqual(['1 Ada 10', '2 Bea 8', '3 Cleo 6']);

  await entry.correct();
  await entry.enterMark(ADA, '165');
  await entry.publish();
  expect(await meet.stored('points')).toEqual(['1 Bea 10', '2 Cleo 8', '3 Ada 6']);

  await entry.correct();
  await expect(entry.line(ADA)).toContainText('Jumped out of turn');
  await entry.toggle(BEA, 'NH');
  await entry.undo();
  await entry.expectAllSaved();
  await entry.button('History').click();
  await expect(entry.dialog()).toContainText(`${BEA}: NH → 1.75`);
  await expectAccessible(timerPage);
  const beforeCorrection = entry
    .dialog()
    .locator('div', { hasText: /DQ.* → 1\.80/ })
    .filter({ has: entry.button(/^Restore to/) })
    .last();
  await beforeCorrection.getByRole('button').click();
  await entry.button('Restore these results').click();
  await expect(entry.markField(ADA)).toHaveValue('1.80');
});

test('doubtful marks, equal marks and odd places are all asked about', async ({ api, timerPage }) => {
  const meet = await meetForEntry(api, { name: 'Long Jump', kind: 'field' });
  const entry = await new ResultEntryPage(timerPage).open(meet);
  await entry.enterMark(ADA, '61');
  await expect(entry.line(ADA)).toContainText('61 m is not a possible mark');
  await expectAccessible(timerPage);
  expect(await meet.stored()).toEqual([]);

  await entry.enterMark(ADA, '510');
  await expect(entry.button('5 ft 10 in')).toBeVisible();
  await entry.button('5.10 m').click();
  await entry.keys('510');
  await entry.keys('490');
  await entry.previewPublish();
  await expect(entry.button('Publish as official')).toBeDisabled();
  await entry.dialog().getByRole('button', { name: BEA }).click();
  await entry.confirmPublish();
  expect(await meet.stored('points')).toEqual(['1 Bea 10', '2 Ada 8', '3 Cleo 6']);

  await entry.correct();
  await entry.setDetails(CLEO, { Place: '2' });
  await expect(entry.line(CLEO)).toContainText('Waiting for the places to agree');
  await entry.setDetails(ADA, { Place: '3' });
  await entry.previewPublish();
  await expect(entry.dialog()).toContainText(`${CLEO} (4.90) is placed ahead of ${ADA} (5.10)`);
});

test('rows outlive a dropped connection, a closed app and an expired token', async ({
  api,
  server,
  timer,
  timerPage,
}) => {
  const meet = await meetForEntry(api, {});
  const entry = await new ResultEntryPage(timerPage).open(meet);
  const outage = server.faults.fail({ route: /^POST/ });
  await entry.enterMark(ADA, '1241');
  await entry.field('Bib or name').fill('Zoe Hart');
  await entry.field('Bib or name').press('Enter');
  await entry.field('School').fill('Dunmore');
  await expectAccessible(timerPage);
  await entry.field('School').press('Enter');
  await expect(entry.markField('Zoe Hart')).toBeFocused();
  await entry.keys('1230');
  await entry.markField(BEA).fill('12:');

  await timerPage.reload();
  await expect(entry.markField(BEA)).toHaveValue('12:');
  await expect(entry.line(ADA)).toContainText('On this device');
  await entry.button('Publish').click();
  await expect(entry.dialog()).toContainText('3 rows have not reached the server');
  await expect(entry.button('Publish as official')).toBeDisabled();
  await entry.button('Close').click();

  await server.services.accounts.setPassword(timer.email, timer.password);
  outage.lift();
  await timerPage.getByLabel('Password', { exact: true }).fill(timer.password, { timeout: 30_000 });
  await entry.button('Sign in').click();
  await expect(entry.line('Zoe Hart')).toContainText('Saved');
  await expect(entry.line(ADA)).toContainText('Saved');
  await expect(entry.markField(BEA)).toHaveValue('12:');
});

test('unsent rows wait for their own timer, and go without Result Entry being open', async ({
  api,
  server,
  timer,
  timerPage,
}) => {
  const meet = await meetForEntry(api, {});
  const entry = await new ResultEntryPage(timerPage).open(meet);
  const outage = server.faults.fail(SAVES);
  await entry.enterMark(ADA, '1241');
  const switchTo = async (account) => {
    await timerPage.evaluate(() => {
      for (const key of Object.keys(localStorage)) if (key.includes('session.')) localStorage.removeItem(key);
    });
    await signIn(timerPage, account);
  };

  await switchTo(await server.newTimer());
  outage.lift();
  server.faults.seen.length = 0;
  await timerPage.goto('/');
  await expect(timerPage.getByRole('heading').first()).toBeVisible();
  await switchTo(timer);
  await expect.poll(meet.stored).toEqual(['1 Ada 12.41']);
  expect(server.faults.seen.filter((route) => route === SAVES.route)).toHaveLength(1);
});

test.describe('with no network at all', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a closed tab opens again on its rows, beside those of a second tab', async ({
    api,
    context,
    page,
    timer,
  }) => {
    const meet = await meetForEntry(api, {});
    await signIn(page, timer);
    const first = await new ResultEntryPage(page).open(meet);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    const second = await new ResultEntryPage(await context.newPage()).open(meet);
    await second.enterMark(BEA, '1215');
    await first.enterMark(ADA, '1241');
    await expect(second.markField(ADA)).toHaveValue('12.41');
    await Promise.all([first.page.close(), second.page.close()]);

    const reopened = await new ResultEntryPage(await context.newPage()).open(meet);
    await expect(reopened.page.getByText('2 rows unsent')).toBeVisible();
    await context.setOffline(false);
    await reopened.expectAllSaved();
    expect(await meet.stored()).toEqual(['1 Bea 12.15', '2 Ada 12.41']);
  });
});

test('a refusal keeps its row, and a clash shows both values', async ({ api, server, timerPage }) => {
  const meet = await meetForEntry(api, {});
  const entry = await new ResultEntryPage(timerPage).open(meet);
  server.faults.refuse(403, { ...SAVES, times: 1, message: 'This meet belongs to another timer' });
  await entry.enterMark(ADA, '1241');
  await expect(entry.line(ADA)).toContainText('This meet belongs to another timer');

  await entry.markField(BEA).fill('1215');
  const rows = [{ athleteId: meet.athletes[1]!.id, markText: '12.51', heat: 1, lane: 2 }];
  await api('POST /events/:id/results', { id: meet.eventId, body: { rows } });
  await entry.markField(BEA).press('Enter');
  await expect(entry.line(BEA)).toContainText(/Here: 12\.15.*\s*Other device: 12\.51/);
  await expectAccessible(timerPage);
  await entry.button('Keep mine').click();
  await entry.button('Send again').click();
  await entry.expectAllSaved();
  expect(await meet.stored()).toEqual(['1 Bea 12.15', '2 Ada 12.41']);
});

test('a row that the server keeps failing on says so, and holds back no other', async ({
  api,
  timerPage,
}) => {
  const meet = await meetForEntry(api, {});
  const entry = await new ResultEntryPage(timerPage).open(meet);
  await timerPage.route('**/api/events/*/results', (route) =>
    route.request().postData()?.includes('12.41')
      ? route.fulfill({ status: 500, json: { message: 'Something went wrong on the server' } })
      : route.continue(),
  );
  await entry.enterMark(ADA, '1241');
  await entry.enterMark(BEA, '1215');
  await expect.poll(meet.stored).toEqual(['1 Bea 12.15']);
  await expect(entry.line(ADA)).toContainText('Something went wrong on the server');
  await expectAccessible(timerPage);

  await timerPage.unrouteAll();
  await expect.poll(meet.stored, { timeout: 20_000 }).toEqual(['1 Bea 12.15', '2 Ada 12.41']);
  await entry.expectAllSaved();
});

test('typed attempts give the mark, and settle equal ones', async ({ api, timerPage }) => {
  const meet = await meetForEntry(api, { name: 'Long Jump', kind: 'field' });
  const entry = await new ResultEntryPage(timerPage).open(meet);
  const typeAttempts = async (name: string, text: string) => {
    await entry.openDetails(name);
    await entry.field('Attempts').fill(text);
    await expect(timerPage.getByText('The mark becomes 5.30 m.')).toBeVisible();
    await entry.field('Attempts').press('Enter');
  };
  await typeAttempts(ADA, '5.10 x 5.30');
  await typeAttempts(BEA, '5.30 5.20 p');
  await entry.expectAllSaved();
  expect(await meet.stored()).toEqual(['1 Bea 5.30', '2 Ada 5.30']);
  await expect(entry.line(ADA)).toContainText('5.10, FOUL, 5.30');
});

test('a long track race takes a mile split, which spectators see on opening the row', async ({
  api,
  timerPage,
  page,
}) => {
  const meet = await meetForEntry(api, { name: '3200m' });
  const entry = await new ResultEntryPage(timerPage).open(meet);
  await entry.openDetails(ADA);
  await expect(entry.field('Mile 2')).toHaveCount(0);
  await entry.field('Mile 1').fill('5:12.4');
  await entry.field('Mile 1').press('Enter');
  await expect.poll(() => meet.stored()).toHaveLength(1);

  await api('POST /meets/:id/publish', { id: meet.meetId });
  await page.goto(`/events/${meet.eventId}`);
  await page.getByRole('button', { name: new RegExp(ADA) }).click();
  await expect(page.getByText(/Mile 1\s+5:12.4/)).toBeVisible();
});

test('a chute takes bibs in order, splits before the finish, and a missed runner', async ({
  api,
  timerPage,
}) => {
  const meet = await meetForEntry(api, { name: '5K', kind: 'xc', distanceMiles: 3.107 }, { entered: 0 });
  const entry = await new ResultEntryPage(timerPage).open(meet);
  await timerPage.getByRole('radio', { name: 'Mile 2' }).click();
  await entry.finish('101', '1130');
  await timerPage.getByRole('radio', { name: 'Mile 1' }).click();
  await entry.field('Bib').click();
  for (const keys of ['101', '1140']) await entry.keys(keys);
  await expect(timerPage.getByText('Splits must increase')).toBeVisible();
  await entry.field('Time').fill('540');
  await entry.field('Time').press('Enter');
  await expect(entry.line(ADA)).toContainText('Mile 1 5:40 · Mile 2 11:30');

  await timerPage.getByRole('radio', { name: 'Finish' }).click();
  await entry.field('Bib').click();
  for (const keys of ['103', '1758', '101', '18024']) await entry.keys(keys);
  await timerPage.getByRole('checkbox', { name: 'Bibs only' }).click();
  await entry.field('Bib').click();
  for (const bib of ['105', '104', '104']) await entry.keys(bib);
  await expect(timerPage.getByText('Dora Vale is already recorded as 4th.')).toBeVisible();

  await entry.field('Bib').fill('102');
  await entry.field('Place').fill('2');
  await expectAccessible(timerPage);
  await entry.button('Insert as 2nd; the rest move down').click();
  await entry.markField('Eve Wren').focus();
  for (const time of ['1815', '1820']) await entry.keys(time);
  await entry.publish();
  expect(await meet.stored()).toEqual([
    '1 Cleo 17:58',
    '2 Bea NT',
    '3 Ada 18:02.4',
    '4 Eve 18:15',
    '5 Dora 18:20',
  ]);
});

test('hand times, decimal commas and lower-case statuses are read, and NT needs no letters', async ({
  api,
  timerPage,
}) => {
  const meet = await meetForEntry(api, {}, { entered: 7 });
  const entry = await new ResultEntryPage(timerPage).open(meet);
  await entry.markField(ADA).click();
  for (const keys of ['12.4H', '12,15', '12.6', 'fs']) await entry.keys(keys);
  await timerPage.getByRole('checkbox', { name: 'Hand times' }).click();
  await entry.markField('Eve Wren').fill('128');
  await expect(entry.line('Eve Wren')).toContainText('Reads 12.8 s, hand-timed');
  await entry.markField('Eve Wren').press('Enter');
  await entry.keys('dnf');
  await entry.openDetails('Gwen Nash');
  await entry.field('Place').fill('5');
  await timerPage.getByRole('switch', { name: 'Finished, but no time' }).click();
  await entry.button('Save').click();
  await expect(entry.markField('Gwen Nash')).toHaveValue('NT');
  await entry.expectAllSaved();
  expect((await meet.stored()).join(', ')).toBe(
    '1 Bea 12.15, 2 Ada 12.4h, 3 Cleo 12.6, 4 Eve 12.8h, 5 Gwen NT, - Faye DNF, - Dora FS',
  );
});

test('Details takes the wind of a jump, and moves a result to the right athlete', async ({
  api,
  timerPage,
}) => {
  const meet = await meetForEntry(api, { name: 'Long Jump', kind: 'field' });
  const entry = await new ResultEntryPage(timerPage).open(meet);
  await entry.enterMark(ADA, '170425');
  await entry.keys('1602');
  await entry.openDetails(ADA);
  await entry.field('Wind').fill('23');
  await entry.button('Switch between tailwind and headwind').click();
  const otherAthlete = entry.field('Wrong athlete? Move this result to');
  await otherAthlete.click();
  await entry.keys('102');
  await entry.button('Save').click();
  await expect(entry.dialog()).toContainText(`${BEA} already has a result`);
  await otherAthlete.click();
  await entry.keys('cleo');
  await entry.button('Save').click();
  await expect(entry.line(CLEO)).toContainText(/Wind .2\.3/);
  await expect(entry.markField(ADA)).toHaveValue('');
  await entry.expectAllSaved();
  expect(await meet.stored()).toEqual(['1 Cleo 17-04.25', '2 Bea 16-02']);
  expect((await meet.stored('wind'))[0]).toBe('1 Cleo -2.3');

  await entry.undo();
  await expect.poll(meet.stored).toEqual(['1 Ada 17-04.25', '2 Bea 16-02']);
});

test('a split point is added in kilometres, and Details corrects its splits', async ({ api, timerPage }) => {
  const meet = await meetForEntry(api, { name: '5K', kind: 'xc', distanceMiles: 3.107 }, { entered: 0 });
  const entry = await new ResultEntryPage(timerPage).open(meet);
  await entry.finish('101', '1802');
  await entry.finish('102', '1810');
  await entry.button('Split point').click();
  await entry.field('Distance from the start').fill('6');
  await expect(entry.button('Add split point')).toBeDisabled();
  await entry.field('Distance from the start').fill('2,5');
  await entry.button('Add split point').click();
  await expect(timerPage.getByRole('radio', { name: '2.5 km' })).toBeChecked();
  await expect(entry.dialog()).toBeHidden();
  await entry.finish('101', '850');
  await expect(entry.line(ADA)).toContainText('2.5 km 8:50');

  await entry.setDetails(BEA, { '2.5 km': '1840' });
  await expect(entry.dialog()).toContainText('is after the finish');
  await entry.field('2.5 km').fill('840');
  await entry.button('Save').click();
  await expect(entry.dialog()).toBeHidden();
  await entry.setDetails(ADA, { '2.5 km': '' });
  await expect(entry.line(ADA)).not.toContainText('8:50');
  await entry.expectAllSaved();
  const { rows } = await api('GET /events/:id/results', { id: meet.eventId });
  expect(rows.map(({ splits = [] }) => splits)).toMatchObject([[], [{ mile: 1.553, elapsedSec: 520 }]]);
});

test('a long mark shows whole on a small phone, with usual and doubled text', async ({ api, timerPage }) => {
  const meet = await meetForEntry(api, { name: 'Long Jump', kind: 'field' });
  await timerPage.setViewportSize({ width: 320, height: 568 });
  const entry = await new ResultEntryPage(timerPage).open(meet);
  await entry.enterMark(ADA, '200425');
  await entry.expectAllSaved();
  const hiddenWidth = () => entry.markField(ADA).evaluate((box) => box.scrollWidth - box.clientWidth);
  expect(await hiddenWidth()).toBe(0);
  await enlargeText(timerPage, 2);
  await entry.open(meet);
  await expect(entry.markField(ADA)).toHaveValue('20-04.25');
  expect(await hiddenWidth()).toBe(0);
});

test('rows are kept on a device whose storage is full', async ({ api, server, timerPage }) => {
  const meet = await meetForEntry(api, {}, { size: 100 });
  const entry = await new ResultEntryPage(timerPage).open(meet);
  await timerPage.waitForFunction(() => Object.values(localStorage).some((text) => text.includes('Moss')));
  await timerPage.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        // Full at this size; a smaller piece may fit.
      }
    }
  });
  server.faults.fail(SAVES);
  await entry.enterMark(ADA, '1241');
  await expect(entry.line(ADA)).toContainText('On this device');
  await timerPage.reload();
  await expect(entry.markField(ADA)).toHaveValue('12.41');
});

test('a relay takes a school, a letter and runners', async ({ api, timerPage }) => {
  const meet = await meetForEntry(api, { name: '4x400m Relay' }, { entered: 0 });
  const entry = await new ResultEntryPage(timerPage).open(meet);
  await entry.field('School').click();
  for (const letter of 'AB') {
    await entry.keys('ald');
    await expect(entry.markField(`Alder High ${letter}`)).toBeFocused();
    await entry.keys(letter === 'A' ? '40512' : '41560');
  }
  await entry.openDetails('Alder High B');
  await entry.field('Relay letter').fill('c');
  await entry.field('Add a runner').click();
  for (const query of ['104', 'ada']) await entry.keys(query);
  await expectAccessible(timerPage);
  await entry.button('Save').click();
  await expect(entry.line('Alder High C')).toContainText('Runners: Dora Vale, Ada Moss');
  await entry.expectAllSaved();
  expect(await meet.stored()).toEqual(['1 A 4:05.12', '2 C 4:15.60']);
});

test('a multi takes its marks in its parts, with hand points where the table has none', async ({
  api,
  timerPage,
}) => {
  const meet = await meetForEntry(api, { name: 'Pentathlon', kind: 'multi', order: 3 }, { entered: 2 });
  const part = { kind: 'multi_part', parentMultiId: meet.eventId } as const;
  await meet.addEvent({ ...part, name: '55m Hurdles', order: 1 });
  await meet.addEvent({ ...part, name: 'High Jump', order: 2 });
  const entry = await new ResultEntryPage(timerPage).open(meet);
  await entry.previewPublish();
  await expect(entry.dialog()).toContainText('Publish each part first: 55m Hurdles, High Jump');
  await entry.button('Close').click();

  await entry.button(/^55m Hurdles/).click();
  for (const [name, keys, points] of [
    [ADA, '912', '700'],
    [BEA, '950', '640'],
  ] as const) {
    await entry.enterMark(name, keys);
    await expect(entry.field(`Points for ${name}`)).toBeFocused();
    await entry.keys(points);
  }
  await entry.publish();
  await entry.button('Next event').click();
  await entry.enterMark(ADA, '150');
  await entry.enterMark(BEA, '165');
  await entry.publish();
  await entry.button('Next event').click();
  await expect(timerPage.getByRole('group', { name: `1st, ${BEA}, 1435` })).toBeVisible();
  await entry.publish();
  expect(await meet.stored('points')).toEqual(['1 Bea 10', '2 Ada 8']);
});
