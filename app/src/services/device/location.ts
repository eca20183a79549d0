import * as Location from 'expo-location';

export interface Position {
  lat: number;
  lng: number;
}

export type LocationPermission = 'granted' | 'denied' | 'unasked';

export type LocationAnswer =
  { status: 'found'; position: Position } | { status: 'denied' | 'unavailable' | 'timed_out' };

const TIME_OUT_MS = 15_000;

/** Reads the permission without asking for it. */
export async function locationPermission(): Promise<LocationPermission> {
  const { status } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.GRANTED) return 'granted';
  return status === Location.PermissionStatus.DENIED ? 'denied' : 'unasked';
}

/** Asks for permission if need be. The time-out starts once the user has answered. */
export async function locate(timeOutMs = TIME_OUT_MS): Promise<LocationAnswer> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.GRANTED) return { status: 'denied' };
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
