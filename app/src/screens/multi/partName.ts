import { disciplineOf, type MeetEvent } from '@tfr/rules';

/** "Long jump" for "Men Decathlon Long Jump": beside its multi, a part needs only its discipline. */
export function partName(part: MeetEvent): string {
  const { key, family } = disciplineOf(part);
  return family === 'unknown' || family === 'multi' ? part.name : key.charAt(0).toUpperCase() + key.slice(1);
}
