import type { MeetSnapshot } from '@tfr/contract/feed';
import { fetch } from 'expo/fetch';
import debounce from 'lodash.debounce';
import { ApiError, hasStatus } from '../api/errors';
import { queryClient, snapshotKey } from '../api/queryClient';
import { callApi } from '../api/request';
import { session } from '../api/session';
import { forgetMeet, keepMeet, keptMeet } from '../storage/keptMeets';
import type { Kept } from '../storage/offlineCache';
import { MeetSync, type SyncReport } from './meetSync';
import { readStream } from './readStream';

const SNAPSHOT_TIMEOUT_MS = 45_000;
const KEEP_EVERY_MS = 2_000;

export type MeetLink = Omit<SyncReport, 'snapshot'>;

/** Joins one meet's sync to the server, the query cache and the device's storage, for one viewer. */
export class OpenMeet {
  snapshot: MeetSnapshot | undefined;
  private updatedAt: number | null = null;
  private readonly viewerId = session.getState().lastTimer?.id;
  private readonly sync: Promise<MeetSync>;
  private closed = false;
  private readonly keep = debounce(
    (kept: Kept<MeetSnapshot>) => keepMeet(this.address, this.viewerId, kept),
    KEEP_EVERY_MS,
    { leading: true, maxWait: KEEP_EVERY_MS },
  );

  constructor(
    private readonly address: string,
    private readonly meetId: string,
    private readonly onLink: (link: MeetLink) => void,
  ) {
    this.sync = this.restore().then(
      (kept) =>
        new MeetSync(
          {
            fetchSnapshot: (signal) => this.fetchSnapshot(signal),
            readStream: (request) =>
              readStream({ fetch, address, meetId, token: session.getState().token }, request),
            onReport: (report) => this.show(report),
          },
          kept,
        ),
    );
  }

  start(): void {
    void this.sync.then((sync) => !this.closed && sync.start());
  }

  rest(): void {
    void this.keep.flush();
    void this.sync.then((sync) => sync.stop());
  }

  close(): void {
    this.closed = true;
    this.rest();
  }

  async refetch(): Promise<void> {
    await (await this.sync).refetch();
  }

  private async restore(): Promise<Kept<MeetSnapshot> | undefined> {
    const held = queryClient.getQueryState<MeetSnapshot | null>(snapshotKey(this.address, this.meetId));
    if (held?.data) return { data: held.data, updatedAt: held.dataUpdatedAt };
    return keptMeet(this.address, this.viewerId, this.meetId);
  }

  private async fetchSnapshot(signal: AbortSignal): Promise<MeetSnapshot> {
    try {
      return await callApi('GET /meets/:id/snapshot', { id: this.meetId, signal }, SNAPSHOT_TIMEOUT_MS);
    } catch (error) {
      if (!hasStatus(error, 404) || !this.viewerId || this.snapshot?.meet.published) throw error;
      // A draft is a 404 to its owner too once their token has expired. A timer's route tells which it is.
      if (session.getState().token) await callApi('GET /timer/meets', { signal });
      else if (this.snapshot) throw new ApiError(401, { message: 'The sign-in has expired' });
      throw error;
    }
  }

  private show({ snapshot, ...link }: SyncReport): void {
    if (this.closed) return;
    const key = snapshotKey(this.address, this.meetId);
    if (snapshot && link.updatedAt !== null) {
      queryClient.setQueryData(key, snapshot, { updatedAt: link.updatedAt });
      if (snapshot !== this.snapshot || link.updatedAt !== this.updatedAt) {
        void this.keep({ data: snapshot, updatedAt: link.updatedAt });
      }
    } else if (this.snapshot) {
      queryClient.setQueryData(key, null);
      this.keep.cancel();
      void forgetMeet(this.address, this.meetId);
    }
    this.snapshot = snapshot;
    this.updatedAt = link.updatedAt;
    this.onLink(link);
  }
}
