import * as Location from 'expo-location';
import { createLocation } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const MADRID = { latitude: 40.42, longitude: -3.7 };
const TOKYO = { latitude: 35.68, longitude: 139.69 };
const { getPosition } = createLocation();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...TOKYO, accuracy: 2000 } });
});

afterEach(() => jest.useRealTimers());

test('prefers the last known position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: MADRID });

  expect(await getPosition()).toEqual({ status: 'found', ...MADRID });
});

test('accepts a last known position of at most 15 minutes', async () => {
  await getPosition();

  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 900_000 });
});

test('returns the current position when none is known', async () => {
  expect(await getPosition()).toEqual({ status: 'found', ...TOKYO });
});

test('requests low accuracy', async () => {
  await getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
  });
});

test('reports disabled location services without asking for permission', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await getPosition()).toEqual({ status: 'disabled' });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await getPosition()).toEqual({ status: 'denied' });
});

test('times out after 10 seconds without a position', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'timeout' });
});

test('does not count time in the permission dialog toward the timeout', async () => {
  Location.requestForegroundPermissionsAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve({ granted: true }), 60_000)),
  );

  const result = getPosition();
  await jest.advanceTimersByTimeAsync(60_000);

  expect((await result).status).toBe('found');
});

test('leaves no timer running after a result', async () => {
  await getPosition();

  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['services check', Location.hasServicesEnabledAsync],
  ['permission request', Location.requestForegroundPermissionsAsync],
  ['position request', Location.getCurrentPositionAsync],
])('reports unavailable when the %s rejects', async (_name, nativeCall) => {
  nativeCall.mockRejectedValue(new Error('Location is unavailable'));

  expect(await getPosition()).toEqual({ status: 'unavailable' });
});
