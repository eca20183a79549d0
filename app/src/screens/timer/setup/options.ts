import {
  addDays,
  daysBetween,
  EVENT_GENDERS,
  type Day,
  type EventGender,
  type Meet,
  type Session,
} from '@tfr/rules';
import type { TFunction } from 'i18next';
import type { Option } from '../../../components';
import { formatDay } from '../../../utils/dates';
import { dotted } from '../../../utils/wording';

export const optionsOf = <Value>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option<Value>[] => values.map((value) => ({ value, label: labelOf(value) }));

export const genderOptions = (t: TFunction): Option<EventGender>[] =>
  optionsOf(EVENT_GENDERS, (gender) => t(`common.gender.${gender}`));

export const sessionOptions = (sessions: Session[]): Option<string>[] =>
  sessions.map(({ id, name, day }) => ({ value: id, label: dotted(name, formatDay(day)) }));

/** Puts a new session or event after all the others. */
export const nextOrder = (things: { order: number }[]): number =>
  Math.max(-1, ...things.map(({ order }) => order)) + 1;

export const dayOptions = ({ startDate, endDate }: Pick<Meet, 'startDate' | 'endDate'>): Option<Day>[] =>
  optionsOf(
    Array.from({ length: daysBetween(startDate, endDate) + 1 }, (_, days) => addDays(startDate, days)),
    (day) => formatDay(day),
  );
