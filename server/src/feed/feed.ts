import { HEARTBEAT_MS } from '@tfr/contract/feed';
import { LRUCache } from 'lru-cache';
import type { Writable } from 'node:stream';
import type { MeetCache } from '../meets/meet-cache';
import type { MeetState } from '../meets/meet-state';
import type { Db } from '../store/schema';
import { Channel } from './channel';
import { encode, patchFrame, reloadFrame } from './frames';
import { earliestRebuilt, rebuildFrames } from './rebuild-frames';
import { RecentFrames } from './recent-frames';

/** Tells every listener of each new version of its meet. */
export class Feed {
  private readonly channels = new Map<string, Channel>();
  private readonly recent = new RecentFrames();
  private readonly rebuilds = new LRUCache<string, Promise<void>>({ max: 1_000 });
  private readonly heartbeats = setInterval(() => {
    for (const channel of this.channels.values()) channel.heartbeat();
  }, HEARTBEAT_MS).unref();

  constructor(
    private readonly cache: MeetCache,
    private readonly db: Db,
  ) {
    cache.on('version', (state, before) => this.announce(state, before));
    cache.on('gone', (meetId) => {
      this.recent.forget(meetId);
      this.channels.get(meetId)?.close();
    });
  }

  get watchedMeetIds(): string[] {
    return [...this.channels.keys()];
  }

  /**
   * Call before `listen`. A process that has just started holds no patches, and a stadium that missed one mark
   * would download the whole meet. So the last few are rebuilt from the change log, once.
   */
  async prepareFor(meet: MeetState, held: number | undefined): Promise<void> {
    if (held === undefined || !(held >= earliestRebuilt(meet) && held < meet.version)) return;
    if (this.recent.between(meet.id, held, meet.version)) return;
    const rebuild =
      this.rebuilds.get(meet.id) ??
      rebuildFrames(this.db, meet)
        .then((frames) => this.recent.addEarlier(meet.id, frames))
        // Without them, listeners are told to reload.
        .catch(() => undefined);
    this.rebuilds.set(meet.id, rebuild);
    await rebuild;
  }

  /** `held` is the version that the listener has, if it has one. */
  listen(meet: MeetState, socket: Writable, held: number | undefined): void {
    // A save may have landed since the request looked the meet up.
    const channel = this.channels.get(meet.id) ?? new Channel((this.cache.get(meet.id) ?? meet).version);
    const { version } = channel;
    const missed =
      held === undefined ? [] : (this.recent.between(meet.id, held, version) ?? [reloadFrame(version)]);
    for (const { bytes } of missed) socket.write(bytes);
    socket.write(encode({ type: 'current', version }));

    this.channels.set(meet.id, channel);
    channel.join(socket);
    this.leaveOnClose(meet.id, channel, socket);
  }

  /** Hangs up on every listener. They connect again and catch up. */
  dropListeners(): void {
    for (const channel of this.channels.values()) channel.close();
  }

  close(): void {
    clearInterval(this.heartbeats);
    this.dropListeners();
  }

  // Apart from `listen`, so that a long-lived socket's handler does not keep an old version in memory.
  private leaveOnClose(meetId: string, channel: Channel, socket: Writable): void {
    socket.once('close', () => {
      channel.leave(socket);
      if (!channel.size) this.channels.delete(meetId);
    });
  }

  private announce(state: MeetState, before: MeetState | undefined): void {
    const channel = this.channels.get(state.id);
    if (before) {
      const frame = patchFrame(before, state);
      this.recent.add(state.id, frame);
      channel?.send(frame);
      return;
    }
    this.rebuilds.delete(state.id);
    if (channel && channel.version !== state.version) {
      // A restore may have made it a draft again, so its listeners must be admitted afresh.
      if (state.view.meet.published) channel.send(reloadFrame(state.version));
      else channel.close();
    }
  }
}
