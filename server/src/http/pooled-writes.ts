import { write } from 'node:fs';
import { Socket } from 'node:net';

interface PooledSocket extends Socket {
  _handle: { fd: number };
}

/** Each waiting write holds memory. When the pool is this far behind, the main thread does the write itself. */
const MOST_WAITING = 1_000;

const usual = Socket.prototype;
/** Sockets whose descriptor a thread holds, each with its closing if that has had to wait. */
const lent = new Map<Socket, (() => void) | undefined>();

function writeInPool(this: PooledSocket, ...[bytes, encoding, done]: Parameters<Socket['_write']>): void {
  if (!Buffer.isBuffer(bytes) || lent.size >= MOST_WAITING)
    return usual._write.call(this, bytes, encoding, done);
  lent.set(this, undefined);
  write(this._handle.fd, bytes, (error, written) => {
    const close = lent.get(this);
    lent.delete(this);
    close?.();
    if (written === bytes.length) done();
    // Node's own write waits for room, or reports that the reader has gone.
    else usual._write.call(this, bytes.subarray(error ? 0 : written), encoding, done);
  });
}

/** A closed descriptor's number is given out again at once, and the thread would write to its next owner. */
function closeOnceReturned(this: Socket, ...args: Parameters<Socket['_destroy']>): void {
  const close = (): void => usual._destroy.apply(this, args);
  if (lent.has(this)) lent.set(this, close);
  else close();
}

/**
 * Moves a plain socket's writes to Node's thread pool. Nearly all of a write's time is the kernel's, so thousands
 * are done sooner on several cores. The stream still takes one at a time, in order.
 */
export function poolWrites(socket: Socket): void {
  // Windows gives sockets no descriptor.
  if ((socket as PooledSocket)._handle.fd < 0) return;
  socket._write = writeInPool;
  socket._destroy = closeOnceReturned;
}
