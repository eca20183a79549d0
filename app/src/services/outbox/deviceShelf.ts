import { STORED_FORMAT } from './model';

/** The part of AsyncStorage that the outbox uses. Calls take effect in the order they are made. */
export interface DeviceStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Items in memory and on the device. Each has a key of its own, so two browser tabs never overwrite each other. */
export class DeviceShelf<Item extends { id: string }> {
  private kept = new Map<string, { item: Item; text: string }>();
  /** For each id whose latest change is not on the device yet, that change's number. */
  private readonly unwritten = new Map<string, number>();
  private readonly failedIds = new Set<string>();
  private readonly touchedWhileReading = new Set<Set<string>>();
  private changeCount = 0;
  private unreadable = false;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly makeRoom: () => Promise<void>,
    private readonly prefix: string,
    private readonly onChange: () => void,
  ) {}

  get items(): Item[] {
    return Array.from(this.kept.values(), ({ item }) => item);
  }

  get failed(): boolean {
    return this.unreadable || this.failedIds.size > 0;
  }

  async change(put: Item[], removeIds: string[] = []): Promise<void> {
    for (const item of put) this.kept.set(item.id, { item, text: JSON.stringify([STORED_FORMAT, item]) });
    const removed = removeIds.filter((id) => this.kept.delete(id));
    if (put.length + removed.length === 0) return;
    const writing = this.writeAll([...put.map(({ id }) => id), ...removed]);
    this.onChange();
    await writing;
  }

  /** Takes in what other tabs have changed, and tries again what could not be written. */
  async reload(): Promise<void> {
    await this.writeAll([...this.failedIds]);
    const touched = new Set(this.unwritten.keys());
    this.touchedWhileReading.add(touched);
    try {
      const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
      this.adopt(keys.length ? await this.storage.multiGet(keys) : [], touched);
    } catch {
      this.setUnreadable(true);
    } finally {
      this.touchedWhileReading.delete(touched);
    }
  }

  private adopt(stored: Awaited<ReturnType<DeviceStorage['multiGet']>>, touched: Set<string>): void {
    const next = new Map([...this.kept].filter(([id]) => touched.has(id)));
    let unreadable = false;
    for (const [key, text] of stored) {
      const id = key.slice(this.prefix.length);
      if (text === null || touched.has(id)) continue;
      const known = this.kept.get(id);
      const item = known?.text === text ? known.item : parse<Item>(text);
      if (item) next.set(id, { item, text });
      else unreadable = true;
    }
    const same =
      next.size === this.kept.size && [...next].every(([id, { text }]) => this.kept.get(id)?.text === text);
    this.kept = next;
    if (!same) this.onChange();
    this.setUnreadable(unreadable);
  }

  private setUnreadable(unreadable: boolean): void {
    if (unreadable === this.unreadable) return;
    this.unreadable = unreadable;
    this.onChange();
  }

  /** Removes only once all else is written, so a crash or a full device leaves too much and never too little. */
  private async writeAll(ids: string[]): Promise<void> {
    const change = ++this.changeCount;
    for (const id of ids) {
      this.unwritten.set(id, change);
      for (const touched of this.touchedWhileReading) touched.add(id);
    }
    const [put, removed] = [ids.filter((id) => this.kept.has(id)), ids.filter((id) => !this.kept.has(id))];
    if (put.length) await Promise.all(put.map((id) => this.write(id, change)));
    if (put.some((id) => this.failedIds.has(id))) for (const id of removed) this.failedIds.add(id);
    else await Promise.all(removed.map((id) => this.write(id, change)));
  }

  private async write(id: string, change: number): Promise<void> {
    // Read at each attempt, so that a second one never undoes a later change.
    const attempt = (): Promise<void> => {
      const text = this.kept.get(id)?.text;
      return text ? this.storage.setItem(this.prefix + id, text) : this.storage.removeItem(this.prefix + id);
    };
    try {
      await attempt().catch(() => this.makeRoom().then(attempt));
      if (this.unwritten.get(id) === change) this.unwritten.delete(id);
      if (this.failedIds.delete(id)) this.onChange();
    } catch {
      this.failedIds.add(id);
      this.onChange();
    }
  }
}

function parse<Item>(text: string): Item | undefined {
  try {
    const [format, item] = JSON.parse(text) as [number, Item];
    return format === STORED_FORMAT ? item : undefined;
  } catch {
    return undefined;
  }
}
