import type { MeetEvent, ScoringSettings } from '../model/entered';

/** Finals decide medals and podiums. Prelims, semis and a multi's parts do not. */
export const isDeciding = (event: MeetEvent): boolean =>
  event.round === 'final' && event.kind !== 'multi_part';

export const awardsMedals = (event: MeetEvent): boolean => event.status === 'official' && isDeciding(event);

/** Whether the event gives points once it is official. */
export const isScoring = (event: MeetEvent): boolean =>
  event.scoring && isDeciding(event) && event.gender !== 'mixed';

export const pointsTableFor = (event: MeetEvent, settings: ScoringSettings): number[] =>
  (event.relay && settings.relayScoringPlaces) || settings.scoringPlaces;

/** Such a meet is decided race by race on low scores; its place points feed only the MVP Report. */
export const isCrossCountryMeet = (events: MeetEvent[]): boolean =>
  events.length > 0 && events.every((event) => event.kind === 'xc');
