import type { Mark } from '../marks/mark';
import type { EnteredRow } from '../model/entered';

/** A typed row with its mark read. */
export interface Contender {
  row: EnteredRow;
  mark: Mark;
}

/** Exhibition rows and those with no result hold no place, typed or not, and displace nobody. */
export const canPlace = ({ row, mark }: Contender): boolean => mark.status === 'ok' && !row.exhibition;
