import { GENDERS, type Gender, type MeetView, type ReportFilter } from '@tfr/rules';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../components';
import { useDivision } from '../meet/useDivision';
import { useMeetChoice } from '../meet/useMeetChoice';

/** Men, women or combined, and the division: the filter that reports share, with its controls. */
export function useReportFilter({ meet, events }: MeetView): [filter: ReportFilter, controls: ReactElement] {
  const { t } = useTranslation();
  const [gender, setGender] = useMeetChoice<Gender>(meet.id, 'report gender');
  const [division, divisionChips] = useDivision(
    meet.id,
    gender ? events.filter((event) => event.gender === gender) : events,
  );
  const options = [
    { value: undefined, label: t('reports.combined') },
    ...GENDERS.map((value) => ({ value, label: t(`common.gender.${value}`) })),
  ];
  const controls = (
    <>
      <Segmented label={t('meet.genderFilter')} options={options} value={gender} onChange={setGender} />
      {divisionChips}
    </>
  );
  return [useMemo(() => ({ gender, division }), [gender, division]), controls];
}
