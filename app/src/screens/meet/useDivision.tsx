import { divisionsIn, type MeetEvent } from '@tfr/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components';
import { useMeetChoice } from './useMeetChoice';

/** The chosen division among those of `events`, and its chips. A meet with no divisions shows none. */
export function useDivision(
  meetId: string,
  events: MeetEvent[],
): [division: string | null, chips: ReactNode] {
  const { t } = useTranslation();
  const divisions = divisionsIn(events);
  const [chosen = null, setDivision] = useMeetChoice<string | null>(meetId, 'division');
  const division = divisions.includes(chosen) ? chosen : (divisions[0] ?? null);
  const chips = divisions.length > 1 && (
    <ChipRow
      label={t('scores.division')}
      options={divisions.map((value) => ({ value, label: value ?? t('scores.noDivision') }))}
      value={division}
      onChange={setDivision}
    />
  );
  return [division, chips];
}
