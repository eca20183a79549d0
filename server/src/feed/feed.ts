import { HEARTBEAT_MS } from '@tfr/contract/feed';
import type { Writable } from 'node:stream';
import type { MeetCache } from '../meets/meet-cache';
import type { MeetState } from '../meets/meet-state';
import { Channel } from './channel';
import { encode, patchFrame, reloadFrame } from './frames';
import { RecentFrames } from './recent-frames';

/** Tells every listener of each new version of its meet. */
export class Feed {
  private readonly channels = new Map<string, Channel>();
  private readonly recent = new RecentFrames();
  private readonly heartbeats = setInterval(() => {
    for (const channel of this.channels.values()) channel.heartbeat();
  }, HEARTBEAT_MS).unref();

  constructor(private readonly cache: MeetCache) {
    cache.on('version', (state, before) => this.announce(state, before));
    cache.on('gone', (meetId) => {
      this.recent.forget(meetId);
      this.channels.get(meetId)?.close();
    });
  }

  get watchedMeetIds(): string[] {
    return [...this.channels.keys()];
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
    } else if (channel && channel.version !== state.version) {
      // A restore may have made it a draft again, so its listeners must be admitted afresh.
      if (state.view.meet.published) channel.send(reloadFrame(state.version));
      else channel.close();
    }
  }
}
