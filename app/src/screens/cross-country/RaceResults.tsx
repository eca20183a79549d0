import { isScoring, NO_RESULTS, schoolIdOf, type MeetEvent, type MeetView } from '@tfr/rules';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Segmented } from '../../components';
import { t } from '../../i18n';
import { SchoolFilter } from '../meet/SchoolFilter';
import { StandingRecords } from '../results/StandingRecords';
import { RunnersPanel } from './RunnersPanel';
import { TeamsPanel } from './TeamsPanel';

const PANELS = ['runners', 'teams', 'topSeven'] as const;

/** A cross country race: its runners, its team scores, and each school's top seven. */
export function RaceResults({ view, event }: { view: MeetView; event: MeetEvent }): ReactElement {
  const [panel, setPanel] = useState<(typeof PANELS)[number]>('runners');
  const [schoolId, setSchoolId] = useState<string>();
  const results = view.results[event.id] ?? NO_RESULTS;
  const entries = view.entries[event.id];
  const { schools, athletes } = view;
  const racing = useMemo(() => {
    const ids = new Set(results.rows.map((row) => row.schoolId));
    for (const entry of entries ?? []) ids.add(schoolIdOf(entry, { athletes }));
    return schools.filter(({ id }) => ids.has(id));
  }, [results, entries, schools, athletes]);

  const header = (
    <>
      <StandingRecords view={view} event={event} />
      {isScoring(event) && (
        <Segmented
          label={t('race.panel')}
          options={PANELS.map((value) => ({ value, label: t(`race.panels.${value}`) }))}
          value={panel}
          onChange={setPanel}
        />
      )}
      {racing.length > 1 && (
        <Box style={styles.filter}>
          <SchoolFilter schools={racing} value={schoolId} onChange={setSchoolId} />
        </Box>
      )}
    </>
  );
  const shared = { view, race: event, results, schoolId, header };
  if (panel === 'runners' || !isScoring(event)) return <RunnersPanel {...shared} />;
  return <TeamsPanel key={panel} {...shared} showsRunners={panel === 'topSeven'} />;
}

const styles = StyleSheet.create({ filter: { flexDirection: 'row' } });
