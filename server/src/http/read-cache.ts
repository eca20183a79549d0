import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { MeetState } from '../meets/meet-state';
import { compress, ENCODINGS, jsonBytes, type Encoding } from './encode-json';

const MAX_BYTES = 48 * 1024 * 1024;
const BYTES_PER_ENTRY = 500;
const JSON_TYPE = 'application/json; charset=utf-8';

interface Built {
  version: number;
  plain: Buffer;
  compressed: Partial<Record<Encoding, Promise<Buffer>>>;
}

interface MeetRead {
  key: string;
  id: string;
  query: unknown;
  meet: MeetState;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Public answers, each built and compressed once for a version of its meet. */
export class ReadCache {
  private readonly answers = new LRUCache<string, Built>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ plain }) => Math.ceil(plain.length * 1.5) + BYTES_PER_ENTRY,
  });

  async send(
    { key, id, query, meet, request, reply }: MeetRead,
    build: () => unknown,
  ): Promise<FastifyReply> {
    if (!meet.view.meet.published) return reply.send(build());

    const etag = `W/"${meet.version}"`;
    const headers = { etag, 'cache-control': 'no-cache', vary: 'accept-encoding' };
    if (request.headers['if-none-match']?.includes(etag.slice(2)))
      return reply.code(304).headers(headers).send();

    const built = this.built(`${key} ${id} ${JSON.stringify(query)}`, meet.version, build);
    reply.headers(headers).type(JSON_TYPE);
    const encoding = negotiate(request.headers['accept-encoding'] ?? '', [...ENCODINGS]);
    if (!encoding) return reply.send(built.plain);
    const body = await (built.compressed[encoding] ??= compress(built.plain, encoding));
    return reply.header('content-encoding', encoding).send(body);
  }

  clear(): void {
    this.answers.clear();
  }

  private built(cacheKey: string, version: number, build: () => unknown): Built {
    const known = this.answers.get(cacheKey);
    if (known?.version === version) return known;
    const built = { version, plain: jsonBytes(build()), compressed: {} };
    this.answers.set(cacheKey, built);
    return built;
  }
}
