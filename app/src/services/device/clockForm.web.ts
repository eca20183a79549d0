/** A browser's locale is all that is known of its clock. */
export const hourCycle = undefined;
