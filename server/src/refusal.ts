import type { ErrorAnswer } from '@tfr/contract';

/** A request that the server will not carry out. Thrown from anywhere, it becomes the error answer. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly answer: ErrorAnswer,
  ) {
    super(answer.message);
    this.name = 'Refusal';
  }
}

export interface Fault {
  /** Where in the request, like `rows.3.markText`. */
  path: string;
  message: string;
  /** The same place in a timer's words, like "Row 4, Ada Moss". */
  subject?: string;
}

const FAULTS_IN_MESSAGE = 3;
const FAULTS_LISTED = 100;

export function describeFaults(faults: Fault[]): Pick<ErrorAnswer, 'message' | 'errors'> {
  const lines = faults
    .slice(0, FAULTS_IN_MESSAGE)
    .map(({ subject, message }) => (subject ? `${subject}: ${message}` : message));
  if (faults.length > lines.length) lines.push(`And ${faults.length - lines.length} more`);
  return {
    message: lines.join('. '),
    errors: faults.slice(0, FAULTS_LISTED).map(({ path, message }) => ({ path, message })),
  };
}

export function refuseFaults(faults: Fault[]): void {
  if (faults.length) throw new Refusal(422, describeFaults(faults));
}

export const invalid = (path: string, message: string): Refusal =>
  new Refusal(422, describeFaults([{ path, message }]));

export const notFound = (what: string): Refusal => new Refusal(404, { message: `No such ${what}` });

export const conflict = (code: ErrorAnswer['code'], message: string): Refusal =>
  new Refusal(409, { code, message });

export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;

/** "A, B, C and 2 more". */
export function listOf(names: string[]): string {
  const shown = names.slice(0, FAULTS_IN_MESSAGE);
  if (names.length > shown.length) shown.push(`${names.length - shown.length} more`);
  return new Intl.ListFormat('en-GB').format(shown);
}
