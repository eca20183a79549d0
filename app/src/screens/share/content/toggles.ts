import { cardWords, type CardContent } from './cardContent';

export const TOGGLE_NAMES = ['meetName', 'date', 'school', 'mark', 'place', 'record'] as const;
export type ToggleName = (typeof TOGGLE_NAMES)[number];
export type Toggles = Record<ToggleName, boolean>;

export const ALL_ON: Toggles = {
  meetName: true,
  date: true,
  school: true,
  mark: true,
  place: true,
  record: true,
};

/** The card without what is turned off. Its subject and its status always stay. */
export function withToggles(content: CardContent, on: Toggles): CardContent {
  const kept = <Value>(toggle: ToggleName, value: Value): Value | undefined =>
    on[toggle] ? value : undefined;
  return {
    ...content,
    meetName: kept('meetName', content.meetName),
    date: kept('date', content.date),
    school: kept('school', content.school),
    place: kept('place', content.place),
    figure: kept('mark', content.figure),
    records: (kept('record', content.records) ?? []).map(({ label, previous }) => ({
      label,
      previous: kept('mark', previous),
    })),
    facts: content.facts.filter(({ about }) => about === 'name' || on[about]),
    rows: content.rows.map((row) => ({
      ...row,
      place: kept('place', row.place),
      school: kept('school', row.school),
      value: kept('mark', row.value),
      detail: kept('mark', row.detail),
      record: kept('record', row.record),
    })),
  };
}

/** Whether the toggle changes this card. */
export const toggleApplies = (content: CardContent, toggle: ToggleName): boolean =>
  cardWords(withToggles(content, { ...ALL_ON, [toggle]: false })).join() !== cardWords(content).join();
