import { addDays, daysBetween, type Day } from '@tfr/rules';

/** A month goes by its first day. */
export const monthOf = (day: Day): Day => `${day.slice(0, 7)}-01`;
export const monthAfter = (month: Day): Day => monthOf(addDays(month, 31));
export const monthBefore = (month: Day): Day => monthOf(addDays(month, -1));
export const lastDayOf = (month: Day): Day => addDays(monthAfter(month), -1);

/** Whole weeks from Sunday, so the first and last may reach into other months. */
export function weeksOf(month: Day): Day[][] {
  const sunday = addDays(month, -new Date(month).getUTCDay());
  const length = Math.ceil(daysBetween(sunday, monthAfter(month)) / 7);
  return Array.from({ length }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => addDays(sunday, week * 7 + weekday)),
  );
}
