import type { TypedRow } from '../model/entered';

/** Why a row cannot be saved or published, in words for the timer. */
export interface RowProblem {
  rowId: string;
  field: keyof TypedRow;
  message: string;
}
