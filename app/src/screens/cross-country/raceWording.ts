import { formatTime, METRES_PER_MILE, type XcTeam } from '@tfr/rules';
import type { TFunction } from 'i18next';
import type { Stat } from '../../components';
import { MISSING, pointsText, sentence } from '../../utils/wording';
import { placeWording } from '../results/competitorWording';

/** "Mile 2" or "1.5 mi"; a mark that is no round part of a mile was set out in kilometres. */
export function splitName(mile: number, t: TFunction): string {
  if (Number.isInteger(mile)) return t('race.split.mile', { n: mile });
  if (Math.round(mile * 1000) % 50 === 0) return t('race.split.miles', { n: mile });
  return t('race.split.km', { n: Math.round((mile * METRES_PER_MILE) / 100) / 10 });
}

export function teamStats(team: XcTeam, t: TFunction): Stat[] {
  const time = (seconds: number | null, precision?: number): string =>
    seconds === null ? MISSING : formatTime(seconds, precision);
  // A gap under a minute still reads as a time: 0:07, not 7.
  const gap = team.gapSec !== null && team.gapSec < 60 ? `0:${team.gapSec < 10 ? '0' : ''}` : '';
  return [
    { label: t('race.teamTime'), value: time(team.teamTimeSec) },
    { label: t('race.average'), value: time(team.averageSec) },
    { label: t('race.averageMile'), value: time(team.averageMileSec, 1) },
    { label: t('race.gap'), value: gap + time(team.gapSec) },
  ];
}

/** "2nd, Alder High, 48 points", or that the school has no score. */
export const teamSentence = (team: XcTeam, name: string, t: TFunction): string =>
  team.score === null
    ? sentence(name, t('race.notScored'), t('race.finishers', { count: team.finishers }))
    : sentence(
        placeWording({ place: team.place, tied: team.tieBreak === 'unbroken' }, t),
        name,
        pointsText(team.score, t),
      );
