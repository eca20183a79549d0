import { File, Paths } from 'expo-file-system';
import { safeFileName, type OutgoingFile } from './outgoingFile';

/** Puts the file in the cache under its own name, which is the name that other apps show. Gives its uri. */
export async function cacheFile(file: OutgoingFile): Promise<string> {
  const { content } = file;
  const cached = new File(Paths.cache, safeFileName(file));
  if (typeof content === 'object' && 'uri' in content) {
    await new File(content.uri).copy(cached, { overwrite: true });
  } else {
    cached.create({ overwrite: true });
    cached.write(content);
  }
  return cached.uri;
}
