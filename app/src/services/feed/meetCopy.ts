import { epochOf, patchMeet, type FeedMessage, type MeetPatch, type MeetSnapshot } from '@tfr/contract/feed';

/** More than arrive during the slowest download. Losing one only costs another reload. */
const MOST_WAITING = 500;

/** Versions compare only within an epoch: after a restore from backup, any other epoch is news. */
const isNews = (version: number, held: number): boolean =>
  epochOf(version) !== epochOf(held) || version > held;

/** The phone's copy of a meet. Whatever arrives, in whatever order, it never goes backwards. */
export class MeetCopy {
  /** The latest version that the feed has named. */
  private announced: number | undefined;
  /** Patches that do not fit yet, by the version that they start from. */
  private readonly waiting = new Map<number, MeetPatch>();

  constructor(public snapshot?: MeetSnapshot) {}

  /** Whether only a fresh snapshot can bring it up to date. */
  get behind(): boolean {
    return !this.snapshot || (this.announced !== undefined && isNews(this.announced, this.snapshot.version));
  }

  takeMessage(message: FeedMessage): void {
    if (this.announced === undefined || isNews(message.version, this.announced)) {
      this.announced = message.version;
    }
    if (message.type !== 'patch' || epochOf(message.from) !== epochOf(message.version)) return;
    if (this.waiting.size >= MOST_WAITING) this.waiting.clear();
    this.waiting.set(message.from, message);
    this.applyWaiting();
  }

  /** Call as a snapshot is asked for, one at a time, and give the answer to the function returned. */
  expectSnapshot(): (snapshot: MeetSnapshot) => void {
    const announcedBefore = this.announced;
    return (snapshot) => {
      if (!this.snapshot || isNews(snapshot.version, this.snapshot.version)) this.snapshot = snapshot;
      // The answer is later than anything announced before the question, so its epoch is the true one.
      if (this.announced === announcedBefore && epochOf(announcedBefore ?? 0) !== epochOf(snapshot.version)) {
        this.announced = undefined;
      }
      this.applyWaiting();
    };
  }

  private applyWaiting(): void {
    while (this.snapshot) {
      const patch = this.waiting.get(this.snapshot.version);
      if (!patch) break;
      this.waiting.delete(patch.from);
      this.snapshot = patchMeet(this.snapshot, patch) ?? this.snapshot;
    }
    if (!this.behind) this.waiting.clear();
  }
}
