// The app's outbox against the real server, told to delay, fail and refuse.
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { recordFinish, recordSplit } from '../../app/src/screens/timer/entry/desk/chute';
import {
  addLine,
  changeLine,
  saveTypedMark,
  setMark,
  setTied,
  toggleStatus,
} from '../../app/src/screens/timer/entry/desk/edits';
import { markSlot } from '../../app/src/screens/timer/entry/desk/slots';
import { keepTextInReach, sendWhatWasTooLate } from '../../app/src/screens/timer/entry/desk/unsent';
import { startStandIn } from './support';
import { meetForEntry } from './support/entry-meet';
import { openTimerDevice } from './support/timer-device';

vi.mock('expo-crypto', () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));

const SAVES = { route: 'POST /events/:id/results' };
let server, timer, meet, phone, ada, bea, cleo;
const devices = [];

async function open(storage?, as = timer) {
  const device = await openTimerDevice(server.url, as, meet, storage);
  devices.push(device);
  return device;
}
async function startEvent(event, sizes?) {
  meet = await meetForEntry(timer.api, event, sizes);
  [ada, bea, cleo] = meet.athletes.map(({ id }) => id);
  phone = await open();
}
const mark = (athleteId, text, device = phone) => setMark(device.desk, athleteId, text);
const place = (athleteId, value, device = phone) =>
  changeLine(device.desk, athleteId, { place: value }, 'place');
const savesSeen = () => server.faults.seen.filter((key) => key === SAVES.route).length;
const history = async () => (await timer.api('GET /events/:id/history', { id: meet.eventId })).steps;
async function settle(...these) {
  for (const device of these) await device.outbox.flush();
  for (const device of these) await device.sync();
}

beforeAll(async () => {
  server = await startStandIn();
  timer = await server.newTimer();
});
beforeEach(() => startEvent({}));
afterEach(() => {
  for (const device of devices.splice(0)) device.outbox.close();
  server.faults.reset();
});
afterAll(() => server.close());

describe('a dropped connection', () => {
  it('keeps rows, and sends the backlog in order in one request', async () => {
    const outage = server.faults.fail(SAVES);
    mark(cleo, '12.50');
    mark(ada, '12.10');
    expect(phone.storage.items.size).toBe(2);
    await phone.outbox.flush();
    expect([phone.unsent(), phone.shown()]).toEqual([2, ['1 12.10', '-', '2 12.50']]);

    outage.lift();
    const before = savesSeen();
    await settle(phone);
    const { rows } = await timer.api('GET /events/:id/results', { id: meet.eventId });
    expect(rows.map(({ markText, seq }) => [markText, seq])).toEqual([
      ['12.10', 1],
      ['12.50', 0],
    ]);
    expect([savesSeen() - before, phone.unsent(), phone.storage.items.size]).toEqual([1, 0, 0]);
  });

  it.each([500, 503, 429])('tries again by itself after a %i', async (status) => {
    server.faults.refuse(status, { ...SAVES, times: 1 });
    mark(ada, '12.10');
    await expect.poll(meet.stored, { timeout: 20_000 }).toEqual(['1 Ada 12.10']);
  });

  it('goes on sending after an exception while it noted a refusal', async () => {
    server.faults.refuse(422, { ...SAVES, times: 1 });
    const stop = phone.outbox.store.subscribe(() => {
      if (phone.stopped().length === 0) return;
      stop();
      throw new Error('A screen broke');
    });
    mark(ada, '12.10');
    await expect.poll(phone.stopped).toHaveLength(1);
    mark(bea, '12.20');
    await expect.poll(meet.stored, { timeout: 20_000 }).toEqual(['1 Bea 12.20']);
  });

  it('sends an athlete and school added offline before their row', async () => {
    const outage = server.faults.fail();
    const school = { id: randomUUID(), name: 'Dunmore' };
    const zoe = { id: randomUUID(), schoolId: school.id, first: 'Zoe', last: 'Hart', gender: 'women' };
    phone.desk.welcome({ schools: [school], athletes: [{ ...zoe, grade: null, bib: null }] });
    mark(addLine(phone.desk, { athleteId: zoe.id }, 1), '12.00');
    await phone.outbox.flush();
    outage.lift();
    await settle(phone);
    expect(await meet.stored()).toEqual(['1 Zoe 12.00']);
  });
});

describe('a save that the server always fails on', () => {
  const failing = () => phone.outbox.store.getState().saves.filter(({ failure }) => failure);
  function failOn(text, status = 500) {
    phone.network.answer = (body) =>
      body.includes(text) ? Response.json({ message: 'It broke' }, { status }) : undefined;
  }
  async function mendServer() {
    phone.network.answer = () => undefined;
    await phone.outbox.sendAgain(failing()[0].id);
    await settle(phone);
  }

  it.each([500, 503])('with a %i holds back no other row or event, and outlives the app', async (status) => {
    const otherId = await meet.addEvent({ name: '200m' });
    failOn('12.10', status);
    mark(ada, '12.10');
    mark(bea, '12.20');
    const after = { id: randomUUID(), athleteId: ada, markText: '25.00' };
    const changes = [{ id: after.id, before: null, after, baseVersion: 0 }];
    await phone.outbox.add({ id: randomUUID(), meetId: meet.meetId, eventId: otherId, changes });
    await settle(phone);
    expect([await meet.stored(), await meet.stored('markText', otherId)]).toEqual([
      ['1 Bea 12.20'],
      ['1 Ada 25.00'],
    ]);
    expect([phone.unsent(), phone.shown()[0], failing()]).toMatchObject([
      1,
      '1 12.10',
      [{ failure: { message: 'It broke' } }],
    ]);

    phone.outbox.close();
    await open(phone.storage);
    expect(await meet.stored()).toEqual(['1 Ada 12.10', '2 Bea 12.20']);
  });

  it('with a 502 is passed only once other requests are answered', async () => {
    failOn('12.10', 502);
    mark(ada, '12.10');
    mark(bea, '12.20');
    for (let attempt = 0; attempt < 5; attempt++) await phone.outbox.flush();
    expect([await meet.stored(), failing()]).toEqual([[], []]);
    await phone.outbox.resume();
    await phone.outbox.resume();
    expect([await meet.stored(), failing().length]).toEqual([['1 Bea 12.20'], 1]);
  });

  it('goes as one with the edit that mends it', async () => {
    failOn('poison');
    changeLine(phone.desk, ada, { markText: '12.10', note: 'poison' }, 'mark');
    await settle(phone);
    changeLine(phone.desk, ada, { note: '' }, 'note');
    await expect.poll(meet.stored, { timeout: 20_000 }).toEqual(['1 Ada 12.10']);
    await settle(phone);
    expect([phone.unsent(), failing()]).toEqual([0, []]);
  });

  it('can be given up, which frees what waited for it', async () => {
    mark(ada, '12.10');
    await settle(phone);
    failOn('"deleteIds":["');
    mark(ada, '');
    mark(ada, '12.10');
    await settle(phone);
    expect([phone.stopped(), phone.unsent()]).toEqual([[], 1]);
    phone.outbox.discard(failing()[0].id);
    await settle(phone);
    expect([await meet.stored(), phone.unsent()]).toEqual([['1 Ada 12.10'], 0]);
  });

  it("holds back a new athlete's row, and no other", async () => {
    failOn('Zoe');
    const zoe = { id: randomUUID(), schoolId: meet.schools[0].id, first: 'Zoe', last: 'Hart' };
    phone.desk.welcome({ schools: [], athletes: [{ ...zoe, gender: 'women', grade: null, bib: null }] });
    mark(addLine(phone.desk, { athleteId: zoe.id }, 1), '12.00');
    mark(ada, '12.10');
    await settle(phone);
    expect([await meet.stored(), phone.stopped()]).toEqual([['1 Ada 12.10'], []]);
    await mendServer();
    expect(await meet.stored()).toEqual(['1 Zoe 12.00', '2 Ada 12.10']);
  });

  describe('in a chute', () => {
    const finish = (index, time, at?) => recordFinish(phone.desk, meet.athletes[index], time, at);
    beforeEach(async () => {
      await startEvent({ name: '5K', kind: 'xc', distanceMiles: 3.107 }, { entered: 0 });
      finish(0, '18:00');
      await settle(phone);
    });

    it('lets later finishers by, but not a missed runner who would move it', async () => {
      failOn('18:10');
      finish(1, '18:10');
      finish(2, '18:20');
      finish(3, '18:05', 2);
      await settle(phone);
      expect(await meet.stored()).toEqual(['1 Ada 18:00', '3 Cleo 18:20']);
      await mendServer();
      expect(await meet.stored()).toEqual(['1 Ada 18:00', '2 Dora 18:05', '3 Bea 18:10', '4 Cleo 18:20']);
    });

    it.each([500, 403])('keeps places in order behind a missed runner who meets a %i', async (status) => {
      failOn('17:40', status);
      finish(1, '17:40', 1);
      finish(2, '17:50', 2);
      await settle(phone);
      mark(bea, '17:41');
      await settle(phone);
      expect([await meet.stored(), phone.unsent()]).toEqual([['1 Ada 18:00'], 2]);
      phone.network.answer = () => undefined;
      await phone.outbox.sendAgain(phone.desk.sheet.saves[0].id);
      expect(await meet.stored()).toEqual(['1 Bea 17:41', '2 Cleo 17:50', '3 Ada 18:00']);
    });
  });
});

it('does not take a 200 from something else for a save', async () => {
  phone.network.answer = () => Response.json({ version: '1.0' });
  mark(ada, '12.10');
  await phone.outbox.flush();
  phone.network.answer = () => undefined;
  await settle(phone);
  expect(await meet.stored()).toEqual(['1 Ada 12.10']);
});

describe('a save whose answer never arrives', () => {
  it('is stored once', async () => {
    server.faults.loseAnswer({ ...SAVES, times: 1 });
    mark(ada, '12.10');
    await phone.outbox.flush();
    await settle(phone);
    expect([await meet.stored(), (await history()).length, phone.unsent()]).toEqual([['1 Ada 12.10'], 1, 0]);
  });

  it("is no clash with the timer's own later edits, or their deletion", async () => {
    const lossy = server.faults.loseAnswer(SAVES);
    mark(ada, '12.10');
    mark(bea, '12.20');
    await phone.outbox.flush();
    mark(ada, '12.11');
    mark(ada, '12.12');
    mark(bea, '');
    lossy.lift();
    await settle(phone);
    expect([await meet.stored(), phone.stopped()]).toEqual([['1 Ada 12.12'], []]);
  });

  it('does not overwrite what another device made of it meanwhile', async () => {
    const slow = server.faults.delayAnswer(Infinity, { ...SAVES, times: 1 });
    mark(ada, '12.10');
    await slow.reached;
    const laptop = await open();
    mark(ada, '12.99', laptop);
    await laptop.outbox.flush();
    await phone.sync();
    mark(ada, '12.11');
    slow.lift();
    await settle(phone);
    expect([await meet.stored(), phone.stopped()[0].stop.kind]).toEqual([['1 Ada 12.99'], 'clash']);
  });
});

describe('the device', () => {
  it('holds rows and half-typed text through a closed app', async () => {
    const outage = server.faults.fail(SAVES);
    mark(ada, '12.10');
    phone.desk.keepTyping(markSlot(bea), bea, { text: '12:' });
    phone.outbox.close();
    await phone.outbox.flush();
    outage.lift();

    const reopened = await open(phone.storage);
    expect(await meet.stored()).toEqual(['1 Ada 12.10']);
    expect([reopened.desk.draft(markSlot(bea)).fields, reopened.unsent()]).toEqual([{ text: '12:' }, 1]);
    expect(reopened.shown()[0]).toBe('1 12.10');
  });

  it("is shared by two tabs that never erase each other's rows", async () => {
    const tab = await open(phone.storage);
    const outage = server.faults.fail(SAVES);
    mark(ada, '12.10');
    mark(bea, '12.20', tab);
    mark(ada, '12.15');
    await Promise.all([phone.outbox.flush(), tab.outbox.flush()]);
    expect([phone.unsent(), tab.unsent()]).toEqual([2, 2]);

    outage.lift();
    await Promise.all([phone.outbox.flush(), tab.outbox.flush()]);
    await settle(phone, tab);
    expect(await meet.stored()).toEqual(['1 Ada 12.15', '2 Bea 12.20']);
    expect([phone.unsent(), tab.unsent()]).toEqual([0, 0]);
  });

  it('says when it cannot be written to, and still sends', async () => {
    phone.storage.isFull = true;
    mark(ada, '12.10');
    await phone.outbox.flush();
    expect([phone.outbox.store.getState().deviceFailed, await meet.stored()]).toEqual([
      true,
      ['1 Ada 12.10'],
    ]);
    phone.storage.isFull = false;
    await phone.outbox.flush();
    expect(phone.outbox.store.getState().deviceFailed).toBe(false);
  });

  it('makes room when it is full, and brings back nothing that was dropped meanwhile', async () => {
    server.faults.fail(SAVES);
    phone.storage.isFull = true;
    phone.storage.makeRoom = async () => void (phone.storage.isFull = false);
    phone.desk.keepTyping(markSlot(ada), ada, { text: '1210' });
    saveTypedMark(phone.desk, ada);
    await phone.outbox.flush();
    const reopened = await open(phone.storage);
    expect(phone.outbox.store.getState().deviceFailed).toBe(false);
    expect([reopened.shown()[0], reopened.desk.drafts]).toEqual(['1 12.10', []]);
  });

  it('keeps a refused row while it has no room for the edit that replaces it', async () => {
    server.faults.refuse(403, SAVES);
    mark(ada, '12.10');
    await phone.outbox.flush();
    phone.storage.isFull = true;
    mark(ada, '12.11');
    await phone.outbox.flush();
    phone.outbox.close();
    expect((await open(phone.storage)).shown()[0]).toBe('1 12.10');
  });

  it('leaves items of another format alone, and says so', async () => {
    phone.desk.keepTyping(markSlot(bea), bea, { text: '12' });
    const [key] = phone.storage.items.keys();
    phone.storage.items.set(key, '[99,{}]');
    const reopened = await open(phone.storage);
    expect([reopened.outbox.store.getState().deviceFailed, phone.storage.items.get(key)]).toEqual([
      true,
      '[99,{}]',
    ]);
  });
});

describe('accounts', () => {
  it('waits out an expired token', async () => {
    phone.session.token = 'expired';
    mark(ada, '12.10');
    await phone.outbox.flush();
    expect([phone.unsent(), phone.stopped()]).toEqual([1, []]);
    phone.session.token = timer.token;
    await settle(phone);
    expect(await meet.stored()).toEqual(['1 Ada 12.10']);
  });

  it("neither shows nor sends one timer's rows for another", async () => {
    await timer.api('POST /meets/:id/publish', { id: meet.meetId });
    phone.outbox.close();
    mark(ada, '12.10');
    const before = savesSeen();
    const other = await open(phone.storage, await server.newTimer());
    expect([other.unsent(), savesSeen() - before]).toEqual([0, 0]);
    await open(phone.storage);
    expect(await meet.stored()).toEqual(['1 Ada 12.10']);
  });
});

describe('a refusal', () => {
  it.each([403, 422])('with a %i keeps its row and message, and holds up no other', async (status) => {
    // The batch of both rows, then the first row alone.
    server.faults.refuse(status, { ...SAVES, times: 2, message: 'Not this one' });
    mark(ada, '12.10');
    mark(bea, '12.20');
    await settle(phone);
    expect(phone.stopped()).toMatchObject([{ stop: { message: 'Not this one' } }]);
    expect([await meet.stored(), phone.shown()]).toEqual([['1 Bea 12.20'], ['1 12.10', '2 12.20', '-']]);

    await phone.outbox.sendAgain(phone.stopped()[0].id);
    expect(await meet.stored()).toEqual(['1 Ada 12.10', '2 Bea 12.20']);
  });

  it('is mended by a later edit that was already waiting', async () => {
    const laptop = await open();
    changeLine(laptop.desk, bea, { markText: '12.20', place: 1 }, 'mark');
    await laptop.outbox.flush();
    changeLine(phone.desk, ada, { markText: '12.10', place: 1 }, 'mark');
    place(ada, 2);
    await settle(phone);
    expect([await meet.stored(), phone.stopped()]).toEqual([['1 Bea 12.20', '2 Ada 12.10'], []]);
  });

  it('for an official event is sent once the event is reopened', async () => {
    await timer.api('POST /events/:id/publish', { id: meet.eventId });
    mark(ada, '12.10');
    await settle(phone);
    expect(phone.stopped()).toMatchObject([{ stop: { official: true } }]);
    await timer.api('POST /events/:id/reopen', { id: meet.eventId });
    sendWhatWasTooLate(phone.desk);
    await settle(phone);
    expect(await meet.stored()).toEqual(['1 Ada 12.10']);
  });
});

describe('rows that only hold together', () => {
  beforeEach(async () => {
    [ada, bea, cleo].forEach((id, index) =>
      changeLine(phone.desk, id, { markText: `12.${index}0`, place: index + 1 }, 'mark'),
    );
    await settle(phone);
  });

  it('go together when places are swapped, while other rows go on', async () => {
    place(ada, 2);
    mark(cleo, '12.25');
    await settle(phone);
    expect(await meet.stored()).toEqual(['1 Ada 12.00', '2 Bea 12.10', '3 Cleo 12.25']);
    place(bea, 1);
    await settle(phone);
    expect([await meet.stored(), phone.unsent()]).toEqual([
      ['1 Bea 12.10', '2 Ada 12.00', '3 Cleo 12.25'],
      0,
    ]);
  });

  it('go together in a tie, whether tapped or typed first', async () => {
    place(cleo, 2);
    setTied(phone.desk, cleo, true);
    await settle(phone);
    expect([await meet.stored(), phone.unsent()]).toEqual([
      ['1 Ada 12.00', '2 Bea 12.10', '2 Cleo 12.20'],
      0,
    ]);
  });

  it('move up for a DQ, and back when it is taken off', async () => {
    toggleStatus(phone.desk, ada, 'DQ');
    await settle(phone);
    expect(await meet.stored()).toEqual(['1 Bea 12.10', '2 Cleo 12.20', '- Ada DQ']);
    const reopened = await open(phone.storage);
    toggleStatus(reopened.desk, ada, 'DQ');
    await settle(reopened);
    expect(await meet.stored()).toEqual(['1 Ada 12.00', '2 Bea 12.10', '3 Cleo 12.20']);
  });

  it('come back when a cleared mark is undone', async () => {
    mark(ada, '');
    await phone.outbox.flush();
    phone.desk.undo();
    await settle(phone);
    expect(await meet.stored()).toEqual(['1 Ada 12.00', '2 Bea 12.10', '3 Cleo 12.20']);
  });
});

describe('two devices on one account', () => {
  let laptop;
  beforeEach(async () => void (laptop = await open()));

  it('merge different rows, and the same row typed alike', async () => {
    mark(ada, '12.10', laptop);
    mark(cleo, '12.30', laptop);
    await laptop.outbox.flush();
    mark(bea, '12.20');
    mark(cleo, '12.30');
    await settle(phone);
    expect([await meet.stored(), phone.unsent()]).toEqual([
      ['1 Ada 12.10', '2 Bea 12.20', '3 Cleo 12.30'],
      0,
    ]);
  });

  it.each([
    ['sendAgain', '12.11'],
    ['discard', '12.99'],
  ])('clash on one athlete, and %s leaves %s', async (choice, kept) => {
    mark(ada, '12.99', laptop);
    await laptop.outbox.flush();
    mark(ada, '12.11');
    await settle(phone);
    const [clash] = phone.stopped();
    expect([Object.values(clash.stop.theirs), phone.shown()[0]]).toMatchObject([
      [{ markText: '12.99' }],
      '1 12.11',
    ]);

    await phone.outbox[choice](clash.id);
    await settle(phone);
    expect([await meet.stored(), phone.shown()[0], phone.unsent()]).toEqual([
      [`1 Ada ${kept}`],
      `1 ${kept}`,
      0,
    ]);
  });

  it("keep the other's fields when the timer keeps their own", async () => {
    mark(ada, '12.10');
    await settle(phone, laptop);
    changeLine(laptop.desk, ada, { note: 'Photo finish' }, 'note');
    await laptop.outbox.flush();
    mark(ada, '12.11');
    await phone.outbox.flush();
    await phone.outbox.sendAgain(phone.stopped()[0].id);
    const { rows } = await timer.api('GET /events/:id/results', { id: meet.eventId });
    expect(rows).toMatchObject([{ markText: '12.11', note: 'Photo finish' }]);
  });

  it('clash when a mark arrives while the same one is being typed', async () => {
    phone.desk.keepTyping(markSlot(ada), ada, { text: '12' });
    mark(ada, '12.99', laptop);
    await settle(laptop, phone);
    mark(ada, '12.11');
    await settle(phone);
    expect([await meet.stored(), phone.stopped()[0].stop.kind]).toEqual([['1 Ada 12.99'], 'clash']);
  });

  it('keep a line with typed text when the other scratches its entry', async () => {
    phone.desk.keepTyping(markSlot(ada), ada, { text: '12' });
    await timer.api('PUT /events/:id/entries', { id: meet.eventId, body: { entries: [] } });
    await phone.sync();
    keepTextInReach(phone.desk);
    expect(phone.desk.sheet.lines.map(({ key }) => key)).toEqual([ada]);
  });

  it("leave a DQ standing where the mark that it replaced was the other's", async () => {
    mark(ada, '12.10', laptop);
    toggleStatus(laptop.desk, ada, 'DQ');
    await settle(laptop, phone);
    expect([toggleStatus(phone.desk, ada, 'DQ'), phone.shown()[0]]).toEqual([false, '- DQ']);
  });

  it('clash on a row that the other deleted', async () => {
    mark(ada, '12.10');
    await settle(phone, laptop);
    mark(ada, '', laptop);
    await laptop.outbox.flush();
    mark(ada, '12.11');
    await phone.outbox.flush();
    expect(Object.values(phone.stopped()[0].stop.theirs)).toEqual([null]);
    await phone.outbox.sendAgain(phone.stopped()[0].id);
    expect(await meet.stored()).toEqual(['1 Ada 12.11']);
  });
});

it('takes typed totals for a multi with no parts', async () => {
  await startEvent({ name: 'Heptathlon', kind: 'multi' });
  for (const [id, text] of [
    [ada, '4395'],
    [bea, '4510'],
  ]) {
    phone.desk.keepTyping(markSlot(id), id, { text });
    saveTypedMark(phone.desk, id);
  }
  await settle(phone);
  expect(await meet.stored('multiPoints')).toEqual(['1 Bea 4510', '2 Ada 4395']);
});

describe('a chute', () => {
  beforeEach(() => startEvent({ name: '5K', kind: 'xc', distanceMiles: 3.107 }, { entered: 0 }));
  const finish = (index, time, at?) => recordFinish(phone.desk, meet.athletes[index], time, at);

  it('inserts a missed runner once, though its answer is lost, and takes edits of those moved', async () => {
    finish(0, '18:00');
    finish(1, '');
    await settle(phone);
    const lossy = server.faults.loseAnswer(SAVES);
    finish(2, '18:05', 2);
    await phone.outbox.flush();
    mark(bea, '18:10');
    await settle(phone);
    finish(3, '18:20');
    expect(phone.shown()).toEqual(['1 18:00', '2 18:05', '3 18:10', '4 18:20']);

    lossy.lift();
    await settle(phone);
    expect(await meet.stored()).toEqual(['1 Ada 18:00', '2 Cleo 18:05', '3 Bea 18:10', '4 Dora 18:20']);
  });

  it('gives a DNF no place, so that it moves nobody', async () => {
    finish(0, '18:00');
    finish(1, 'DNF', 1);
    await settle(phone);
    expect(await meet.stored()).toEqual(['1 Ada 18:00', '- Bea DNF']);
  });

  it('undoes an insertion', async () => {
    finish(0, '18:00');
    finish(1, '17:50', 1);
    phone.desk.undo();
    await settle(phone);
    expect([await meet.stored(), phone.unsent()]).toEqual([['1 Ada 18:00'], 0]);
  });

  it('saves splits before the finish, only if they increase, and inserts such a runner too', async () => {
    const split = (mile, elapsedText) => recordSplit(phone.desk, meet.athletes[1], { mile, elapsedText });
    expect(split(1, '5:40')).toBeUndefined();
    expect(split(2, '5:30')).toMatch('Splits must increase');
    finish(0, '18:00');
    await settle(phone);
    expect(await meet.stored()).toEqual(['1 Ada 18:00', '- Bea ']);

    expect(finish(0, '18:30')).toBe('Ada Moss is already recorded as 1st.');
    finish(1, '17:50', 1);
    await settle(phone);
    expect(await meet.stored()).toEqual(['1 Bea 17:50', '2 Ada 18:00']);
  });
});
