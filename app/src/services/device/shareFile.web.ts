import { download, toBrowserFile } from './browserFile';
import type { OutgoingFile } from './outgoingFile';
import type { ShareOutcome } from './shareFile';

export async function shareFile(outgoing: OutgoingFile): Promise<ShareOutcome> {
  const file = await toBrowserFile(outgoing);
  if (await offer(file)) return 'offered';
  download(file);
  return 'downloaded';
}

async function offer(file: File): Promise<boolean> {
  if (!navigator.canShare?.({ files: [file] })) return false;
  try {
    await navigator.share({ files: [file] });
    return true;
  } catch (error) {
    // Closing the sheet is an answer. A refusal (the file's type, or too long since the tap) is not.
    return error instanceof DOMException && error.name === 'AbortError';
  }
}
