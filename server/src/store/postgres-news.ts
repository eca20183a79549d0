import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { connectionSettings } from './postgres';

const RETRY_MS = 500;

export interface VersionListener {
  /** On each new connection. Whatever was announced before it has been missed. */
  onListening(): void;
  /** With no version, the meet was deleted. */
  onVersion(meetId: string, version: number | undefined): void;
  /** Once for each outage. */
  onLost(error: unknown): void;
}

/** Hears what the trigger on `meets` announces, and connects again for as long as it takes. */
export async function followVersions(
  databaseUrl: string,
  silenceMs: number,
  signal: AbortSignal,
  listener: VersionListener,
): Promise<void> {
  let isLost = false;
  while (!signal.aborted) {
    const client = new pg.Client(connectionSettings(databaseUrl, silenceMs));
    // A broken connection shows in the next query; unheard, its event would end the process.
    client.on('error', () => undefined);
    client.on('notification', ({ payload = '' }) => {
      const [meetId = '', version] = payload.split(' ');
      listener.onVersion(meetId, version ? Number(version) : undefined);
    });
    const hangUp = (): void => void client.connection.stream.destroy();
    signal.addEventListener('abort', hangUp);

    try {
      await client.connect();
      await client.query('listen meet_versions');
      isLost = false;
      listener.onListening();
      // An answer now and then tells a quiet day from a dead connection.
      for (;;) {
        await once(client, 'end', { signal: AbortSignal.timeout(Math.ceil(silenceMs / 3)) }).catch(
          () => undefined,
        );
        await client.query('select 1');
      }
    } catch (error) {
      if (!isLost) listener.onLost(error);
      isLost = true;
    }
    signal.removeEventListener('abort', hangUp);
    hangUp();
    await sleep(RETRY_MS, undefined, { ref: false });
  }
}
