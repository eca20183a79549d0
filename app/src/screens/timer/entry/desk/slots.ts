// The names of an event's drafts. `line` is a line's key.
export const markSlot = (line: string): string => `mark/${line}`;
export const pointsSlot = (line: string): string => `points/${line}`;
export const detailsSlot = (line: string): string => `details/${line}`;
/** A line that has no result yet. */
export const blankSlot = (line: string): string => `blank/${line}`;
/** The mark and place that a status such as DQ replaced. */
export const formerSlot = (line: string): string => `former/${line}`;
export const windSlot = (heat: number | undefined): string => `wind/${heat ?? ''}`;

export const UNIT_SLOT = 'unit';
export const CHUTE_SLOT = 'chute';
export const NEWCOMER_SLOT = 'newcomer';
