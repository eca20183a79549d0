import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { cacheFile } from './cacheFile';
import type { OutgoingFile } from './outgoingFile';

export type SaveOutcome = 'saved' | 'downloaded' | 'denied';

const ADD_ONLY = true;

/** Adds the image to the photo library, without asking to read it. A browser downloads it. */
export async function saveImage(image: OutgoingFile): Promise<SaveOutcome> {
  const { granted } = await requestPermissionsAsync(ADD_ONLY, []);
  if (!granted) return 'denied';
  await Asset.create(await cacheFile(image));
  return 'saved';
}
