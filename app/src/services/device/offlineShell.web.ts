import { logger } from '../../utils/logger';

/** The worker downloads the whole app, which must not compete with a first visit's results. */
const HEAD_START_MS = 3_000;

/** Lets the page open with no signal. Browsers allow it only over HTTPS and on localhost. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(() => {
    navigator.serviceWorker
      .register('/sw.js')
      .catch((error: unknown) => logger.warn('The app will not open offline', error));
  }, HEAD_START_MS);
}
