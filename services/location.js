import * as Location from 'expo-location';

const TIMEOUT_MS = 10_000;
const MAX_LAST_POSITION_AGE_MS = 15 * 60_000;

async function readPosition() {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
  return { status: 'found', latitude: coords.latitude, longitude: coords.longitude };
}

/** getCurrentPositionAsync has no timeout of its own and can stay pending indefinitely. */
function readPositionWithTimeout() {
  let timerId;
  const timeout = new Promise((resolve) => {
    timerId = setTimeout(() => resolve({ status: 'timeout' }), TIMEOUT_MS);
  });
  return Promise.race([readPosition(), timeout]).finally(() => clearTimeout(timerId));
}

/**
 * Resolves to `{ status: 'found', latitude, longitude }`, or to a `status` of 'disabled', 'denied',
 * 'timeout' or 'unavailable'. The timeout starts once the permission dialog has been answered.
 */
async function getPosition() {
  try {
    if (!(await Location.hasServicesEnabledAsync())) {
      return { status: 'disabled' };
    }
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted ? await readPositionWithTimeout() : { status: 'denied' };
  } catch {
    return { status: 'unavailable' };
  }
}

export function createLocation() {
  return { getPosition };
}
