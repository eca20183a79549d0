import type { Athlete } from '@tfr/rules';
import { readKeyedMark, readKeyedSplit, type KeyedMark } from '@tfr/rules/entry';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '../../../../services/device/haptics';
import { finishedAlready, recordFinish, recordSplit } from '../desk/chute';
import { useDesk, useDraft } from '../desk/context';
import { FINDER } from '../desk/cursor';
import type { Desk } from '../desk/desk';
import { CHUTE_SLOT } from '../desk/slots';
import { lookUp } from '../finder/lookUp';
import { readWholeNumber } from '../wholeNumber';

export const CHUTE_TIME = 'chute-time';

/** `mile` is empty at the finish, and `athleteId` is set where a tap settled who the bib means. */
const EMPTY = { bib: '', athleteId: '', time: '', place: '', mile: '', bibsOnly: '' };
type Fields = typeof EMPTY;

// Handlers read the draft afresh: a bib scanner types faster than React draws.
const latestOn = (desk: Desk): Fields => ({ ...EMPTY, ...desk.draft(CHUTE_SLOT)?.fields });

type Snag = { kind: 'runner' } | { kind: 'time'; reading: KeyedMark } | { kind: 'problem'; message: string };

interface Chute {
  fields: Fields;
  /** Why the last try recorded nothing. */
  snag: Snag | undefined;
  set: (fields: Partial<Fields>) => void;
  runnerOf: (fields: Fields) => Athlete | undefined;
  readTime: (fields: Fields) => KeyedMark;
  /** Enter in the bib field. */
  submitBib: () => void;
  record: (answer?: string) => void;
}

export function useChute(): Chute {
  const { t } = useTranslation();
  const { desk, cursor } = useDesk();
  const [snag, setSnag] = useState<Snag>();
  const set = useCallback(
    (fields: Partial<Fields>): void => {
      setSnag(undefined);
      const next = { ...latestOn(desk), ...fields };
      desk.keep(CHUTE_SLOT, { fields: next, line: next.bib || next.time ? CHUTE_SLOT : undefined });
    },
    [desk],
  );

  function stopAt(field: string, reason: Snag): undefined {
    haptics.error();
    setSnag(reason);
    cursor.focus(field);
  }

  const runnerOf = ({ bib, athleteId }: Fields): Athlete | undefined =>
    athleteId
      ? desk.sheet.roster.athletes.find(({ id }) => id === athleteId)
      : lookUp(bib, desk.sheet).certain;

  const readTime = ({ time, mile }: Fields): KeyedMark =>
    mile ? readKeyedSplit(time, Number(mile)) : readKeyedMark(time, desk.sheet.event);

  function checkedRunner(fields: Fields): Athlete | undefined {
    if (!fields.bib.trim()) return void cursor.focus(FINDER);
    const runner = runnerOf(fields);
    if (!runner) return stopAt(FINDER, { kind: 'runner' });
    const message = !fields.mile && finishedAlready(desk.sheet, runner);
    return message ? stopAt(FINDER, { kind: 'problem', message }) : runner;
  }

  function record(answer?: string): void {
    const fields = latestOn(desk);
    const runner = checkedRunner(fields);
    if (!runner) return;
    const reading = readTime(fields);
    const time = answer ?? (reading.kind === 'read' ? reading.markText : undefined);
    if (time === undefined) return stopAt(CHUTE_TIME, { kind: 'time', reading });

    const message = save(runner, time, fields);
    if (message) return stopAt(CHUTE_TIME, { kind: 'problem', message });
    set({ bib: '', athleteId: '', time: '', place: '' });
    cursor.focus(FINDER);
    cursor.reveal(runner.id);
  }

  function save(runner: Athlete, time: string, { mile, place: placeText }: Fields): string | undefined {
    if (mile)
      return time
        ? recordSplit(desk, runner, { mile: Number(mile), elapsedText: time })
        : t('entry.chute.timeNeeded');
    const place = readWholeNumber(placeText);
    return place === null ? t('entry.details.wholeNumber') : recordFinish(desk, runner, time, place);
  }

  function submitBib(): void {
    const fields = latestOn(desk);
    if (fields.bibsOnly && !fields.mile) record();
    else if (checkedRunner(fields)) cursor.focus(CHUTE_TIME);
  }

  return { fields: { ...EMPTY, ...useDraft(CHUTE_SLOT) }, snag, set, runnerOf, readTime, submitBib, record };
}
