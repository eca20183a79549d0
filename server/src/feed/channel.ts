import type { Writable } from 'node:stream';
import { joined, type Frame } from './frames';

const COALESCE_MS = 250;
const MAX_UNREAD_BYTES = 1024 * 1024;
const HEARTBEAT = Buffer.from(':\n\n');

/** The listeners of one meet. The first change goes out at once; a burst then shares one write. */
export class Channel {
  /** Each socket, with the version that it was told of on joining. */
  private readonly listeners = new Map<Writable, number>();
  private waiting: Frame[] = [];
  private pause: NodeJS.Timeout | undefined;

  constructor(public version: number) {}

  get size(): number {
    return this.listeners.size;
  }

  join(socket: Writable): void {
    this.listeners.set(socket, this.version);
  }

  leave(socket: Writable): void {
    this.listeners.delete(socket);
  }

  send(frame: Frame): void {
    this.version = frame.version;
    this.waiting.push(frame);
    if (!this.pause) this.flush();
  }

  heartbeat(): void {
    for (const socket of this.listeners.keys()) write(socket, HEARTBEAT);
  }

  /** Sends what is waiting, then hangs up. */
  close(): void {
    this.flush();
    for (const socket of this.listeners.keys()) socket.destroy();
  }

  private flush(): void {
    clearTimeout(this.pause);
    this.pause = undefined;
    const frames = this.waiting;
    const [first] = frames;
    if (!first) return;
    this.waiting = [];

    const all = joined(frames);
    for (const [socket, joinedAt] of this.listeners) {
      write(
        socket,
        joinedAt < first.version ? all : joined(frames.filter(({ version }) => version > joinedAt)),
      );
    }
    this.pause = setTimeout(() => this.flush(), COALESCE_MS).unref();
  }
}

/** A reader that has stalled is dropped before it costs memory. It catches up when it connects again. */
function write(socket: Writable, bytes: Buffer): void {
  if (socket.writableLength > MAX_UNREAD_BYTES) socket.destroy();
  else socket.write(bytes);
}
