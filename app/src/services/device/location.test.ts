import * as Location from 'expo-location';
import { locate } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const permit = (status) =>
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ status } as never);
const position = jest.mocked(Location.getCurrentPositionAsync);

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

it('gives the position once permitted', async () => {
  permit('granted');
  position.mockResolvedValue({ coords: { latitude: 44.04, longitude: -123.07 } } as never);
  expect(await locate()).toEqual({ status: 'found', position: { lat: 44.04, lng: -123.07 } });
});

it('reads no position when refused', async () => {
  permit('denied');
  expect(await locate()).toEqual({ status: 'denied' });
  expect(position).not.toHaveBeenCalled();
});

it('says when location services are off', async () => {
  permit('granted');
  position.mockRejectedValue(new Error('Location services are disabled'));
  expect(await locate()).toEqual({ status: 'unavailable' });
});

it('gives up on a fix that never comes', async () => {
  jest.useFakeTimers();
  permit('granted');
  position.mockReturnValue(new Promise(() => {}));
  const answer = locate();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await answer).toEqual({ status: 'timed_out' });
});

it('does not ask again once permitted', async () => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValueOnce({ granted: true } as never);
  position.mockResolvedValue({ coords: { latitude: 44.04, longitude: -123.07 } } as never);
  expect((await locate()).status).toBe('found');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
