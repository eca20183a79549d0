import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

/** Best first: Brotli makes a meet over a quarter smaller than gzip does. */
export const ENCODINGS = ['br', 'gzip'] as const;
export type Encoding = (typeof ENCODINGS)[number];

/** Every save outdates an answer, so one larger than this is gzipped lightly, to keep up. */
const LARGE_BYTES = 4 * 1024 * 1024;
/** Quality 4 saves another tenth, and takes three times the memory. */
const BROTLI = { [constants.BROTLI_PARAM_QUALITY]: 2 };
/** Far enough to take a snapshot apart by event. */
const DEPTH = 2;

export function compress(plain: Buffer, encoding: Encoding): Promise<Buffer> {
  // Each chunk is a trip to the thread pool, and a lone chunk is kept whole, so their size follows the answer's.
  const chunkSize = 1024 + (plain.length >> 3);
  return encoding === 'br'
    ? promisify(brotliCompress)(plain, { chunkSize, params: BROTLI })
    : promisify(gzip)(plain, { chunkSize, level: plain.length > LARGE_BYTES ? 2 : 6 });
}

/** Written in pieces: one string of many megabytes sets off a full garbage collection. */
export const jsonBytes = (value: unknown): Buffer =>
  Buffer.concat(Array.from(jsonPieces(value, DEPTH), (piece) => Buffer.from(piece)));

function* jsonPieces(value: unknown, depth: number): Generator<string> {
  const fields = depth && value?.constructor === Object ? Object.entries(value) : [];
  const defined = fields.filter(([, field]) => field !== undefined);
  if (!defined.length) return yield JSON.stringify(value);
  for (const [index, [key, field]] of defined.entries()) {
    yield `${index ? ',' : '{'}${JSON.stringify(key)}:`;
    yield* jsonPieces(field, depth - 1);
  }
  yield '}';
}
