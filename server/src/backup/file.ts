// A backup is gzipped lines of JSON: a header, then batches of rows. Gzip's checksum shows that it is whole.
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline as pipe } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import split from 'split2';
import { z } from 'zod';
import { migrations } from '../store/migrations';
import { TABLES, type Batch, type Contents } from './copy';

const FORMAT = 'track-field-results backup';
const SCHEMA = Object.keys(migrations).join();
const MAX_LINE_LENGTH = 64 * 1024 * 1024;

const header = z.object({ format: z.literal(FORMAT), schema: z.string() });
const batch = z.object({
  table: z.enum(TABLES),
  rows: z.array(z.record(z.string(), z.union([z.string(), z.number(), z.null()]))).min(1),
});

/** The file appears only once it is whole and on disk. It holds password hashes, so only its owner may read it. */
export async function writeBackup(file: string, contents: Contents): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Give the backup a new name`);
  const partial = `${file}.${process.pid}.partial`;
  async function* lines(): AsyncIterable<string> {
    yield `${JSON.stringify({ format: FORMAT, schema: SCHEMA })}\n`;
    for await (const rows of contents) yield `${JSON.stringify(rows)}\n`;
  }
  try {
    await pipeline(
      lines,
      createGzip(),
      createWriteStream(partial, { flags: 'wx', mode: 0o600, flush: true }),
    );
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Throws, perhaps only at its end, unless the file is a whole backup of this version's tables. */
export async function* readBackup(file: string): Contents {
  const parser = split(JSON.parse, { maxLength: MAX_LINE_LENGTH });
  // A failure at any stage reaches the loop below through the last.
  const lines = pipe(createReadStream(file), createGunzip(), parser, () => undefined);
  let schema: string | undefined;
  try {
    for await (const line of lines) {
      if (schema === undefined) schema = header.parse(line).schema;
      else yield batch.parse(line) as unknown as Batch;
      if (schema !== SCHEMA) break;
    }
  } catch (cause) {
    if (cause instanceof Error && 'syscall' in cause) throw cause;
    const isCutShort = cause instanceof Error && 'code' in cause && cause.code === 'Z_BUF_ERROR';
    if (isCutShort || schema) throw new Error(`${file} is cut short or damaged`, { cause });
  }
  if (schema === undefined) throw new Error(`${file} is not a backup of Track Field Results, or is damaged`);
  if (schema !== SCHEMA) {
    throw new Error(`${file} was made by another version of Track Field Results. Restore it with that one`);
  }
}
