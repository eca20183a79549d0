import { shareAsync } from 'expo-sharing';
import { cacheFile } from './cacheFile';
import type { OutgoingFile } from './outgoingFile';

/** `offered` does not mean sent: a share sheet does not say whether it was dismissed. */
export type ShareOutcome = 'offered' | 'downloaded';

/** Opens the system share sheet with the file. A browser that cannot share it downloads it. */
export async function shareFile(file: OutgoingFile): Promise<ShareOutcome> {
  await shareAsync(await cacheFile(file), { mimeType: file.mimeType, dialogTitle: file.title });
  return 'offered';
}
