import { download, toBrowserFile } from './browserFile';
import type { OutgoingFile } from './outgoingFile';
import type { SaveOutcome } from './saveImage';

export async function saveImage(image: OutgoingFile): Promise<SaveOutcome> {
  download(await toBrowserFile(image));
  return 'downloaded';
}
