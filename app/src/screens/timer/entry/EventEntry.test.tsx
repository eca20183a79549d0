// On a phone a tap on a button does not blur the field, as it does in a browser.
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { scriptedServer, signedInAs, snapshotOf, V0 } from '../../../../test/scriptedServer';
import '../../../i18n';
import { signIn } from '../../../services/api/auth';
import { queryClient } from '../../../services/api/queryClient';
import { currentOutbox, startOutbox } from '../../../services/outbox/currentOutbox';
import { EventEntry } from './EventEntry';

jest.mock('expo/fetch', () => ({ fetch: (...request) => globalThis.fetch(...request) }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
}));

const event = {
  ...{ id: 'a-100m', meetId: 'a', name: '100m', gender: 'women', kind: 'track', round: 'final' },
  ...{ status: 'in_progress', scoring: true, version: V0 },
};
const snapshot = {
  ...snapshotOf('a', V0, { scoringPlaces: [10, 8] }),
  events: [event],
  schools: [{ id: 'alder', name: 'Alder High', abbrev: 'ALD', colour: 'green', unattached: false }],
  athletes: [{ id: 'ada', schoolId: 'alder', first: 'Ada', last: 'Moss', gender: 'women', bib: null }],
  entries: { [event.id]: [{ id: 'entry', athleteId: 'ada' }] },
};
const SAVE = `POST /events/${event.id}/results`;

let server, stopOutbox;
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const marksSent = () =>
  server.requests.filter(({ call }) => call === SAVE).map(({ body }) => JSON.parse(body).rows[0].markText);

beforeEach(async () => {
  jest.useFakeTimers();
  server = await scriptedServer();
  Object.assign(server.answers, { 'POST /auth/login': signedInAs('ann'), [SAVE]: { version: V0 + 1 } });
  await signIn({ email: '', password: '' });
  stopOutbox = startOutbox();
  const props = { outbox: currentOutbox.getState().outbox, snapshot, event, refetch: async () => {} };
  render(
    <QueryClientProvider client={queryClient}>
      <EventEntry {...props} onOpenEvent={() => {}} />
    </QueryClientProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
  const field = screen.getByLabelText('Mark for Ada Moss');
  fireEvent(field, 'focus');
  await act(async () => fireEvent.changeText(field, '1241'));
});
afterEach(() => act(async () => stopOutbox()));

test.each(['Next', 'Details', 'Publish'])('%s saves the mark that is being typed', async (button) => {
  await press('button', button);
  expect(marksSent()).toEqual(['12.41']);
});

test('a DQ tapped straight after typing still has a mark to give back', async () => {
  await press('checkbox', 'DQ');
  await press('checkbox', 'DQ');
  expect(marksSent()).toEqual(['12.41', 'DQ', '12.41']);
});
