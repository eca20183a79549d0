import { competitorName, markLabel, venueDay } from '@tfr/rules';
import type { Day, Instant, MeetEvent, Roster } from '@tfr/rules';
import type { Entrant } from '@tfr/rules/schedule';
import type { TFunction } from 'i18next';
import { formatVenueDayAndTime, formatVenueTime } from '../../utils/dates';
import { dotted } from '../../utils/wording';
import { placeWording, positionWording } from '../results/competitorWording';

/** "25 min", "2 h 5 min" or "3 days". */
export function spanWording(totalMinutes: number, t: TFunction): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours >= 48) return t('schedule.days', { days: Math.round(hours / 24) });
  if (hours === 0) return t('schedule.minutes', { minutes });
  return minutes ? t('schedule.hoursAndMinutes', { hours, minutes }) : t('schedule.hours', { hours });
}

/** A time as it reads under a day: with its weekday only if it falls on another, as after midnight. */
export const timeUnder = (day: Day, instant: Instant, timeZone: string): string =>
  (venueDay(Date.parse(instant), timeZone) === day ? formatVenueTime : formatVenueDayAndTime)(
    instant,
    timeZone,
  );

/** Who, and where they start or how they did. */
export function entrantWording(
  entrant: Entrant,
  event: MeetEvent,
  roster: Roster,
  t: TFunction,
): { name: string; detail: string } {
  const { result } = entrant;
  const detail = result?.markText
    ? dotted(placeWording(result, t), markLabel(result))
    : positionWording(entrant, event, t);
  return { name: competitorName(entrant, roster), detail };
}
