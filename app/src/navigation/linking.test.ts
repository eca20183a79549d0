import { pathOfState, stateOfPath } from './linking';

const screensIn = (state) =>
  state.routes.flatMap((route) => (route.state ? screensIn(route.state) : route.name));

test.each([
  ['/', ['Meets']],
  ['/meets/m?tab=scores', ['Meets', 'MeetHome']],
  ['/events/e', ['Meets', 'EventResults']],
  ['/events/e?meetId=m', ['Meets', 'MeetHome', 'EventResults']],
  ['/meets/m/scores/men/s?division=JV%20%26%20Frosh', ['Meets', 'MeetHome', 'TeamScoreDetail']],
  ['/meets/m/share/podium?eventId=e', ['Meets', 'MeetHome', 'Share']],
  ['/sign-in', ['Meets', 'Settings', 'SignIn']],
])('%s opens above the screens that Back should reach, and is written back the same', (path, screens) => {
  const state = stateOfPath(path);
  expect(screensIn(state)).toEqual(screens);
  expect(pathOfState(state)).toBe(path);
});

test('a path that names no screen opens none', () => {
  expect(stateOfPath('/nothing/here')).toBeUndefined();
});

test('a parameter that is not set stays out of the link', () => {
  expect(pathOfState({ routes: [{ name: 'MeetHome', params: { meetId: 'm', tab: undefined } }] })).toBe(
    '/meets/m',
  );
});
