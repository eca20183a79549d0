import { venueClock } from '@tfr/rules/venue-time';
import { createSmallMeet, newRow } from '../server/test/support';
import { expect, expectAccessible, test } from './support';
import { MeetSetupPage } from './support/meet-setup-page';
import { ResultEntryPage } from './support/result-entry';

const DAY = '2127-05-16';
const snapshotOf = (api, id) => api('GET /meets/:id/snapshot', { id });
const timetable = ({ meet, events }) =>
  events.map((event) => `${venueClock(event.scheduledAt, meet.timeZone).time} ${event.name}`);

test.describe('on an empty database', () => {
  test.use({ emptyServer: true });

  test('a meet goes from nothing to published team scores through the screens alone', async ({
    timerPage,
    page,
  }) => {
    const desk = new MeetSetupPage(timerPage);
    const entry = new ResultEntryPage(timerPage);
    const meetId = await desk.createMeet({ name: 'Alder Invitational', day: DAY });
    await desk.addSession('Morning');
    await desk.addEvent('Morning', 'Men 1600m', '10:30');
    await desk.setScoring('10, 8, 6');
    await desk.pasteAthletes(['Ada Moss, Alder High, M', 'Ben Oak, Birch High, M', 'Cy Reed, Alder High, M']);
    await desk.enter('Men 1600m', ['Ada Moss', 'Ben Oak', 'Cy Reed']);
    await desk.publishMeet();

    await page.goto(`/meets/${meetId}`);
    await page.getByRole('tab', { name: 'Team Scores' }).click();
    await desk.openResultEntry('Men 1600m');
    await entry.enterMark('Ada Moss', '4:21.50');
    await entry.enterMark('Ben Oak', '4:25.00');
    await entry.enterMark('Cy Reed', '4:30.25');
    await entry.publish();
    await expect(page.getByRole('button', { name: /^1st, Alder High, 16 points/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^2nd, Birch High, 8 points/ })).toBeVisible();

    await desk.press('Back');
    await expect(desk.row('Men 1600m')).toContainText('Scored');
    await desk.press('Import and export');
    await expect(timerPage.getByRole('heading', { name: 'Import and export' })).toBeVisible();
    await desk.press('Back');
    await desk.press('View as a spectator');
    await expect(timerPage.getByRole('tab', { name: 'Team Scores' })).toBeVisible();
    await desk.press('Back');
    await desk.press('Back');
    await expect(desk.row('Alder Invitational')).toContainText('Final');
  });
});

test('a meet of over 30 events is set up from a template and published in under 20 taps', async ({
  timerPage,
  server,
}) => {
  const desk = new MeetSetupPage(timerPage);
  const id = await desk.createMeet({ name: 'Template Open', day: DAY });
  await desk.addTemplate('High-school outdoor');
  await desk.publishMeet();
  expect(desk.taps).toBeLessThan(20);
  test.info().annotations.push({ type: 'taps', description: String(desk.taps) });

  const snapshot = await snapshotOf(server.spectator, id);
  expect(snapshot.meet).toMatchObject({ timeZone: 'America/Chicago', startDate: DAY, endDate: DAY });
  expect(snapshot.events).toHaveLength(36);
  expect(timetable(snapshot)[0]).toBe('09:00 Girls 4x800m Relay');
  await expectAccessible(timerPage);

  await desk.press('Add from template');
  await expect(desk.button('Nothing to add')).toBeDisabled();
  await desk.choose('Decathlon');
  await expectAccessible(timerPage);
  await desk.save('Add 11 events');
  const { events } = await snapshotOf(server.spectator, id);
  const decathlon = events.find((event) => event.kind === 'multi');
  expect(events.filter((event) => event.parentMultiId === decathlon.id)).toHaveLength(10);
});

test('the meet form finds the zone, keeps what was typed, and makes no twin on a retry', async ({
  timerPage: page,
  server,
  api,
}) => {
  const desk = new MeetSetupPage(page);
  await desk.press('New meet');
  await desk.press('Create meet');
  await expect(desk.text('Give the latitude')).toBeVisible();
  await expectAccessible(page);

  await desk.type('Meet name', 'Conference Cross Country');
  await desk.type('Venue', 'Pre’s Trail');
  await desk.choose('College');
  await desk.choose('Head to head');
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 44.0423, longitude: -123.0708 });
  await desk.press('Use my location');
  await expect(desk.box('Coordinates')).toHaveValue('44.0423, -123.0708');
  await expect(desk.box('Time zone')).toHaveValue('America/Los_Angeles');
  await desk.choose('Mountain');
  await desk.type('Coordinates', `44°02'32"N 123°04'15"W`);

  await desk.press('Back');
  await desk.confirm('Keep editing');
  await page.goBack();
  await desk.confirm('Keep editing');

  await desk.type('First day', DAY);
  await desk.type('Last day', '2127-06-16');
  await desk.press('Create meet');
  await expect(desk.text('A meet lasts at most 14 days').first()).toBeVisible();
  await desk.type('Last day', DAY);

  const lost = server.faults.loseAnswer({ route: 'POST /meets' });
  await desk.press('Create meet');
  await expect(desk.text('Can’t reach the server')).toBeVisible();
  lost.lift();
  await desk.save('Create meet');

  expect((await api('GET /timer/meets', {})).meets).toHaveLength(1);
  expect((await snapshotOf(api, desk.meetId)).meet).toMatchObject({
    name: 'Conference Cross Country',
    lng: expect.closeTo(-123.0708, 3),
    timeZone: 'America/Denver',
    xcTieBreak: 'head_to_head',
  });
});

test('a meet is copied with its records, and the draft is deleted after a question', async ({
  timerPage: page,
  api,
}) => {
  const meet = await createSmallMeet(api, { name: 'Alder 2127' });
  const desk = new MeetSetupPage(page);
  await desk.open(meet.id);
  await desk.tab('Scoring');
  await desk.press('Add record');
  await desk.type('Event name', '100 Meter Dash');
  await desk.choose('Men');
  await expect(desk.text('Applies to Men 100m.')).toBeVisible();
  await desk.type('Mark', '10.50');
  await desk.type('Holder', 'Lee Park');
  await expectAccessible(page);
  await desk.save();
  await meet.save([newRow(meet.ada, '10.41')]);
  await meet.publish();
  await expect(desk.text('was 10.50')).toBeVisible();

  await desk.press('Back');
  await expectAccessible(page);
  await desk.menu('Alder 2127', 'Copy meet');
  await desk.save('Create the copy');
  await expect(desk.row('Men 100m')).toContainText('Scheduled');
  const copy = await snapshotOf(api, desk.meetId);
  expect(copy.meet).toMatchObject({ name: 'Alder 2128', startDate: '2128-05-14', status: 'draft' });
  expect(copy.records).toMatchObject([{ markText: '10.41', holder: expect.stringContaining('Ada Moss') }]);

  await desk.press('Back');
  await desk.menu('Alder 2128', 'Delete draft');
  await desk.confirm('Delete draft');
  await expect(desk.row('Alder 2128')).toHaveCount(0);
  expect((await api('GET /timer/meets', {})).meets.map(({ name }) => name)).toEqual(['Alder 2127']);
});

test('a pasted roster shows its bad lines and makes no twins; athletes are entered by bib', async ({
  timerPage: page,
  api,
}) => {
  const meet = await createSmallMeet(api);
  const desk = new MeetSetupPage(page);
  const sheet =
    'Name\tSchool\tSex\tBib\nAda Moss\tAlder High\tM\t1\nEli Fox\tCedar\tM\t12\nGus Hale\tCedar\t?9\t13';
  await desk.open(meet.id);
  await desk.tab('Athletes');
  await desk.press('Paste athletes');
  await desk.type('Rows from a spreadsheet', sheet);
  await expect(desk.text('Line 4 is left out')).toBeVisible();
  await expectAccessible(page);
  await desk.press('Save 2 athletes');
  await expect(desk.button('Save athletes')).toBeDisabled();
  await desk.type('Rows from a spreadsheet', sheet.replace('?9', 'M'));
  await desk.save('Save 1 athlete');

  await desk.press('Add an athlete to Cedar');
  for (const name of ['Ivy', 'Jo']) {
    await expect(desk.box('First name')).toBeFocused();
    await page.keyboard.type(name);
    await page.keyboard.press('Tab');
    await page.keyboard.type('Kerr\n');
    await expect(desk.box('First name')).toHaveValue('');
  }
  await expectAccessible(page);
  await desk.press('Back');
  const roster = await meet.snapshot();
  expect([roster.athletes.length, roster.schools.length]).toEqual([8, 3]);

  await desk.tab('Events');
  await desk.menu('Men 100m', 'Entries');
  await desk.box('Name, bib or school').pressSequentially('13\n99\n');
  await expect(desk.text('nobody was added')).toBeVisible();
  await page.keyboard.type('1\n');
  await desk.press('All 2 of Birch High');
  await expectAccessible(page);
  await desk.tab('Start list');
  await desk.type('Lane of Gus Hale', '2');
  await expect(desk.button('Save 4 entries')).toBeDisabled();
  await desk.type('Lane of Gus Hale', '8');
  await expectAccessible(page);

  await api('PUT /events/:id/entries', { id: meet.eventId, body: { entries: [{ athleteId: meet.cy }] } });
  await desk.press('Keep mine');
  await desk.save('Save 4 entries');
  const { entries, athletes } = await meet.snapshot();
  const lastName = (id) => athletes.find((athlete) => athlete.id === id).last;
  expect(entries[meet.eventId].map(({ athleteId, lane }) => `${lane} ${lastName(athleteId)}`)).toEqual([
    '2 Moss',
    '3 Oak',
    '4 Sage',
    '8 Hale',
  ]);
});

test('races are reordered around the field events, and a late session is pushed back', async ({
  timerPage: page,
  api,
}) => {
  const meet = await createSmallMeet(api);
  await meet.addEvent({ name: 'Men Shot Put', kind: 'field' });
  await meet.addEvent({ name: 'Men 200m' });
  await meet.addEvent({ name: 'Men 400m' });
  const desk = new MeetSetupPage(page);
  await desk.open(meet.id);

  await desk.menu('Morning', 'Reorder events');
  await desk.press('Pick up Men 400m');
  await desk.press('Put it in the place of Men 100m');
  await desk.press('Move Men 200m up');
  await expectAccessible(page);
  await desk.save('Save order');
  expect(timetable(await meet.snapshot())).toEqual([
    '10:00 Men 400m',
    '10:10 Men Shot Put',
    '10:20 Men 200m',
    '10:30 Men 100m',
  ]);

  await desk.menu('Men 200m', 'Push back');
  await desk.type('Minutes', '25');
  await expectAccessible(page);
  await desk.save('Move events');
  await desk.addEvent('Morning', 'Women 4x400m Relay', '00:20');
  const snapshot = await meet.snapshot();
  expect(timetable(snapshot).slice(1)).toEqual([
    '10:10 Men Shot Put',
    '10:45 Men 200m',
    '10:55 Men 100m',
    '00:20 Women 4x400m Relay',
  ]);
  expect(snapshot.events.at(-1)).toMatchObject({
    gender: 'women',
    relay: true,
    scheduledAt: '2127-05-17T05:20:00.000Z',
  });
});

test('a final is filled from its prelims once the tie for the last spot is settled', async ({
  timerPage: page,
  api,
}) => {
  const meet = await createSmallMeet(api);
  const { ada, ben, cy, dev } = meet;
  const prelim = await meet.addEvent({ name: 'Men 100 Meters', round: 'prelim' });
  const [first, second] = [{ heat: 1 }, { heat: 2 }];
  await meet.save(
    [
      newRow(ada, '10.70', first),
      newRow(ben, '10.90', first),
      newRow(cy, '10.60', second),
      newRow(dev, '10.90', second),
    ],
    { to: prelim },
  );
  await meet.publish(prelim);
  const desk = new MeetSetupPage(page);
  await desk.open(meet.id);

  await desk.menu('Men 100m', 'Fill from prelims');
  await desk.type('Top places per heat', '1');
  await desk.type('Next best marks', '1');
  await expect(desk.text('Tie for the last spot')).toBeVisible();
  await expect(desk.button('Save 2 entries')).toBeDisabled();
  await expectAccessible(page);
  await desk.tick('Dev Sage');
  await desk.save('Save 3 entries');
  expect((await meet.snapshot()).entries[meet.eventId]).toMatchObject([
    { athleteId: dev, lane: 3 },
    { athleteId: cy, lane: 4 },
    { athleteId: ada, lane: 5 },
  ]);
});

test('a change to official figures is confirmed, and official results cannot be deleted', async ({
  timerPage: page,
  api,
}) => {
  const meet = await createSmallMeet(api);
  await meet.save([newRow(meet.ada, '10.70'), newRow(meet.ben, '10.90')]);
  await meet.publish();
  const points = async () => (await meet.results()).rows.map((row) => row.points);
  const desk = new MeetSetupPage(page);
  await desk.open(meet.id);

  await desk.tab('Scoring');
  await desk.press('Edit scoring');
  await desk.type('Points by place', '5-8');
  await desk.press('Save');
  await expect(desk.text('A place cannot score more')).toBeVisible();
  await expectAccessible(page);
  await desk.choose('Dual 5-3-1');
  await desk.press('Save');
  await expect(page.getByRole('dialog')).toContainText('Men 100m');
  await desk.confirm('Cancel');
  expect(await points()).toEqual([10, 8]);
  await desk.press('Save');
  await desk.save('Go ahead');
  expect(await points()).toEqual([5, 3]);

  await desk.tab('Schools');
  await desk.press(/^Birch High/);
  await expectAccessible(page);
  await desk.press('Delete school');
  await desk.confirm('Delete school');
  await expect(desk.text('would take official results with it')).toBeVisible();
  await meet.reopen();
  await desk.press('Delete school');
  await desk.confirm('Delete school');
  await expect(page.getByRole('dialog')).toContainText('2 athletes and 1 result');
  await desk.save('Go ahead');
  await expect(desk.button(/^Birch High/)).toHaveCount(0);
});

test('a timer changes their password, and is warned of unsent rows on signing out', async ({
  timerPage: page,
  timer,
  server,
  api,
}) => {
  const meet = await createSmallMeet(api);
  await api('PUT /events/:id/entries', { id: meet.eventId, body: { entries: [{ athleteId: meet.ada }] } });
  const desk = new MeetSetupPage(page);
  await desk.press('Account');
  await desk.confirm(/Change password/);
  await desk.type('Current password', 'not the password');
  await desk.type('New password', 'a longer password');
  await desk.press('Change password');
  await expect(page.getByRole('alert').first()).toContainText(/password/i);
  await desk.type('Current password', timer.password);
  await desk.press('Change password');
  await expect(desk.text('Your password is changed.')).toBeVisible();
  await server.spectator('POST /auth/login', { body: { email: timer.email, password: 'a longer password' } });

  server.faults.fail({ route: 'POST /events/:id/results' });
  await desk.tap(desk.row('Alder Invitational'));
  await desk.openResultEntry('Men 100m');
  await new ResultEntryPage(page).enterMark('Ada Moss', '10.70');
  await desk.press('Back');
  await expect(desk.row('Men 100m')).toContainText('1 unsent');
  await desk.press('Back');
  await desk.press('Account');
  await desk.confirm(/Sign out/);
  await expect(page.getByRole('dialog')).toContainText('1 row is not sent yet');
  await desk.confirm('Sign out anyway');
  await expect(desk.button('Sign in')).toBeVisible();
});

test("an edit changes only its own fields, so another device's edit stands", async ({
  timerPage: page,
  api,
}) => {
  const meet = await createSmallMeet(api);
  const desk = new MeetSetupPage(page);
  await desk.open(meet.id);

  await desk.menu('Men 100m', 'Edit event');
  await desk.type('Division', 'JV');
  await api('POST /events/:id/delay', { id: meet.eventId, body: { scheduledAt: `${DAY}T16:00:00Z` } });
  await desk.save();

  await desk.press('Edit meet');
  await desk.type('First day', '2127-12-01');
  await expect(desk.box('Last day')).toHaveValue('2127-12-02');
  await api('PUT /meets/:id', { id: meet.id, body: { venue: 'Birch Field' } });
  await desk.save();

  const snapshot = await meet.snapshot();
  expect(snapshot.meet).toMatchObject({ venue: 'Birch Field', startDate: '2127-12-01' });
  expect(snapshot.events).toMatchObject([{ division: 'JV', scheduledAt: '2127-12-01T17:00:00.000Z' }]);
});
