import { Parser } from 'htmlparser2';
import { FileRefused } from '../model';

/** The parser slows down with each tag that is left open. */
const DEEPEST = 10_000;
const UNSEEN = new Set(['script', 'style', 'title', 'xml']);
const BLOCKS = new Set(['br', 'div', 'p', 'pre', 'tr', 'li', 'h1', 'h2', 'h3', 'h4']);

export const isHtml = (text: string): boolean => /<(html|body|pre|br)[\s>/]/i.test(text);

export interface TextLine {
  line: number;
  text: string;
}

/** A page's lines as a browser would show them, each with its line number in the file. */
export function linesOfHtml(html: string): TextLine[] {
  const lines: TextLine[] = [];
  let current: TextLine = { line: 1, text: '' };
  let [line, counted, depth, preDepth, unseenDepth] = [1, 0, 0, 0, 0];
  // A page with no <pre> and no <br> can only mean its own line ends.
  const keepsLines = !/<(pre|br)[\s>/]/i.test(html) && html.split(/<p[\s>]/i, 5).length < 5;
  const endLine = (): void => {
    lines.push(current);
    current = { line, text: '' };
  };
  const enter = (tag: string, step: 1 | -1, isImplied = false): void => {
    depth += step;
    if (depth > DEEPEST)
      throw new FileRefused(`The page leaves more than ${DEEPEST.toLocaleString('en-US')} tags open`);
    if (UNSEEN.has(tag)) unseenDepth = Math.max(0, unseenDepth + step);
    if (tag === 'pre' && !isImplied) preDepth = Math.max(0, preDepth + step);
    if (BLOCKS.has(tag) && current.text) endLine();
  };

  const parser = new Parser({
    onopentagname: (tag) => enter(tag, 1),
    onclosetag: (tag, isImplied) => enter(tag, -1, isImplied),
    ontext: (text) => {
      for (; counted < parser.startIndex; counted++) if (html[counted] === '\n') line++;
      if (unseenDepth) return;
      const pieces = preDepth || keepsLines ? text.split('\n') : [text.replace(/[ \t\n]+/g, ' ')];
      pieces.forEach((piece, index) => {
        if (index) endLine();
        if (!current.text) current.line = line + index;
        current.text += piece;
      });
    },
  });
  parser.end(html);
  return [...lines, current];
}
