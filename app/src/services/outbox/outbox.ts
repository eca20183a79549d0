import type { ErrorAnswer } from '@tfr/contract';
import type { ApiClient } from '@tfr/contract/client';
import { ascending } from '@tfr/rules';
import { createStore } from 'zustand/vanilla';
import { sharesARow } from './changes';
import { DeviceShelf, type DeviceStorage } from './deviceShelf';
import { EMPTY_OUTBOX, isUnsent, isWaiting, type Draft, type OutboxState, type Save } from './model';
import { afterRefusal, followersOf, isRefusal, joined, overruling } from './refusals';
import { nextBatch, send } from './requests';

export const OUTBOX_KEYS = 'outbox/';
const RETRY_DELAYS_MS = [1_000, 2_000, 4_000, 8_000];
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

  /** Settles when nothing is waiting, or the server cannot be reached. */
  flush(): Promise<void> {
    return (this.sending = this.sending.then(() => this.sendWaiting()));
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
    const mended = unsent.filter(
      (each) => each.stop && (joinIds.includes(each.id) || sharesARow(each, save)),
    );
    const order = Math.max(Date.now(), (this.all.at(-1)?.order ?? 0) + 1);
    return this.replace(mended, joined(mended, { ...save, changes, order }));
  }

  /** Sends a stopped save again. After a clash, that keeps this device's values. */
  async sendAgain(saveId: string): Promise<void> {
    const save = this.all.find(({ id }) => id === saveId);
    if (!save?.stop) return;
    await this.replace(
      [],
      save.stop.kind === 'clash' ? overruling(save, save.stop) : { ...save, stop: undefined },
    );
  }

  /** Gives up a stopped save. After a clash, that keeps the other device's values. */
  discard(saveId: string): void {
    this.forget(({ id, stop }) => id === saveId && !!stop);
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
    // A refused batch goes again save by save, to find the one at fault.
    const suspects = new Set<string>();
    while (this.isOpen) {
      await this.saves.reload();
      const [first, ...rest] = nextBatch(this.all.filter(isWaiting));
      if (!first || !this.isOpen) break;
      const others = suspects.has(first.id) ? [] : rest;
      try {
        const savedVersion = await send(this.settings.call, first, others);
        await this.saves.change([first, ...others].map((save) => ({ ...save, savedVersion })));
      } catch (error) {
        if (!isRefusal(error)) return this.noteAnswer(false);
        if (others.length) for (const { id } of [first, ...others]) suspects.add(id);
        else await this.noteRefusal(first, error.answer);
      }
      this.noteAnswer(true);
    }
  }

  private async noteRefusal(save: Save, answer: ErrorAnswer): Promise<void> {
    // Another tab may have sent it meanwhile, and a later edit after it.
    await this.saves.reload();
    const index = this.all.findIndex((each) => each.id === save.id && isWaiting(each));
    if (index < 0) return;
    const outcome = afterRefusal(save, answer);
    const followers = outcome.stop ? followersOf(save, this.all.slice(index + 1).filter(isUnsent)) : [];
    const last = followers.pop();
    if (last) await this.saves.change([joined([save, ...followers], last)], idsOf([save, ...followers]));
    else if (outcome.stop || outcome.changes.length) await this.saves.change([outcome]);
    else await this.saves.change([], [save.id]);
  }

  private noteAnswer(answered: boolean): void {
    this.failures = answered ? 0 : this.failures + 1;
    this.retryLater();
  }

  private retryLater(): void {
    clearTimeout(this.retry);
    if (!this.isOpen || !this.all.some(isWaiting)) return;
    const delay = RETRY_DELAYS_MS[Math.max(this.failures - 1, 0)] ?? RETRY_DELAYS_MS.at(-1);
    this.retry = setTimeout(() => void this.flush(), delay);
  }
}

const idsOf = (saves: Save[]): string[] => saves.map(({ id }) => id);
