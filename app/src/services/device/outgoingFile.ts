const LONGEST_NAME = 60;

/** A file that leaves the app: through the share sheet, the photo library or a download. */
export interface OutgoingFile {
  /** Any text, such as a meet's name. It is made safe for a file name. */
  title: string;
  extension: string;
  mimeType: string;
  /** Text, bytes, or the address of a file that is already on the device. */
  content: string | Uint8Array<ArrayBuffer> | { uri: string };
}

/** "Women's 4x100m / Final" as "Womens-4x100m-Final.png": no path, and short enough for any file system. */
export function safeFileName({ title, extension }: Pick<OutgoingFile, 'title' | 'extension'>): string {
  const words = title.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['file'];
  const stem = [...words.join('-')].slice(0, LONGEST_NAME).join('').replace(/-$/, '');
  return `${stem}.${extension}`;
}
