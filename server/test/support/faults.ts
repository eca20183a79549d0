import type { FastifyInstance, FastifyRequest } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';

export interface FaultOptions {
  /** A route key such as 'POST /events/:id/results', or a pattern over keys. Left out: every API call. */
  route?: string | RegExp;
  /** How many requests it hits. Left out: all, until it is lifted. */
  times?: number;
}

export interface Fault {
  /** Resolves once a request has run into it. */
  reached: Promise<void>;
  /** Ends the fault, and lets go of any requests that it holds. */
  lift(): void;
}

interface Rule extends FaultOptions {
  /** Before the server has seen the request, or after it has carried it out. */
  stage: 'request' | 'answer';
  refusal?: { status: number; message: string };
  hangUp?: boolean;
  wait?: (lifted: Promise<void>) => Promise<unknown>;
}

/** The switch that makes the server misbehave. It lives with the tests, so a real server has none. */
export class Faults {
  /** The route key of every API request so far. */
  readonly seen: string[] = [];
  private readonly active = new Map<Rule, { reach: () => void; lifted: Promise<void>; lift: () => void }>();

  constructor(private readonly hangUpOnListeners: () => void) {}

  /** Requests wait this long before the server sees them. With Infinity, until lifted. */
  delay(ms: number, options?: FaultOptions): Fault {
    return this.add({ ...options, stage: 'request', wait: waitFor(ms) });
  }

  /** Requests are carried out at once, and their answers arrive late. With Infinity, once lifted. */
  delayAnswer(ms: number, options?: FaultOptions): Fault {
    return this.add({ ...options, stage: 'answer', wait: waitFor(ms) });
  }

  /** The connection breaks before anything is stored. */
  fail(options?: FaultOptions): Fault {
    return this.add({ ...options, stage: 'request', hangUp: true });
  }

  /** Requests get this error answer, and nothing is stored. */
  refuse(
    status: number,
    { message = 'Refused by the stand-in', ...options }: FaultOptions & { message?: string } = {},
  ): Fault {
    return this.add({ ...options, stage: 'request', refusal: { status, message } });
  }

  /** The request is stored, then the connection breaks. Browsers may retry such a request by themselves. */
  loseAnswer(options?: FaultOptions): Fault {
    return this.add({ ...options, stage: 'answer', hangUp: true });
  }

  /** Hangs up on every open feed, and keeps new ones from opening until lifted. */
  dropFeeds(): Fault {
    const fault = this.fail({ route: 'GET /meets/:id/stream' });
    this.hangUpOnListeners();
    return fault;
  }

  /** Lifts every fault. */
  reset(): void {
    for (const { lift } of this.active.values()) lift();
  }

  install(app: FastifyInstance): void {
    app.addHook('onRequest', async (request, reply) => {
      const key = keyOf(request);
      if (key) this.seen.push(key);
      const refusal = (await this.strike('request', request))?.refusal;
      if (request.socket.destroyed) return reply.hijack();
      if (refusal) return reply.code(refusal.status).send({ message: refusal.message });
    });
    app.addHook('onSend', async (request, _reply, payload) => {
      await this.strike('answer', request);
      return payload;
    });
  }

  private add(rule: Rule): Fault {
    let [reach, release] = [() => {}, () => {}];
    const reached = new Promise<void>((resolve) => (reach = resolve));
    const lifted = new Promise<void>((resolve) => (release = resolve));
    const lift = () => {
      this.active.delete(rule);
      release();
    };
    this.active.set(rule, { reach, lifted, lift });
    return { reached, lift };
  }

  private async strike(stage: Rule['stage'], request: FastifyRequest): Promise<Rule | undefined> {
    const key = keyOf(request);
    if (!key) return undefined;
    const hits = ({ route = key }: Rule) => (typeof route === 'string' ? route === key : route.test(key));
    const found = [...this.active].find(([rule]) => rule.stage === stage && rule.times !== 0 && hits(rule));
    if (!found) return undefined;

    const [rule, { reach, lifted }] = found;
    if (rule.times) rule.times--;
    reach();
    await rule.wait?.(lifted);
    if (rule.hangUp) request.socket.destroy();
    return rule;
  }
}

const waitFor = (ms: number) => (lifted: Promise<void>) =>
  ms === Infinity ? lifted : Promise.race([lifted, sleep(ms, undefined, { ref: false })]);

function keyOf({ method, routeOptions: { url } }: FastifyRequest): string | undefined {
  return url?.startsWith('/api/') ? `${method} ${url.slice('/api'.length)}` : undefined;
}
