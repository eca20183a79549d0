import type { ApiClient } from '@tfr/contract/client';
import { ascending } from '@tfr/rules';
import { createStore } from 'zustand/vanilla';
import { isUnreachable } from '../api/errors';
import { sharesARow } from './changes';
import { DeviceShelf, type DeviceStorage } from './deviceShelf';
import {
  EMPTY_OUTBOX,
  isInTrouble,
  isUnsent,
  isWaiting,
  type Draft,
  type OutboxState,
  type Save,
} from './model';
import { freeToGo } from './order';
import { failed, followersOf, isRefusal, isServerFault, joined, overruling, refused } from './refusals';
import { nextBatch, send } from './requests';

export const OUTBOX_KEYS = 'outbox/';
const RETRY_DELAYS_MS = [1_000, 2_000, 4_000, 8_000];
const SILENCES_BEFORE_BLAME = 3;
const SAVED_KEPT_MS = 24 * 60 * 60 * 1_000;

interface OutboxSettings {
  storage: DeviceStorage;
  /** Frees what can be fetched again, when the device refuses a write. */
  makeRoom: () => Promise<void>;
  serverAddress: string;
  timerId: string;
  /** Calls that server as that timer, and as nobody else. */
  call: ApiClient;
}

type NewSave = Omit<Save, 'order' | 'savedVersion'>;

/** One timer's unsent work for one server: on the device first, then sent in order until the server has it. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => EMPTY_OUTBOX);
  private readonly saves: DeviceShelf<Save>;
  private readonly drafts: DeviceShelf<Draft>;
  private sending = Promise.resolve();
  private retry: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private isOpen = false;
  private serverIsUp = false;
  /** A batch that is turned down goes again save by save, to find the one at fault. */
  private readonly suspects = new Set<string>();
  /** Saves that have just failed, and wait for the next retry. */
  private readonly resting = new Set<string>();

  constructor(private readonly settings: OutboxSettings) {
    const { storage, makeRoom, serverAddress, timerId } = settings;
    const prefix = `${OUTBOX_KEYS}${encodeURIComponent(serverAddress)}/${timerId}`;
    this.saves = new DeviceShelf(storage, makeRoom, `${prefix}/save/`, () =>
      this.publish({ saves: this.saves.items.sort((a, b) => a.order - b.order || ascending(a.id, b.id)) }),
    );
    this.drafts = new DeviceShelf(storage, makeRoom, `${prefix}/draft/`, () =>
      this.publish({ drafts: Object.fromEntries(this.drafts.items.map((draft) => [draft.id, draft])) }),
    );
  }

  /** Reads the device and resumes sending. */
  async open(): Promise<void> {
    this.isOpen = true;
    await this.reload();
    this.publish({ ready: true });
    this.forget((save) => !isUnsent(save) && save.order < Date.now() - SAVED_KEPT_MS);
    await this.flush();
  }

  /** Sends nothing more. Everything stays on the device. */
  close(): void {
    this.isOpen = false;
    clearTimeout(this.retry);
  }

  /** Takes in another tab's work, and sends it later if that tab has not. */
  async reload(): Promise<void> {
    await Promise.all([this.saves.reload(), this.drafts.reload()]);
    this.retryLater();
  }

  /** Settles when nothing more can go, or the server cannot be reached. */
  flush(): Promise<void> {
    // A rejection left in this chain would end all sending.
    return (this.sending = this.sending.then(() => this.sendWaiting()).catch(() => this.noteAnswer(false)));
  }

  /** The server has just answered another request, after a silence. */
  resume(): Promise<void> {
    this.serverIsUp = true;
    return this.flush();
  }

  /** A stopped save of the same rows is mended by this one, so they go together; so do those of `joinIds`. */
  add(save: NewSave, joinIds: string[] = []): Promise<void> {
    const unsent = this.all.filter(isUnsent);
    // While a row's earlier save is out, the timer sees that and not what the server has.
    const earlier = new Map(
      unsent.flatMap(({ changes }) => changes.map((each) => [each.id, each.baseVersion])),
    );
    const changes = save.changes.map((change) => ({
      ...change,
      baseVersion: Math.min(change.baseVersion, earlier.get(change.id) ?? Infinity),
    }));
    const added = { ...save, changes, order: Math.max(Date.now(), (this.all.at(-1)?.order ?? 0) + 1) };
    const mends = (stopped: Save, index: number): boolean =>
      sharesARow(stopped, added) && followersOf(stopped, [...unsent.slice(index + 1), added]).includes(added);
    const mended = unsent.filter(
      (each, index) => each.stop && (joinIds.includes(each.id) || mends(each, index)),
    );
    return this.replace(mended, joined(mended, added));
  }

  /** Sends a stopped or failing save again now. After a clash, that keeps this device's values. */
  async sendAgain(saveId: string): Promise<void> {
    const save = this.all.find(({ id }) => id === saveId);
    if (!save || !isInTrouble(save)) return;
    this.resting.delete(saveId);
    await this.replace(
      [],
      save.stop?.kind === 'clash' ? overruling(save, save.stop) : { ...save, stop: undefined },
    );
  }

  /** Gives up a stopped or failing save. After a clash, that keeps the other device's values. */
  discard(saveId: string): void {
    this.forget((save) => save.id === saveId && isInTrouble(save));
    void this.flush();
  }

  /** The phone's copy of the meet now shows what was saved up to `version`. */
  caughtUp(meetId: string, version: number): void {
    this.forget((save) => save.meetId === meetId && (save.savedVersion ?? Infinity) <= version);
  }

  keepDraft(draft: Draft): void {
    void this.drafts.change([draft]);
  }

  dropDraft(id: string): void {
    void this.drafts.change([], [id]);
  }

  private get all(): Save[] {
    return this.store.getState().saves;
  }

  private publish(state: Partial<OutboxState>): void {
    this.store.setState({ ...state, deviceFailed: this.saves.failed || this.drafts.failed });
  }

  private forget(isDone: (save: Save) => boolean): void {
    void this.saves.change([], idsOf(this.all.filter(isDone)));
  }

  private async replace(old: Save[], save: Save): Promise<void> {
    await this.saves.change([save], idsOf(old));
    await this.flush();
  }

  private async sendWaiting(): Promise<void> {
    while (this.isOpen) {
      await this.saves.reload();
      const [first, ...rest] = nextBatch(this.nextInTurn());
      if (!first || !this.isOpen) break;
      const others = this.suspects.has(first.id) ? [] : rest;
      // Silence is a lost connection, unless it keeps meeting these saves while other requests are answered.
      const blamesSilence = this.serverIsUp && this.failures >= SILENCES_BEFORE_BLAME;
      this.serverIsUp = false;
      clearTimeout(this.retry);
      try {
        const savedVersion = await send(this.settings.call, first, others);
        await this.saves.change(
          [first, ...others].map((save) => ({ ...save, savedVersion, failure: undefined })),
        );
        this.noteAnswer(true);
      } catch (error) {
        this.noteAnswer(isRefusal(error));
        if (!isRefusal(error) && !isServerFault(error) && !(blamesSilence && isUnreachable(error))) return;
        if (others.length) for (const { id } of [first, ...others]) this.suspects.add(id);
        else await this.noteTurnedDown(first, error);
      }
    }
  }

  /** Saves that have failed come last, so that they cost the others no time. */
  private nextInTurn(): Save[] {
    const unsent = this.all.filter(isUnsent);
    const untried = freeToGo(unsent, ({ failure }) => !!failure);
    return untried.length ? untried : freeToGo(unsent, ({ id }) => this.resting.has(id));
  }

  private async noteTurnedDown(save: Save, error: unknown): Promise<void> {
    this.suspects.delete(save.id);
    // Another tab may have sent it meanwhile, and a later edit after it.
    await this.saves.reload();
    const index = this.all.findIndex((each) => each.id === save.id && isWaiting(each));
    if (index < 0) return;
    const later = this.all.slice(index + 1).filter(isUnsent);
    const { outcome, menders } = isRefusal(error) ? refused(save, later, error) : failed(save, later, error);
    const last = menders.pop();
    if (outcome.failure) this.resting.add(save.id);
    if (last) await this.saves.change([joined([save, ...menders], last)], idsOf([save, ...menders]));
    else if (outcome.stop || outcome.failure || outcome.changes.length) await this.saves.change([outcome]);
    else await this.saves.change([], [save.id]);
  }

  private noteAnswer(answered: boolean): void {
    this.failures = answered ? 0 : this.failures + 1;
    this.retryLater();
  }

  private retryLater(): void {
    clearTimeout(this.retry);
    if (!this.isOpen || !freeToGo(this.all.filter(isUnsent), () => false).length) return;
    const delay = RETRY_DELAYS_MS[Math.max(this.failures - 1, 0)] ?? RETRY_DELAYS_MS.at(-1);
    this.retry = setTimeout(() => {
      this.resting.clear();
      void this.flush();
    }, delay);
  }
}

const idsOf = (saves: Save[]): string[] => saves.map(({ id }) => id);
