import {
  athleteName,
  findById,
  formatPoints,
  formatWind,
  markLabel,
  partsOf,
  type MeetEvent,
  type ResultRow,
} from '@tfr/rules';
import { dotted, eventTitle } from '../../../utils/wording';
import type { CardContent, CardFact, CardFigure, CardRecord, CardSource } from './cardContent';
import { eventFrame, schoolName } from './common';
import { breaksOf, placeOf } from './resultRows';

const MOST_FACTS = 4;

/** The row that was asked for; without one, the school's best or the event's. */
export function requestedRow({ view, request }: CardSource): ResultRow | undefined {
  const rows = view.results[request.eventId ?? '']?.rows ?? [];
  if (request.resultId) return findById(rows, request.resultId);
  return rows.find((row) => row.status === 'ok' && (!request.schoolId || row.schoolId === request.schoolId));
}

/** One athlete's or relay team's mark. */
export function resultCard(source: CardSource): CardContent | undefined {
  const { view, request, t } = source;
  const event = findById(view.events, request.eventId);
  const row = requestedRow(source);
  if (!event || !row || row.status === 'pending') return undefined;

  const athlete = findById(view.athletes, row.athleteId);
  const school = schoolName(view, row.schoolId);
  const letter = row.relay?.letter;
  return {
    ...eventFrame(source, event, row.schoolId),
    kind: 'result',
    ribbon: dotted(
      eventTitle(event, t),
      letter && letter !== 'A' && t('share.card.relayTeam', { letter }),
      row.exhibition && t('share.card.exhibition'),
    ),
    ...(athlete
      ? { lead: athlete.last && athlete.first, title: athlete.last || athlete.first, school }
      : { title: school }),
    place: placeOf(source, event, row),
    figure: figureOf(source, event, row),
    records: recordsOf(source, row),
    facts: factsOf(source, event, row),
  };
}

function figureOf({ t }: CardSource, event: MeetEvent, row: ResultRow): CardFigure {
  if (event.kind === 'multi' && row.markValue !== null)
    return { value: row.markText, unit: t('share.card.points') };
  const label = markLabel(row);
  const value = label.replace(/[a-z]+$/, '');
  return { value, unit: label.slice(value.length) };
}

const recordsOf = (source: CardSource, row: ResultRow): CardRecord[] =>
  breaksOf(source, row).map((broken) => ({
    label: source.t(`common.recordScope.${broken.scope}`),
    previous: source.t('share.card.previous', {
      mark: broken.previousMarkText,
      holder: broken.previousHolder,
      year: broken.previousYear,
    }),
  }));

function factsOf(source: CardSource, event: MeetEvent, row: ResultRow): CardFact[] {
  const { view, t } = source;
  if (row.relay) {
    return row.relay.athleteIds.slice(0, MOST_FACTS).flatMap((id, leg): CardFact[] => {
      const runner = findById(view.athletes, id);
      return runner
        ? [{ about: 'name', label: t('share.card.leg', { number: leg + 1 }), value: athleteName(runner) }]
        : [];
    });
  }
  if (event.kind === 'multi') return bestParts(source, event, row);
  if (row.splits?.length) {
    return spreadOver(row.splits).map(({ mile, elapsedText }) => ({
      about: 'mark',
      label: t('share.card.mile', { mile: Number(mile.toFixed(2)) }),
      value: elapsedText,
    }));
  }

  // Team points stand beside a wind reading; alone they would only crowd the mark.
  if (row.wind === undefined) return [];
  const facts: CardFact[] = [{ about: 'mark', label: t('share.card.wind'), value: formatWind(row.wind) }];
  if (row.points > 0)
    facts.push({ about: 'place', label: t('share.card.teamPoints'), value: formatPoints(row.points) });
  return facts;
}

/** As many as fit, from the first to the last. */
function spreadOver<Item>(items: Item[]): Item[] {
  const step = Math.max(1, (items.length - 1) / (MOST_FACTS - 1));
  const kept = Array.from({ length: MOST_FACTS }, (_, index) => Math.round(index * step));
  return items.filter((_, index) => kept.includes(index));
}

/** The parts of a multi in which the athlete scored most. */
function bestParts({ view }: CardSource, multi: MeetEvent, { athleteId }: ResultRow): CardFact[] {
  return partsOf(multi, view.events)
    .flatMap((part) => {
      const row = view.results[part.id]?.rows.find((other) => other.athleteId === athleteId);
      return row?.multiPoints ? [{ part, row, points: row.multiPoints }] : [];
    })
    .sort((a, b) => b.points - a.points)
    .slice(0, MOST_FACTS)
    .map(({ part, row }) => ({ about: 'mark', label: part.name, value: markLabel(row) }));
}
