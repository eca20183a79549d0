import { GENDERS, isCrossCountryMeet, type Gender, type MeetEvent, type MeetView } from '@tfr/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../components';
import { RaceTable } from '../cross-country/RaceTable';
import { useMeetChoice } from '../meet/useMeetChoice';
import { PointsTable } from './PointsTable';

const firstGenderIn = (events: MeetEvent[]): Gender | undefined =>
  GENDERS.find((one) => events.some(({ gender }) => gender === one));

/** The choice of men or women, over a table that depends on the kind of meet. */
export function TeamScoresTab({ view }: { view: MeetView }): ReactElement {
  const { t } = useTranslation();
  const [chosen, setGender] = useMeetChoice<Gender>(view.meet.id, 'scores gender');
  // Settled when the tab opens, so that a first mark does not swap the table under the reader.
  const [opensOn] = useState(
    () =>
      firstGenderIn(view.events.filter(({ status }) => status !== 'scheduled')) ?? firstGenderIn(view.events),
  );
  const gender = chosen ?? opensOn ?? 'men';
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
