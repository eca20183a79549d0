import { formatTime, METRES_PER_MILE, type XcTeam } from '@tfr/rules';
import type { TFunction } from 'i18next';
import type { Stat } from '../../components';
import { MISSING, pointsText, sentence } from '../../utils/wording';
import { placeWording } from '../results/competitorWording';

/** "Mile 2" or "1.5 mi", and "2.4 km" for a mark that was set out in kilometres. */
export function splitName(mile: number, t: TFunction): string {
  if (Number.isInteger(mile)) return t('race.split.mile', { n: mile });
  const metres = mile * METRES_PER_MILE;
  const km = Math.round(metres / 100) / 10;
  const isMetric = Math.abs(metres - km * 1000) < 2;
  return isMetric ? t('race.split.km', { n: km }) : t('race.split.miles', { n: mile });
}

export function teamStats(team: XcTeam, t: TFunction): Stat[] {
  const inWholeSeconds = Number.isInteger(team.teamTimeSec) && Number.isInteger(team.gapSec);
  const time = (
    seconds: number | null,
    precision = inWholeSeconds && Number.isInteger(seconds) ? 0 : 2,
  ): string => {
    if (seconds === null) return MISSING;
    // Under a minute it still reads as a time: 0:07, not 7.
    return `${seconds < 10 ? '0:0' : seconds < 60 ? '0:' : ''}${formatTime(seconds, precision)}`;
  };
  return [
    { label: t('race.teamTime'), value: time(team.teamTimeSec) },
    { label: t('race.average'), value: time(team.averageSec) },
    { label: t('race.averageMile'), value: time(team.averageMileSec, 1) },
    { label: t('race.gap'), value: time(team.gapSec) },
  ];
}

export const teamPlaceWording = ({ place, tieBreak }: XcTeam, t: TFunction): string | undefined =>
  placeWording({ place, tied: tieBreak === 'unbroken' }, t);

/** "2nd, Alder High, 48 points", or that the school has no score. */
export const teamSentence = (team: XcTeam, name: string, t: TFunction): string =>
  team.score === null
    ? sentence(name, t('race.notScored'), t('race.finishers', { count: team.finishers }))
    : sentence(teamPlaceWording(team, t), name, pointsText(team.score, t));
