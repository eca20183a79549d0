import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { refusal, scriptedServer, signedInAs } from '../../../../test/scriptedServer';
import { Sheet, TextField } from '../../../components';
import '../../../i18n';
import { callApi } from '../../../services/api/request';
import { TimerGate } from './TimerGate';

function Mark() {
  const [mark, setMark] = useState('');
  return <TextField label="Mark" value={mark} onChangeText={setMark} />;
}

const MarkInSheet = () => (
  <Sheet visible title="Edit" onClose={() => {}}>
    <Mark />
  </Sheet>
);

let server;
beforeEach(async () => {
  server = await scriptedServer();
  server.answers['GET /timer/meets'] = refusal(401);
});

async function signIn(answer, email = ' Ann@Example.org ') {
  server.answers['POST /auth/login'] = answer;
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Sign in' })));
}

async function typeThenExpire(content) {
  render(<TimerGate>{content}</TimerGate>);
  await signIn(signedInAs('ann'));
  fireEvent.changeText(await screen.findByLabelText('Mark'), '10.91');
  await act(() => callApi('GET /timer/meets', {}).catch(() => {}));
  expect(screen.queryByLabelText('Mark')).toBeNull();
  expect(screen.getByLabelText('E-mail').props.value).toBe('ann@example.org');
}

test.each([
  ['a screen', <Mark key="screen" />],
  ['an open sheet', <MarkInSheet key="sheet" />],
])('after a 401 the timer returns to %s as they left it', async (_, content) => {
  await typeThenExpire(content);
  await signIn(signedInAs('ann'));
  expect((await screen.findByLabelText('Mark')).props.value).toBe('10.91');
});

test("another timer sees none of the first one's typing", async () => {
  await typeThenExpire(<Mark />);
  await signIn(signedInAs('bob'));
  expect((await screen.findByLabelText('Mark')).props.value).toBe('');
});

test('a bad address, a refusal and no signal each say why, and keep what was typed', async () => {
  render(<TimerGate>{null}</TimerGate>);
  await signIn(undefined, 'ann');
  await screen.findByText('Must be an e-mail address');
  expect(server.requests).toEqual([]);

  await signIn(refusal(401, 'Wrong e-mail or password'));
  await screen.findByText('Wrong e-mail or password');
  expect(JSON.parse(server.requests[0].body).email).toBe('ann@example.org');

  await signIn(undefined);
  await screen.findByText(/reach the server/);
  expect(screen.getByLabelText('Password').props.value).toBe('secret');
});
