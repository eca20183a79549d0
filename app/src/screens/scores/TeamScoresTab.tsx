import { GENDERS, isCrossCountryMeet, type Gender, type MeetView } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../components';
import { RaceTable } from '../cross-country/RaceTable';
import { useMeetChoice } from '../meet/useMeetChoice';
import { PointsTable } from './PointsTable';

/** The choice of men or women, over a table that depends on the kind of meet. */
export function TeamScoresTab({ view }: { view: MeetView }): ReactElement {
  const { t } = useTranslation();
  const [chosen, setGender] = useMeetChoice<Gender>(view.meet.id, 'scores gender');
  const gender = chosen ?? GENDERS.find((one) => view.events.some((event) => event.gender === one)) ?? 'men';
  const toggle = (
    <Segmented
      label={t('meet.genderFilter')}
      options={GENDERS.map((value) => ({ value, label: t(`common.gender.${value}`) }))}
      value={gender}
      onChange={setGender}
    />
  );
  const Table = isCrossCountryMeet(view.events) ? RaceTable : PointsTable;
  return <Table view={view} gender={gender} toggle={toggle} />;
}
