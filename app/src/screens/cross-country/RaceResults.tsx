import {
  isScoring,
  NO_RESULTS,
  schoolIdOf,
  type Competitor,
  type MeetEvent,
  type MeetView,
  type School,
} from '@tfr/rules';
import { useState, type ReactElement } from 'react';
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
  const entries = view.entries[event.id] ?? [];
  const first = results.rows[0] ?? entries[0];
  const isRival = (runner: Competitor): boolean =>
    schoolIdOf(runner, view) !== schoolIdOf(first ?? runner, view);
  function racing(): School[] {
    const ids = new Set([...results.rows, ...entries].map((runner) => schoolIdOf(runner, view)));
    return view.schools.filter(({ id }) => ids.has(id));
  }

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
      {(results.rows.some(isRival) || entries.some(isRival)) && (
        <Box style={styles.filter}>
          <SchoolFilter schools={view.schools} choices={racing} value={schoolId} onChange={setSchoolId} />
        </Box>
      )}
    </>
  );
  const shared = { view, race: event, results, schoolId, header };
  if (panel === 'runners' || !isScoring(event)) return <RunnersPanel {...shared} />;
  return <TeamsPanel key={panel} {...shared} showsRunners={panel === 'topSeven'} />;
}

const styles = StyleSheet.create({ filter: { flexDirection: 'row' } });
