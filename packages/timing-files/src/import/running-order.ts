import { groupBy, scheduleOrder, type MeetEvent } from '@tfr/rules';
import type { Events } from './events';
import type { Planning } from './planning';

/** lynx.sch has no times, so it orders only the events that share a start time. */
export function applyRunningOrder(planning: Planning, events: Events): void {
  const keyOf = (number: string | undefined, roundNumber: number | undefined): string =>
    `${number}|${roundNumber}`;
  const keyOfEvent = (event: MeetEvent): string => keyOf(events.numberOf(event), events.roundNumberOf(event));
  const known = new Set(events.all().map(keyOfEvent));
  const heats = groupBy(planning.input.file.runningOrder ?? [], ({ number, roundNumber }) =>
    keyOf(number, roundNumber),
  );
  for (const [key, [first]] of heats) {
    if (!first || known.has(key)) continue;
    const message = `No event has the number ${first.number} and round ${first.roundNumber}; import lynx.evt first`;
    planning.problems.push({ line: first.line, message });
  }

  const lineOf = (event: MeetEvent): number => heats.get(keyOfEvent(event))?.[0]?.line ?? 0;
  for (const together of groupBy(events.all().filter(lineOf), ({ scheduledAt }) => scheduledAt).values()) {
    const before = together.toSorted(scheduleOrder);
    const after = together.toSorted((a, b) => lineOf(a) - lineOf(b));
    if (after.every((event, index) => event === before[index])) continue;
    after.forEach((event, index) => {
      const reason = event === before[index] ? undefined : `Moves to ${index + 1} in the running order`;
      events.edit(event, { order: (before[0]?.order ?? 0) + index }, reason);
    });
  }
}
