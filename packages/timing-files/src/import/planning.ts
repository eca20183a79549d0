import type { ImportChoices, ImportQuestion, PreviewLine } from '@tfr/contract';
import { oncePer, type EnteredMeet, type EnteredRow, type Instant, type TypedRow } from '@tfr/rules';
import { z } from 'zod';
import type { TimingFile } from '../model';
import { Unreadable, type LineProblem } from '../text/problems';

/** A row as a file gives it, once its competitor is known. */
export type Imported = Omit<TypedRow, 'id'>;

export interface HeldRow extends EnteredRow {
  /** What a file last said of this row. Where the row differs from it, the timer changed it by hand. */
  imported?: unknown;
}

export interface ImportInput extends ImportChoices {
  file: TimingFile;
  meet: EnteredMeet & { rows: Record<string, HeldRow[]> };
  /** What earlier imports into this meet asked to have remembered. */
  recall: (key: string) => string | undefined;
  now: Instant;
  newId: () => string;
}

/** The option that makes a new event, school or athlete. */
export const NEW = 'new';
export const LEAVE_OUT = { id: 'leave out', label: 'Leave it out' };

/** What the steps of one import share: its input, and all that it has to tell, ask and remember. */
export class Planning {
  readonly lines: PreviewLine[] = [];
  readonly problems: LineProblem[];
  readonly questions = new Map<string, ImportQuestion>();
  readonly remembered = new Map<string, string>();

  constructor(readonly input: ImportInput) {
    this.problems = [...input.file.problems];
  }

  tell(kind: PreviewLine['kind'], what: PreviewLine['what'], text: string, event?: string): void {
    this.lines.push({ kind, what, event, text });
  }

  /** The timer's answer, or undefined while the question is open. */
  ask(
    id: string,
    text: string,
    options: ImportQuestion['options'],
    standingAnswer?: string,
  ): string | undefined {
    const given = this.input.answers[id] ?? standingAnswer;
    const answer = options.find((option) => option.id === given)?.id;
    this.questions.set(id, { id, text, options, answer });
    return answer;
  }

  /** Matches are remembered, so that nothing is asked twice and a later rename makes no twin. */
  remember(key: string, value: string): void {
    if ((this.recall(key) ?? '') !== value) this.remembered.set(key, value);
  }

  recall(key: string): string | undefined {
    return (this.remembered.get(key) ?? this.input.recall(key)) || undefined;
  }
}

const compiled = oncePer((schema: z.ZodType) => z.compile(schema));

/** Holds a file's values to the same limits as typed ones. */
export function checked<Value>(schema: z.ZodType, value: Value): Value {
  const [issue] = compiled(schema).safeParse(value).error?.issues ?? [];
  if (issue) throw new Unreadable(`${issue.path[0]?.toString() ?? 'name'}: ${issue.message}`);
  return value;
}
