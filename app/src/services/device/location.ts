import * as Location from 'expo-location';

export interface Position {
  lat: number;
  lng: number;
}

export type LocationAnswer =
  { status: 'found'; position: Position } | { status: 'denied' | 'unavailable' | 'timed_out' };

const TIME_OUT_MS = 15_000;

// Asking again is not free on Android: it pauses the app, and offers an approximate position's upgrade.
async function isPermitted(): Promise<boolean> {
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  // A browser that is permitted but finds no position says so in `status` alone.
  const { status } = await Location.requestForegroundPermissionsAsync();
  return status === Location.PermissionStatus.GRANTED;
}

/** Asks for permission if need be. The time-out starts once the user has answered. */
export async function locate(timeOutMs = TIME_OUT_MS): Promise<LocationAnswer> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await isPermitted())) return { status: 'denied' };
    const fix = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
      new Promise<undefined>((resolve) => (timer = setTimeout(() => resolve(undefined), timeOutMs))),
    ]);
    if (!fix) return { status: 'timed_out' };
    return { status: 'found', position: { lat: fix.coords.latitude, lng: fix.coords.longitude } };
  } catch {
    // Location services are off, or there is no signal.
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
