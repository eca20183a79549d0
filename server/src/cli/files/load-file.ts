import { checkFileSize } from '@tfr/timing-files';
import { readFile, stat } from 'node:fs/promises';

/** Refuses a file past the limit before reading it. */
export async function loadFile(path: string): Promise<Buffer> {
  const found = await stat(path).catch(() => undefined);
  if (!found || found.isDirectory()) throw new Error(`${path} is not a file`);
  checkFileSize(found.size);
  return readFile(path);
}
