import { Mutex } from 'async-mutex';

/** One job at a time for each meet, in the order asked. */
export class Turns<Shared> {
  private readonly queues = new Map<string, Mutex>();
  private readonly waiting = new Map<string, Promise<Shared>>();

  async take<T>(meetId: string, job: () => Promise<T>): Promise<T> {
    const queue = this.queues.get(meetId) ?? new Mutex();
    this.queues.set(meetId, queue);
    try {
      return await queue.runExclusive(job);
    } finally {
      if (!queue.isLocked()) this.queues.delete(meetId);
    }
  }

  /** Joins the job of this name that has yet to start, so that a crowd never queues ahead of a timer. */
  share(meetId: string, name: string, job: () => Promise<Shared>): Promise<Shared> {
    const key = `${meetId} ${name}`;
    const outcome =
      this.waiting.get(key) ??
      this.take(meetId, () => {
        this.waiting.delete(key);
        return job();
      });
    this.waiting.set(key, outcome);
    return outcome;
  }
}
