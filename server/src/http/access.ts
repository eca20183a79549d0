import { findById } from '@tfr/rules';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Accounts, Timer } from '../auth/accounts';
import type { ItemKind } from '../meets/edits';
import type { MeetState } from '../meets/meet-state';
import type { Meets } from '../meets/meets';
import { Refusal } from '../refusal';
import { locateItem } from '../store/read-meet';
import type { Db } from '../store/schema';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const bearerToken = (request: FastifyRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** The version that a caller already has, by the feed's last event or a read's ETag. */
export function heldVersion({ headers }: FastifyRequest): number | undefined {
  const given = headers['last-event-id'] || /"(\d+)"/.exec(headers['if-none-match'] ?? '')?.[1];
  return given ? Number(given) : undefined;
}

/** Who is asking, and which meets exist for them. */
export class Access {
  private readonly meetOfEvent = new LRUCache<string, string>({ max: 50_000 });

  constructor(
    private readonly db: Db,
    private readonly accounts: Accounts,
    private readonly meets: Meets,
  ) {}

  async timerOf(request: FastifyRequest): Promise<Timer | undefined> {
    const token = bearerToken(request);
    return token ? this.accounts.withToken(token) : undefined;
  }

  async requireTimer(request: FastifyRequest): Promise<Timer> {
    const timer = await this.timerOf(request);
    if (!timer) throw new Refusal(401, { message: 'Sign in as a timer to do this' });
    return timer;
  }

  /** The meet that holds an item, if the caller may see it. A public meet needs no token, stale or not. */
  async visibleMeet(request: FastifyRequest, kind: ItemKind, id: string): Promise<MeetState | undefined> {
    const meet = await this.meetHolding(kind, id);
    const latest = meet && (await this.freshEnough(request, meet));
    if (!latest || latest.view.meet.published) return latest;
    return latest.ownerId === (await this.timerOf(request))?.id ? latest : undefined;
  }

  async publicMeet(kind: ItemKind, id: string): Promise<MeetState | undefined> {
    const meet = await this.meetHolding(kind, id);
    return meet?.view.meet.published ? meet : undefined;
  }

  /** Behind a proxy, the caller's last request may have gone to a process that is a step ahead of this one. */
  private async freshEnough(request: FastifyRequest, meet: MeetState): Promise<MeetState | undefined> {
    const mayBeBehind = !meet.view.meet.published || (heldVersion(request) ?? 0) > meet.version;
    if (mayBeBehind) return this.meets.catchUp(meet.id);
    const mayHaveWritten = request.method === 'GET' && bearerToken(request);
    return mayHaveWritten ? this.meets.catchUp(meet.id).catch(() => meet) : meet;
  }

  private async meetHolding(kind: ItemKind, id: string): Promise<MeetState | undefined> {
    if (!UUID.test(id)) return undefined;
    if (kind === 'meet') return this.meets.get(id);

    // Spectators reach events by link, and should not cost a query each.
    const knownId = kind === 'events' ? this.meetOfEvent.get(id) : undefined;
    const known = knownId ? await this.meets.get(knownId) : undefined;
    if (known && findById(known.view.events, id)) return known;

    const home = await locateItem(this.db, kind, id);
    if (!home) return undefined;
    const meet = await this.meets.get(home.meetId);
    if (kind !== 'events') return meet;
    this.meetOfEvent.set(id, home.meetId);
    return meet && findById(meet.view.events, id) ? meet : this.meets.catchUp(home.meetId);
  }
}
