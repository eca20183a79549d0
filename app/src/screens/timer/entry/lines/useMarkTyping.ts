import { readKeyedMark, type KeyedMark } from '@tfr/rules/entry';
import { useState } from 'react';
import { useDesk, useDraft } from '../desk/context';
import { setMark } from '../desk/edits';
import type { Line } from '../desk/entrySheet';
import { markSlot, UNIT_SLOT } from '../desk/slots';

export interface MarkTyping {
  text: string;
  /** How the text reads, while it is not saved. */
  reading: KeyedMark | undefined;
  /** Questions wait until the timer has finished typing. */
  isAsking: boolean;
  problem: string | undefined;
  type: (text: string) => void;
  /** Saves the text, or the answer to a question about it. False if the timer must look at it first. */
  commit: (answer?: string) => boolean;
}

export function useMarkTyping({ key, row }: Line): MarkTyping {
  const { desk } = useDesk();
  const slot = markSlot(key);
  const typed = useDraft(slot)?.text;
  useDraft(UNIT_SLOT);
  const [isTyping, setTyping] = useState(false);
  const [problem, setProblem] = useState<string>();
  const read = (text: string): KeyedMark => readKeyedMark(text, desk.sheet.event, desk.unit);

  function type(text: string): void {
    setTyping(true);
    setProblem(undefined);
    if (text === row.markText) desk.drop(slot);
    else desk.keepTyping(slot, key, { text });
  }

  function commit(answer?: string): boolean {
    // Enter and the blur that follows it come before the next render.
    const text = desk.draft(slot)?.fields.text;
    setTyping(false);
    if (text === undefined) return true;
    const reading = read(text);
    const markText = answer ?? (reading.kind === 'read' ? reading.markText : undefined);
    if (markText === undefined) return false;
    const refusal = setMark(desk, key, markText);
    setProblem(refusal);
    return !refusal;
  }

  const reading = typed === undefined ? undefined : read(typed);
  const isAsking = !isTyping && !!reading && reading.kind !== 'read';
  return { text: typed ?? row.markText, reading, isAsking, problem: reading && problem, type, commit };
}
