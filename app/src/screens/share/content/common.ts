// The parts that several kinds of card share.
import {
  findById,
  isCrossCountryMeet,
  scoringProgress,
  type MeetEvent,
  type MeetView,
  type ReportFilter,
} from '@tfr/rules';
import type { TFunction } from 'i18next';
import { formatDays } from '../../../utils/dates';
import { dotted, ordinal } from '../../../utils/wording';
import type { CardContent, CardPlace, CardRow, CardSource } from './cardContent';

type Frame = Omit<CardContent, 'kind' | 'ribbon' | 'title'>;

function frame({ view, t }: CardSource, schoolId: string | undefined): Omit<Frame, 'status'> {
  return {
    meetName: view.meet.name,
    date: formatDays(view.meet.startDate, view.meet.endDate),
    brand: t('common.appName'),
    schoolColour: findById(view.schools, schoolId)?.colour,
    crossCountry: isCrossCountryMeet(view.events),
    records: [],
    facts: [],
    rows: [],
  };
}

/** For a card about one event, which is dated by its session. */
export function eventFrame(source: CardSource, event: MeetEvent, schoolId: string | undefined): Frame {
  const day = findById(source.view.sessions, event.sessionId)?.day;
  const official = event.status === 'official';
  const label = official ? 'official' : event.status === 'in_progress' ? 'inProgress' : 'unofficial';
  return {
    ...frame(source, schoolId),
    ...(day && { date: formatDays(day, day) }),
    crossCountry: event.kind === 'xc',
    status: { official, label: source.t(`share.card.${label}`) },
  };
}

/** For a card of points, which are provisional until every event that gives them is scored. */
export function pointsFrame(source: CardSource, filter: ReportFilter, schoolId: string | undefined): Frame {
  const { scoredEvents, scoringEvents } = scoringProgress(source.view, filter);
  const official = scoredEvents === scoringEvents;
  const label = official
    ? source.t('share.card.finalScores')
    : source.t('share.card.provisional', { scoredEvents, scoringEvents });
  return { ...frame(source, schoolId), status: { official, label } };
}

export const filterTitle = ({ gender, division }: ReportFilter, t: TFunction): string =>
  dotted(gender && t(`common.gender.${gender}`), division);

export const schoolName = (view: MeetView, schoolId: string): string =>
  findById(view.schools, schoolId)?.name ?? '';

export function cardPlace(
  number: number | null,
  { tied, medal }: { tied: boolean; medal: boolean },
  t: TFunction,
): CardPlace | undefined {
  if (number === null) return undefined;
  return {
    number,
    suffix: ordinal(number, t).replace(String(number), ''),
    short: tied ? t('common.tiedPlace', { place: number }) : String(number),
    caption: t(tied ? 'share.card.tied' : 'share.card.place'),
    medal,
  };
}

/** The place of one entry of a table, which is a tie if another entry holds it too. */
export const placeAmong = (
  place: number | null,
  all: (number | null)[],
  t: TFunction,
): CardPlace | undefined =>
  cardPlace(place, { tied: all.indexOf(place) !== all.lastIndexOf(place), medal: true }, t);

/** The first rows of a ranking. It never drops part of a tie without saying so. */
export function leadingRows(
  rows: CardRow[],
  most: number,
  t: TFunction,
): Pick<CardContent, 'rows' | 'moreRows'> {
  const lastPlace = rows[most - 1]?.place?.number;
  const count = rows.slice(most).filter(({ place }) => place && place.number === lastPlace).length;
  return { rows: rows.slice(0, most), moreRows: count ? t('share.card.moreTied', { count }) : undefined };
}
