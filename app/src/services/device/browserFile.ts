import { safeFileName, type OutgoingFile } from './outgoingFile';

// Safari reads a download's address some time after the click.
const KEEP_ADDRESS_MS = 60_000;

export async function toBrowserFile(file: OutgoingFile): Promise<File> {
  const { content } = file;
  const body =
    typeof content === 'object' && 'uri' in content ? await (await fetch(content.uri)).blob() : content;
  return new File([body], safeFileName(file), { type: file.mimeType });
}

export function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
