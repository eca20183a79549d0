import { sum } from '@tfr/rules';
import { sleep } from '../../utils/sleep';

/** The part of AsyncStorage that the cache uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** In characters, which are bytes too: only ASCII is stored. */
export interface CacheLimits {
  total: number;
  row: number;
  entries: number;
}

export interface Label {
  key: string;
  /** The timer who alone may see it. */
  ownerId?: string;
  /** Other keys that lead to it. */
  aliases?: string[];
}

/** Where one part's JSON lies. A row is written once, so parts of two versions can never mix. */
interface Part {
  name: string;
  size: number;
}

interface Entry extends Label {
  parts: Part[];
}

const ROOT = 'cache/';
/** Raise the number when a stored shape changes. The next write sweeps the old rows away. */
const PREFIX = `${ROOT}1/`;
const INDEX = `${PREFIX}index`;
const SLICE_MS = 8;
/** A value that found no room is not encoded again with every mark. */
const NO_ROOM_PAUSE_MS = 60_000;

const toAscii = (json: string): string =>
  json.replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

/**
 * Values kept as lists of parts, the least recently written evicted first. A part that is the same
 * object as before is not written again, so a new mark costs its event and not its meet.
 * No call rejects, and no key outside `cache/` is touched.
 */
export class BoundedCache {
  private readonly stored = new WeakMap<object, Part>();
  private readonly pausedUntil = new Map<string, number>();
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: KeyValueStore,
    private readonly limits: CacheLimits,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  /** Newest first. */
  labels(): Promise<Label[]> {
    return this.index();
  }

  read(key: string, viewerId?: string): Promise<object[] | undefined> {
    return this.inTurn(async () => {
      const entry = (await this.index()).find((each) => each.key === key);
      if (!entry || (entry.ownerId && entry.ownerId !== viewerId)) return undefined;
      const rows = new Map(await this.store.multiGet(entry.parts.flatMap((part) => this.rowsOf(part))));
      return entry.parts.map((part) => {
        const json = this.rowsOf(part).reduce((text, row) => text + (rows.get(row) ?? ''), '');
        if (json.length !== part.size) throw new Error(`${key} is damaged`);
        const value = JSON.parse(json) as object;
        this.stored.set(value, part);
        return value;
      });
    });
  }

  write(label: Label, values: object[]): Promise<void> {
    return this.inTurn(async () => {
      if (Date.now() < (this.pausedUntil.get(label.key) ?? 0)) return;
      const { parts, newRows } = await this.encode(values);
      const others = (await this.index()).filter(({ key }) => key !== label.key);
      const entries = this.thatFit([{ ...label, parts }, ...others]);
      // The device may be fuller than our own limit allows for.
      for (let count = entries.length; count > 0; count = Math.floor(count / 2)) {
        try {
          return await this.commit(entries.slice(0, count), newRows);
        } catch (error) {
          this.onFailure(error);
        }
      }
      this.pausedUntil.set(label.key, Date.now() + NO_ROOM_PAUSE_MS);
      // A failed write leaves stray rows. One too large to try leaves its earlier copy, which says how old it is.
      if (entries.length > 0) await this.commit([]);
    });
  }

  remove(unwanted: (label: Label) => boolean): Promise<void> {
    return this.inTurn(async () => this.commit((await this.index()).filter((entry) => !unwanted(entry))));
  }

  private inTurn<T>(task: () => Promise<T>): Promise<T | undefined> {
    const done = this.queue.then(task).catch((error: unknown) => void this.onFailure(error));
    this.queue = done;
    return done;
  }

  /** Read afresh each time, since browser tabs share the store. */
  private async index(): Promise<Entry[]> {
    try {
      const entries = JSON.parse((await this.store.getItem(INDEX)) ?? '[]') as Entry[];
      return entries.filter(({ parts }) => parts.every(({ size }) => size <= this.limits.total));
    } catch (error) {
      this.onFailure(error);
      return [];
    }
  }

  private rowsOf({ name, size }: Part): string[] {
    return Array.from({ length: Math.ceil(size / this.limits.row) }, (_, row) => `${PREFIX}${name}.${row}`);
  }

  private async encode(values: object[]): Promise<{ parts: Part[]; newRows: [string, string][] }> {
    const present = new Set(await this.store.getAllKeys());
    const parts: Part[] = [];
    const newRows: [string, string][] = [];
    let sliceStart = Date.now();
    for (const value of values) {
      let part = this.stored.get(value);
      if (!part || !this.rowsOf(part).every((row) => present.has(row))) {
        const json = toAscii(JSON.stringify(value));
        part = { name: Math.random().toString(36).slice(2), size: json.length };
        this.stored.set(value, part);
        this.rowsOf(part).forEach((row, at) =>
          newRows.push([row, json.slice(at * this.limits.row, (at + 1) * this.limits.row)]),
        );
      }
      parts.push(part);
      if (Date.now() - sliceStart > SLICE_MS) {
        await sleep(0);
        sliceStart = Date.now();
      }
    }
    return { parts, newRows };
  }

  private thatFit(newestFirst: Entry[]): Entry[] {
    let used = 0;
    return newestFirst.slice(0, this.limits.entries).filter((entry) => {
      used += JSON.stringify(entry).length + sum(entry.parts.map(({ size }) => size));
      return used <= this.limits.total;
    });
  }

  private async commit(entries: Entry[], newRows: [string, string][] = []): Promise<void> {
    const wanted = new Set(entries.flatMap(({ parts }) => parts.flatMap((part) => this.rowsOf(part))));
    const keys = await this.store.getAllKeys();
    const unwanted = keys.filter((key) => key.startsWith(ROOT) && key !== INDEX && !wanted.has(key));
    if (unwanted.length > 0) await this.store.multiRemove(unwanted);
    await this.store.multiSet([...newRows, [INDEX, JSON.stringify(entries)]]);
  }
}
