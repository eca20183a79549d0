import { LIMITS } from '@tfr/contract/limits';
import AutoDetectDecoderStream from 'autodetect-decoder-stream';
import { text as collectText } from 'node:stream/consumers';
import { readHytekEntries } from './hytek/entries';
import { readHytekReport } from './hytek/report';
import { readLynx } from './lynx';
import { FileRefused, type TimingFile } from './model';
import { readSheet } from './sheets';
import { withPlainLineEnds } from './text/cells';

const OTHER_KINDS: [signature: RegExp, refusal: string][] = [
  [/^%PDF/, 'This is a PDF. Save the report as text or HTML instead'],
  [
    /^(PK\x03\x04|\xd0\xcf\x11\xe0)/,
    'This is a workbook, a document or a zip archive. Save the sheet as CSV instead',
  ],
  [/^(\x89PNG|\xff\xd8\xff|GIF8)/, 'This is a picture, not a timing file'],
  [/^\{\\rtf/, 'This is rich text. Save it as plain text instead'],
  [
    /^.{4}Standard (Jet|ACE) DB/s,
    "This is Meet Manager's database. Save the results report as text or HTML instead",
  ],
];

const MOST_LINES = 400_000;

export function checkFileSize(bytes: number): void {
  if (bytes > LIMITS.fileBytes) {
    throw new FileRefused(`The file is larger than the limit of ${LIMITS.fileBytes / 1024 / 1024} MB`);
  }
}

/** Reads any timing file, choosing the reader by content. Throws FileRefused if none fits. */
export async function readTimingFile(bytes: Uint8Array): Promise<TimingFile> {
  checkFileSize(bytes.length);
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const [, refusal] =
    OTHER_KINDS.find(([signature]) => signature.test(buffer.toString('latin1', 0, 32))) ?? [];
  if (refusal) throw new FileRefused(refusal);
  const decoder = new AutoDetectDecoderStream({ defaultEncoding: 'win1252', consumeSize: bytes.length });
  return readTimingText(await collectText(decoder.end(buffer)));
}

export function readTimingText(source: string): TimingFile {
  const text = withPlainLineEnds(source);
  if (!text.trim()) throw new FileRefused('The file is empty');
  if (/[\0-\x08]/.test(text.slice(0, 200))) throw new FileRefused('This is not a text file');
  if (text.split('\n', MOST_LINES + 1).length > MOST_LINES) {
    throw new FileRefused(`The file has more than the limit of ${MOST_LINES.toLocaleString('en-US')} lines`);
  }
  const file = readSheet(text) ?? readHytekEntries(text) ?? readLynx(text) ?? readHytekReport(text);
  if (!file) {
    throw new FileRefused(
      'This is not a timing file: it has no Lynx header, no Hy-Tek results or entries, and no CSV headings such as Name and School',
    );
  }
  const lists = [file.events, file.roster, file.schools, file.runningOrder, file.problems];
  if (!lists.some((list) => list?.length)) throw new FileRefused('The file has headings and no rows');
  file.problems.sort((a, b) => a.line - b.line);
  return file;
}
