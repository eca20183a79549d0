import { write } from 'node:fs';
import { Socket } from 'node:net';

// On the socket and not in a Map, whose constant rehashing would fill the old heap.
interface PooledSocket extends Socket {
  _handle: { fd: number };
  /** A thread holds its descriptor. */
  isLent: boolean;
  closeOnReturn?: () => void;
}

/** Each waiting write holds memory. When the pool is this far behind, the main thread does the write itself. */
const MOST_WAITING = 1_000;

const usual = Socket.prototype;
let waiting = 0;

function writeInPool(this: PooledSocket, ...[bytes, encoding, done]: Parameters<Socket['_write']>): void {
  if (!Buffer.isBuffer(bytes) || waiting >= MOST_WAITING)
    return usual._write.call(this, bytes, encoding, done);
  this.isLent = true;
  waiting++;
  write(this._handle.fd, bytes, (error, written) => {
    this.isLent = false;
    waiting--;
    this.closeOnReturn?.();
    if (written === bytes.length) done();
    // Node's own write waits for room, or reports that the reader has gone.
    else usual._write.call(this, bytes.subarray(error ? 0 : written), encoding, done);
  });
}

/** A closed descriptor's number is given out again at once, and the thread would write to its next owner. */
function closeOnceReturned(this: PooledSocket, ...args: Parameters<Socket['_destroy']>): void {
  const close = (): void => usual._destroy.apply(this, args);
  if (this.isLent) this.closeOnReturn = close;
  else close();
}

/**
 * Moves a plain socket's writes to Node's thread pool. Nearly all of a write's time is the kernel's, so thousands
 * are done sooner on several cores. The stream still takes one at a time, in order.
 */
export function poolWrites(socket: Socket): void {
  // Windows gives sockets no descriptor.
  if ((socket as PooledSocket)._handle.fd < 0) return;
  Object.assign(socket, { isLent: false, _write: writeInPool, _destroy: closeOnceReturned });
}
