import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** `cut` closes every connection. `silent` swallows what they send, as a pulled cable does. */
type RelayState = 'open' | 'cut' | 'silent';

/** A loopback relay in front of a test's own PostgreSQL, which the test can break. */
export async function startRelay(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const silenced = new WeakSet<Socket>();
  let state: RelayState = 'open';
  let cutAtCommit = false;

  function forward(from: Socket, to: Socket): void {
    sockets.add(from);
    if (state === 'silent') silenced.add(from);
    from.on('error', () => {});
    from.on('data', (bytes) => {
      if (cutAtCommit && bytes.includes('COMMIT\0')) {
        cutAtCommit = false;
        from.destroy();
      } else if (!silenced.has(from)) to.write(bytes);
    });
    from.on('close', () => {
      sockets.delete(from);
      if (!silenced.has(from)) to.end();
    });
  }

  const server = createServer({ noDelay: true }, (near) => {
    if (state === 'cut') return void near.destroy();
    const far = connect({ port: Number(target.port || 5432), host: target.hostname, noDelay: true });
    forward(near, far);
    forward(far, near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function set(next: RelayState): void {
    state = next;
    for (const socket of sockets) {
      if (next === 'cut') socket.destroy();
      if (next === 'silent') silenced.add(socket);
    }
  }

  return {
    url: url.href,
    set,
    /** The next commit reaches the disk, but its answer is lost with the connection. */
    loseNextCommitAnswer: () => void (cutAtCommit = true),
    close() {
      set('cut');
      server.close();
    },
  };
}
