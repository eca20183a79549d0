import { newEpochVersion } from '@tfr/contract/feed';
import type { Meet } from '@tfr/rules';
import { conflict, notFound } from '../refusal';
import { readVersions } from '../store/read-meet';
import type { Db } from '../store/schema';
import { deleteDraft, insertMeet, raiseVersion, writeVersion } from '../store/write-meet';
import type { Change } from './change';
import { MeetCache } from './meet-cache';
import { emptyState, isOverdue, type MeetState } from './meet-state';
import { planVersion, type PlanOptions } from './plan-version';
import { Turns } from './turns';

/** Thrown to roll back the raised version of a request that turned out to change nothing. */
class NothingChanged extends Error {
  constructor(readonly state: MeetState) {
    super('Nothing changed');
  }
}

/** The one way to read or change a meet. */
export class Meets {
  readonly cache = new MeetCache();
  private readonly turns = new Turns<MeetState | undefined>();

  constructor(
    private readonly db: Db,
    private readonly now: () => number,
  ) {}

  /** From memory where it can be. The caller decides who may see a draft. */
  async get(meetId: string): Promise<MeetState | undefined> {
    const state = this.cache.get(meetId) ?? (await this.catchUp(meetId));
    // A store that cannot be written to must not stop a meet from being read.
    return state && isOverdue(state, this.now()) ? this.closeDay(state).catch(() => state) : state;
  }

  /** Takes in whatever other processes have written to this meet. */
  catchUp(meetId: string): Promise<MeetState | undefined> {
    return this.turns.share(meetId, 'catch up', async () => {
      const version = (await readVersions(this.db, [meetId])).get(meetId);
      return version === undefined ? this.cache.forget(meetId) : this.reach(meetId, version);
    });
  }

  /** Some process, perhaps this one, has stored this version. With none, it has deleted the meet. */
  async hear(meetId: string, version = Infinity): Promise<void> {
    await this.turns.take(meetId, async () => {
      const held = this.cache.get(meetId);
      if (held && held.version < version) await this.reach(meetId, version);
    });
  }

  /** Catches up every meet in memory, and closes those whose last day has ended. */
  async catchUpAll(): Promise<void> {
    const held = this.cache.all();
    const versions = await readVersions(
      this.db,
      held.map(({ id }) => id),
    );
    for (const state of held) {
      if (versions.get(state.id) !== state.version) await this.catchUp(state.id);
      else if (isOverdue(state, this.now())) await this.closeDay(state);
    }
  }

  /** Makes the changes as one version, all or none. It resolves once they are on disk. */
  change(
    meet: Pick<MeetState, 'id' | 'ownerId'>,
    changes: Change[],
    { confirmed }: Pick<PlanOptions, 'confirmed'> = {},
  ): Promise<MeetState> {
    return this.turns.take(meet.id, () => this.commit(meet, changes, { confirmed }));
  }

  /** A new draft, filled by `changes`. Undefined when its id is taken. */
  create(
    fields: Omit<Meet, 'published' | 'updatedAt'>,
    ownerId: string,
    changes: Change[],
  ): Promise<MeetState | undefined> {
    return this.turns.take(fields.id, async () => {
      const now = this.instant();
      const meet = { ...fields, published: false, updatedAt: now };
      const empty = emptyState(meet, ownerId, newEpochVersion(this.now()));
      const first = planVersion(empty, changes, { now, always: true });
      const created = await this.db.transaction().execute(async (trx) => {
        if (!first || !(await insertMeet(trx, first.state))) return undefined;
        await writeVersion(trx, empty, first.state, first.edits);
        return first.state;
      });
      return created && this.cache.keep(created);
    });
  }

  deleteDraft(meetId: string): Promise<void> {
    return this.turns.take(meetId, async () => {
      if (!(await deleteDraft(this.db, meetId))) {
        throw conflict('not_a_draft', 'Only a draft can be deleted, and this meet is public');
      }
      this.cache.forget(meetId);
    });
  }

  private async commit(
    { id, ownerId }: Pick<MeetState, 'id' | 'ownerId'>,
    changes: Change[],
    options: Omit<PlanOptions, 'now'>,
  ): Promise<MeetState> {
    try {
      const { before, after } = await this.db.transaction().execute(async (trx) => {
        const before = await this.lock(trx, id, ownerId);
        const planned = planVersion(before, changes, { ...options, now: this.instant() });
        if (!planned) throw new NothingChanged(before);
        await writeVersion(trx, before, planned.state, planned.edits);
        return { before, after: planned.state };
      });
      return this.cache.keep(after, before);
    } catch (error) {
      if (error instanceof NothingChanged) return error.state;
      throw error;
    }
  }

  /** Raises the meet's version, which holds off every other writer, and gives the meet as it was. */
  private async lock(trx: Db, meetId: string, ownerId: string): Promise<MeetState> {
    const raised = await raiseVersion(trx, meetId, ownerId);
    if (raised === undefined) throw notFound('meet');
    const version = raised - 1;
    const held = await this.cache.replay(trx, meetId, version);
    if (held) return held;
    const read = await this.cache.read(trx, meetId);
    if (!read) throw notFound('meet');
    return this.cache.keep({ ...read, version, view: { ...read.view, version } });
  }

  private async reach(meetId: string, version: number): Promise<MeetState | undefined> {
    const replayed = await this.cache.replay(this.db, meetId, version);
    if (replayed) return replayed;
    const state = await this.cache.read(this.db, meetId);
    return state ? this.cache.keep(state) : this.cache.forget(meetId);
  }

  private closeDay(overdue: MeetState): Promise<MeetState | undefined> {
    return this.turns.share(overdue.id, 'close day', async () => {
      const state = this.cache.get(overdue.id) ?? overdue;
      return isOverdue(state, this.now()) ? this.commit(state, [], { always: true }) : state;
    });
  }

  private instant(): string {
    return new Date(this.now()).toISOString();
  }
}
