import { sum } from '@tfr/rules';
import { LRUCache } from 'lru-cache';
import type { Frame } from './frames';

const FRAMES_PER_MEET = 200;
const BYTES_PER_MEET = 256 * 1024;
const BYTES_IN_ALL = 16 * 1024 * 1024;

const sizeOf = (frames: Frame[]): number => sum(frames.map(({ bytes }) => bytes.length));

/** Each meet's last messages, in order, for phones that missed a few. */
export class RecentFrames {
  private readonly rings = new LRUCache<string, Frame[]>({ maxSize: BYTES_IN_ALL, sizeCalculation: sizeOf });

  add(meetId: string, frame: Frame): void {
    const known = this.rings.get(meetId) ?? [];
    this.keep(meetId, known.at(-1)?.version === frame.version - 1 ? [...known, frame] : [frame]);
  }

  addEarlier(meetId: string, frames: Frame[]): void {
    const known = this.rings.get(meetId) ?? [];
    const firstKnown = known[0]?.version ?? Infinity;
    this.keep(meetId, [...frames.filter(({ version }) => version < firstKnown), ...known]);
  }

  /** The frames that lead from one version to another. Undefined when they are not all held. */
  between(meetId: string, from: number, to: number): Frame[] | undefined {
    const frames = (this.rings.get(meetId) ?? []).filter(({ version }) => version > from && version <= to);
    return frames.length === to - from ? frames : undefined;
  }

  forget(meetId: string): void {
    this.rings.delete(meetId);
  }

  private keep(meetId: string, ring: Frame[]): void {
    let bytes = sizeOf(ring);
    while (ring.length > FRAMES_PER_MEET || bytes > BYTES_PER_MEET) bytes -= ring.shift()?.bytes.length ?? 0;
    this.rings.set(meetId, ring);
  }
}
