import { LRUCache } from 'lru-cache';

const FREE_TRIES = 10;
const WINDOW_MS = 15 * 60 * 1000;
const PAUSE_MS = 10_000;

/** Slows the guessing of one account's password from one address. It never locks anyone out. */
export class SignInThrottle {
  private readonly tries = new LRUCache<string, number[]>({ max: 50_000 });

  constructor(private readonly now: () => number) {}

  /** Seconds to wait, or 0 to go ahead. The try counts as failed from now, so parallel guesses gain nothing. */
  begin(key: string): number {
    const now = this.now();
    const recent = (this.tries.get(key) ?? []).filter((at) => now - at < WINDOW_MS);
    const waitMs = recent.length < FREE_TRIES ? 0 : (recent.at(-1) ?? 0) + PAUSE_MS - now;
    if (waitMs > 0) return Math.ceil(waitMs / 1000);
    this.tries.set(key, [...recent, now].slice(-FREE_TRIES));
    return 0;
  }

  succeeded(key: string): void {
    this.tries.delete(key);
  }
}
