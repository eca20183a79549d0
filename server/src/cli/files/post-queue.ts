import { ApiError } from '@tfr/contract/client';
import { basename } from 'node:path';
import { isSignedOut, Unreachable, type Connection } from './connect';
import { loadFile } from './load-file';
import { lineText, summaryOf } from './preview-text';

export interface QueueOptions {
  connect: () => Promise<Connection>;
  print: (line: string) => void;
  /** How long to wait: for the server, for a file with no last line end to grow, and for an answer given elsewhere. */
  waits?: { retryMs: number; unfinishedMs: number; questionMs: number };
}

interface Job {
  path: string;
  /** Found at the start, so it may have been posted before. */
  isOld: boolean;
  notBefore: number;
  hasWaited?: boolean;
  lastLine?: string;
}

const WAITS = { retryMs: 1_000, unfinishedMs: 2_000, questionMs: 10_000 };

/** Posts files one at a time, in the order saved, and keeps each until the server has answered for it. */
export class PostQueue {
  private readonly jobs = new Map<string, Job>();
  private connection?: Connection;
  private running?: Promise<void>;
  private timer?: NodeJS.Timeout;
  private isOffline = false;
  private isClosed = false;

  constructor(private readonly options: QueueOptions) {}

  add(path: string, isOld = false): void {
    this.jobs.delete(path);
    this.jobs.set(path, { path, isOld, notBefore: 0 });
    this.wake();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.timer);
    await this.running;
  }

  private wake(): void {
    if (this.running || this.isClosed) return;
    clearTimeout(this.timer);
    this.running = this.postDue().then(() => {
      this.running = undefined;
      if (!this.jobs.size || this.isClosed) return;
      const nextDue = Math.min(...[...this.jobs.values()].map(({ notBefore }) => notBefore));
      const wait = this.isOffline ? (this.options.waits ?? WAITS).retryMs : nextDue - Date.now();
      this.timer = setTimeout(() => this.wake(), Math.max(0, wait));
    });
  }

  private async postDue(): Promise<void> {
    for (const job of this.jobs.values()) {
      if (job.notBefore > Date.now() || this.isClosed) continue;
      const isDone = await this.post(job);
      // A newer save may have taken its place meanwhile.
      if (isDone && this.jobs.get(job.path) === job) this.jobs.delete(job.path);
      if (this.isOffline) return;
    }
  }

  /** False if it must be tried again. */
  private async post(job: Job): Promise<boolean> {
    const { connect, print, waits = WAITS } = this.options;
    const name = basename(job.path);
    const report = (text: string): void => {
      if (text !== job.lastLine) print(`${name}: ${text}`);
      job.lastLine = text;
    };
    const later = (ms: number): false => {
      job.notBefore = Date.now() + ms;
      return false;
    };

    this.isOffline = false;
    try {
      const bytes = await loadFile(job.path);
      if (!endsItsLine(bytes) && !job.hasWaited && !job.isOld) {
        job.hasWaited = true;
        return later(waits.unfinishedMs);
      }
      const { api, meet } = (this.connection ??= await connect());
      const body = {
        file: bytes.toString('base64'),
        name,
        unlessSeen: job.isOld,
        keepMarks: true,
        official: 'leave' as const,
      };
      const done = await api('POST /meets/:id/import', { id: meet.id, body });
      const [problem] = done.problems;
      const [notice] = done.lines.filter(({ kind }) => kind === 'kept' || kind === 'note');
      const detail = problem ? `line ${problem.line}: ${problem.message}` : notice && lineText(notice);
      report(detail ? `${summaryOf(done)} (${detail})` : summaryOf(done));
      return true;
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      if (isSignedOut(error) && this.connection) {
        this.connection = undefined;
        return false;
      }
      if (error instanceof Unreachable) {
        this.isOffline = true;
        report(`waiting. ${message}`);
        return false;
      }
      // Windows locks a file while it is being written.
      if (code === 'EBUSY' || code === 'EPERM') return later(waits.retryMs);
      const status = error instanceof ApiError ? error.status : 0;
      report(`NOT SAVED. ${message}${status === 409 ? ' Import this file in the app to answer' : ''}`);
      return status === 409 || status === 401 || status >= 500 ? later(waits.questionMs) : true;
    }
  }
}

/** In UTF-16, a zero byte follows the line feed. */
const endsItsLine = (bytes: Buffer): boolean => /[\r\n>]\0?$/.test(bytes.subarray(-2).toString('latin1'));
