import type { Writable } from 'node:stream';
import { joined, type Frame } from './frames';

const COALESCE_MS = 250;
/** About 5 ms of writing. Between slices, the server answers timers. */
const LISTENERS_PER_SLICE = 500;
const MAX_UNREAD_BYTES = 1024 * 1024;
const HEARTBEAT = Buffer.from(':\n\n');

interface Listener {
  /** The last version written to it. */
  version: number;
  /** Whether it has had bytes unread ever since the last heartbeat. */
  lagged: boolean;
}

/** The listeners of one meet. The first change goes out at once; a burst then shares one write. */
export class Channel {
  private readonly listeners = new Map<Writable, Listener>();
  /** Frames that have not reached every listener. */
  private waiting: Frame[] = [];
  private isSending = false;

  constructor(public version: number) {}

  get size(): number {
    return this.listeners.size;
  }

  join(socket: Writable): void {
    this.listeners.set(socket, { version: this.version, lagged: false });
  }

  leave(socket: Writable): void {
    this.listeners.delete(socket);
  }

  send(frame: Frame): void {
    this.version = frame.version;
    this.waiting.push(frame);
    if (this.isSending) return;
    this.isSending = true;
    // The timer's answer goes first: it is one write, and this may be thousands.
    setImmediate(() => this.sendWaiting());
  }

  /** A reader with bytes unread at two beats running has stalled. It catches up when it connects again. */
  heartbeat(): void {
    for (const [socket, listener] of this.listeners) {
      const lags = socket.writableLength > 0;
      if (lags && listener.lagged) socket.destroy();
      else socket.write(HEARTBEAT);
      listener.lagged = lags;
    }
  }

  /** Sends what is waiting, then hangs up. */
  close(): void {
    Array.from(this.writeInSlices());
    for (const socket of this.listeners.keys()) socket.destroy();
  }

  private sendWaiting(): void {
    this.isSending = this.waiting.length > 0;
    if (!this.isSending) return;
    const slices = this.writeInSlices();
    const step = (): void => {
      if (slices.next().done) setTimeout(() => this.sendWaiting(), COALESCE_MS).unref();
      else setImmediate(step);
    };
    step();
  }

  private *writeInSlices(): Generator<void> {
    const frames = [...this.waiting];
    const { version } = this;
    // Listeners that joined in mid-burst need fewer frames. All that hold one version share a Buffer.
    const bytesAfter = new Map<number, Buffer>();
    let written = 0;

    for (const [socket, listener] of this.listeners) {
      const held = listener.version;
      if (held >= version) continue;
      let bytes = bytesAfter.get(held);
      if (!bytes) bytesAfter.set(held, (bytes = joined(frames.filter((frame) => frame.version > held))));
      listener.lagged &&= socket.writableLength > 0;
      if (socket.writableLength > MAX_UNREAD_BYTES) socket.destroy();
      else socket.write(bytes);
      listener.version = version;
      if (++written % LISTENERS_PER_SLICE === 0) yield;
    }
    this.waiting = this.waiting.slice(frames.length);
  }
}
