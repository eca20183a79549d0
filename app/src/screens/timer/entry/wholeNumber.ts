/** A place, heat, lane or points as typed: undefined when empty, and null when it is no such number. */
export function readWholeNumber(text: string, least = 1): number | null | undefined {
  const digits = text.trim();
  if (!digits) return undefined;
  return /^\d{1,4}$/.test(digits) && Number(digits) >= least ? Number(digits) : null;
}
