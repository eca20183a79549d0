import { groupBy, type Meet } from '@tfr/rules';
import { LRUCache } from 'lru-cache';
import { EventEmitter } from 'node:events';
import { readChanges, readMeet } from '../store/read-meet';
import type { Db } from '../store/schema';
import { itemCount } from './limits';
import { emptyState, nextState, type MeetState } from './meet-state';

const MAX_MEETS = 500;
// More than the largest meet that the limits allow.
const MAX_ITEMS = 200_000;
const MAX_VERSIONS_REPLAYED = 200;

interface MeetNews {
  /** `before` is the version just before, unless the meet had to be loaded afresh. */
  version: [state: MeetState, before: MeetState | undefined];
  gone: [meetId: string];
}

/** The meets in use, in memory. It announces each version as it takes it in, whichever process wrote it. */
export class MeetCache extends EventEmitter<MeetNews> {
  private readonly states = new LRUCache<string, MeetState>({
    max: MAX_MEETS,
    maxSize: MAX_ITEMS,
    sizeCalculation: ({ entered }) => itemCount(entered) + 1,
  });

  get(meetId: string): MeetState | undefined {
    return this.states.get(meetId);
  }

  all(): MeetState[] {
    return [...this.states.values()];
  }

  keep(state: MeetState, before?: MeetState): MeetState {
    this.states.set(state.id, state);
    this.emit('version', state, before);
    return state;
  }

  forget(meetId: string): undefined {
    this.states.delete(meetId);
    this.emit('gone', meetId);
  }

  /** The meet as stored, without taking it in. */
  async read(db: Db, meetId: string): Promise<MeetState | undefined> {
    const found = await readMeet(db, meetId);
    if (!found) return undefined;
    const meet = found.items.find((item) => item.kind === 'meet')?.value as Meet;
    return nextState(emptyState(meet, found.ownerId, found.version), found.items, found.version);
  }

  /**
   * Brings a held meet to `version` one version at a time, so that its feed sends the same patches as the
   * writer's did. Undefined when the meet is not held, or the log does not lead there.
   */
  async replay(db: Db, meetId: string, version: number): Promise<MeetState | undefined> {
    let state = this.get(meetId);
    if (!state || state.version === version) return state;
    const behind = version - state.version;
    if (behind > MAX_VERSIONS_REPLAYED) return undefined;

    const missed = groupBy(await readChanges(db, meetId, state.version, version), (edit) => edit.version);
    if (missed.size !== behind) return undefined;
    for (const [next, edits] of missed) state = this.keep(nextState(state, edits, next), state);
    return state;
  }
}
