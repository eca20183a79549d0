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
    const broken = new Promise<unknown>((resolve) => client.on('error', resolve));
    client.on('notification', ({ payload = '' }) => {
      const [meetId = '', version] = payload.split(' ');
      listener.onVersion(meetId, version ? Number(version) : undefined);
    });
    const hangUp = (): void => void client.connection.stream.destroy();
    signal.addEventListener('abort', hangUp);

    let ping: NodeJS.Timeout | undefined;
    try {
      await client.connect();
      await client.query('listen meet_versions');
      isLost = false;
      listener.onListening();
      // An answer now and then tells a quiet day from a dead connection.
      ping = setInterval(() => client.query('select 1').catch(hangUp), silenceMs / 3);
      throw await broken;
    } catch (error) {
      if (!isLost) listener.onLost(error);
      isLost = true;
    }
    clearInterval(ping);
    signal.removeEventListener('abort', hangUp);
    hangUp();
    await sleep(RETRY_MS, undefined, { ref: false });
  }
}
