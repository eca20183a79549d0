import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { MeetState } from '../meets/meet-state';

const MAX_BYTES = 48 * 1024 * 1024;
const BYTES_PER_ENTRY = 500;
const JSON_TYPE = 'application/json; charset=utf-8';

/** Each chunk is a trip to the thread pool, and a lone chunk is kept whole, so their size follows the answer's. */
const compress = (plain: Buffer): Promise<Buffer> =>
  promisify(gzip)(plain, { chunkSize: 1024 + (plain.length >> 3) });

interface Built {
  version: number;
  plain: Buffer;
  gzipped: Promise<Buffer>;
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
    sizeCalculation: ({ plain }) => Math.ceil(plain.length * 1.2) + BYTES_PER_ENTRY,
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
    if (!request.headers['accept-encoding']?.includes('gzip')) return reply.send(built.plain);
    return reply.header('content-encoding', 'gzip').send(await built.gzipped);
  }

  clear(): void {
    this.answers.clear();
  }

  private built(cacheKey: string, version: number, build: () => unknown): Built {
    const known = this.answers.get(cacheKey);
    if (known?.version === version) return known;
    const plain = Buffer.from(JSON.stringify(build()));
    const built = { version, plain, gzipped: compress(plain) };
    this.answers.set(cacheKey, built);
    return built;
  }
}
