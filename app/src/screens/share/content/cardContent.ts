import type { MeetView } from '@tfr/rules';
import type { TFunction } from 'i18next';
import type { RouteParams, ShareCardKind } from '../../../navigation/types';

/** What the composer was opened for. */
export type CardRequest = Omit<RouteParams['Share'], 'meetId' | 'card'>;

/** What a card is made from. */
export interface CardSource {
  view: MeetView;
  request: CardRequest;
  t: TFunction;
}

export interface CardPlace {
  number: number;
  /** "st", as in 1st. */
  suffix: string;
  /** "2", or "T2" in a tie. */
  short: string;
  caption: string;
  /** Only a final's places are medals. */
  medal: boolean;
}

export interface CardFigure {
  value: string;
  unit?: string;
}

export interface CardRecord {
  label: string;
  previous?: string;
}

export interface CardFact {
  label: string;
  value: string;
  /** A runner's name, or a figure that goes with the mark's or the place's toggle. */
  about: 'name' | 'mark' | 'place';
}

export interface CardRow {
  name: string;
  /** A person's name in its two parts. */
  parts?: { first: string; last: string };
  place?: CardPlace;
  school?: string;
  value?: string;
  /** More about the value. */
  detail?: string;
  record?: string;
}

/** Everything that a card says, in words, and nothing about where. */
export interface CardContent {
  kind: ShareCardKind;
  ribbon: string;
  /** The line above the title: a first name. */
  lead?: string;
  title: string;
  school?: string;
  place?: CardPlace;
  figure?: CardFigure;
  records: CardRecord[];
  facts: CardFact[];
  rowsLabel?: string;
  rows: CardRow[];
  /** Says so when a tie runs on past the last row. */
  moreRows?: string;
  meetName?: string;
  date?: string;
  status: { official: boolean; label: string };
  brand: string;
  /** Of the card's school, or of the leader's. */
  schoolColour?: string;
  crossCountry: boolean;
}

/** What the card says, in reading order. */
export function cardWords(content: CardContent): string[] {
  const { place, figure } = content;
  return [
    content.ribbon,
    [content.lead, content.title].filter(Boolean).join(' '),
    content.school,
    place && `${place.number}${place.suffix} ${place.caption}`,
    figure && `${figure.value}${figure.unit ?? ''}`,
    ...content.records.flatMap(({ label, previous }) => [label, previous]),
    ...content.facts.map(({ label, value }) => `${label} ${value}`),
    content.rowsLabel,
    ...content.rows.flatMap((row) => [
      row.place?.short,
      row.name,
      row.school,
      row.value,
      row.detail,
      row.record,
    ]),
    content.moreRows,
    content.meetName,
    content.date,
    content.status.label,
  ].filter((words): words is string => !!words);
}
