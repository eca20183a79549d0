import type { ImportPreview, PreviewLine } from '@tfr/contract';
import { countOf } from '../../refusal';

const SIGNS: Record<PreviewLine['kind'], string> = {
  added: '+',
  changed: '~',
  removed: '-',
  kept: '=',
  note: '!',
};
const MOST_ADDITIONS = 40;

/** "8 results added, 1 result kept, 2 lines not read" */
export function summaryOf({ counts, problemCount }: ImportPreview): string {
  const parts = counts.flatMap(({ kind, what, count }) =>
    kind === 'note' ? [] : `${countOf(count, what, what === 'entry' ? 'entries' : undefined)} ${kind}`,
  );
  if (problemCount) parts.push(`${countOf(problemCount, 'line')} not read`);
  return parts.join(', ') || 'no change';
}

export const lineText = ({ event, what, text }: PreviewLine): string =>
  `${event ? `${event}${what === 'entry' ? ' start list' : ''}` : `${what[0]?.toUpperCase()}${what.slice(1)}`}: ${text}`;

export function previewText(preview: ImportPreview, showAll: boolean): string {
  const firstAddition = preview.lines.filter(({ kind }) => kind !== 'added').length;
  const shown = showAll ? preview.lines : preview.lines.slice(0, firstAddition + MOST_ADDITIONS);
  return [
    ...shown.map((line) => `${SIGNS[line.kind]} ${lineText(line)}`),
    ...(shown.length < preview.lines.length ? ['+ and more; --all lists them'] : []),
    ...preview.problems.map(({ line, message }) => `Line ${line}: ${message}`),
    summaryOf(preview),
  ].join('\n');
}
