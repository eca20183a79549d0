import { awardsMedals, isCrossCountryMeet, firstMileOf, recordsBrokenBy, splitMiles } from '@tfr/rules';
import { useMemo, type ReactElement } from 'react';
import { EmptyState, List, SectionHeading } from '../../components';
import { useIsPainted } from '../../hooks/useHasLasted';
import { t } from '../../i18n';
import { useRoster } from '../meet/useRoster';
import { Arrival, SCREENFUL, useSettledIds } from '../results/Arrival';
import { EntryLine } from '../results/EntryLine';
import { ResultSheet } from '../results/ResultSheet';
import { useOpenRow } from '../results/useOpenRow';
import { WaitingHeading } from '../results/WaitingHeading';
import type { PanelProps } from './panel';
import { raceItems, type RaceItem } from './raceItems';
import { splitName } from './raceWording';
import { RunnerLine } from './RunnerLine';
import { RunnerStory } from './RunnerStory';

/** Finishers, then runners still on the course by their last split, then the rest of the start list. */
export function RunnersPanel({ view, race, results, schoolId, header }: PanelProps): ReactElement {
  const roster = useRoster(view);
  // Listing thousands, and finding those still to come among them, would hold up the leaders.
  const listsAll = useIsPainted() || results.rows.length < SCREENFUL;
  const entries = listsAll && race.status !== 'official' ? view.entries[race.id] : undefined;
  const items = useMemo(
    () => raceItems(results.rows, entries ?? [], schoolId, roster, listsAll ? Infinity : SCREENFUL),
    [results, entries, schoolId, roster, listsAll],
  );
  // The same list from one mark to the next, so that rows that did not change need not redraw.
  const milesKey = JSON.stringify(splitMiles(results));
  const miles = useMemo(() => JSON.parse(milesKey) as number[], [milesKey]);
  const firstMile = firstMileOf(miles);
  const hidesPoints = isCrossCountryMeet(view.events);
  const settled = useSettledIds(results.rows);
  const sheet = useOpenRow(results.rows);

  function renderItem({ item }: { item: RaceItem }): ReactElement {
    switch (item.type) {
      case 'finishers':
        return (
          <SectionHeading
            title={t('race.finishers', { count: item.count })}
            detail={firstMile ? t('race.change.key', { split: splitName(firstMile, t) }) : undefined}
          />
        );
      case 'onCourse':
        return <SectionHeading title={t('race.onCourse')} detail={String(item.count)} />;
      case 'waiting':
        return <WaitingHeading count={item.count} hasBegun={results.rows.length > 0} />;
      case 'entry':
        return <EntryLine entry={item.entry} roster={roster} position="" />;
      case 'result':
        return (
          <Arrival id={item.row.id} settled={settled}>
            <RunnerLine
              row={item.row}
              roster={roster}
              miles={miles}
              hidesPoints={hidesPoints}
              breaks={recordsBrokenBy(view, item.row.id)}
              medal={awardsMedals(race)}
              onPress={sheet.open}
            />
          </Arrival>
        );
    }
  }

  return (
    <>
      <List
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        header={header}
        empty={
          <EmptyState
            icon="stopwatch-outline"
            title={t('common.noResults')}
            message={t('meet.results.emptyHint')}
          />
        }
      />
      {sheet.row && (
        <ResultSheet view={view} event={race} row={sheet.row} onClose={sheet.close}>
          <RunnerStory row={sheet.row} distanceMiles={race.distanceMiles} />
        </ResultSheet>
      )}
    </>
  );
}
