import {
  awardsMedals,
  markLabel,
  NO_RESULTS,
  partsOf,
  recordsBrokenBy,
  type MeetEvent,
  type MeetView,
  type ResultRow,
} from '@tfr/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, EmptyState, List, SectionHeading, SideScroll, StatCells, type Stat } from '../../components';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { pointsText, spokenStats } from '../../utils/wording';
import { useOpenEvent } from '../meet/useOpenEvent';
import { ResultLine } from '../results/ResultLine';
import { ResultSheet } from '../results/ResultSheet';
import { StandingRecords } from '../results/StandingRecords';
import { useOpenRow } from '../results/useOpenRow';
import { partName } from './partName';

/** The overall table as it stands after the latest part, with each athlete's mark and points in every part. */
export function MultiStandings({ view, event }: { view: MeetView; event: MeetEvent }): ReactElement {
  const openEvent = useOpenEvent();
  const { rows } = view.results[event.id] ?? NO_RESULTS;
  const sheet = useOpenRow(rows);
  const parts = partsOf(event, view.events);
  const done = parts.filter((part) => part.status === 'official').length;
  const underWay = parts.find((part) => part.status === 'in_progress' || part.status === 'unofficial');

  const statsOf = ({ athleteId }: ResultRow): Stat[] =>
    parts.flatMap((part) => {
      const row = view.results[part.id]?.rows.find((each) => each.athleteId === athleteId);
      if (!row) return [];
      const points = row.multiPoints === null ? '' : pointsText(row.multiPoints, t, 'pts');
      const notable = recordsBrokenBy(view, row.id).length > 0;
      const detail = notable ? t('multi.record', { points }) : points;
      return [{ label: partName(part), value: markLabel(row), detail, notable }];
    });

  function renderItem({ item }: { item: ResultRow }): ReactElement {
    const stats = statsOf(item);
    return (
      <ResultLine
        row={item}
        roster={view}
        breaks={recordsBrokenBy(view, item.id)}
        medal={awardsMedals(event)}
        spoken={spokenStats(stats)}
        onPress={sheet.open}
      >
        <StatCells stats={stats} cellWidth={84} />
      </ResultLine>
    );
  }

  return (
    <>
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        header={
          <>
            <StandingRecords view={view} event={event} />
            <SideScroll role="group" aria-label={t('multi.parts')} style={styles.parts}>
              {parts.map((part) => (
                <Chip
                  key={part.id}
                  label={partName(part)}
                  icon={part.status === 'official' ? 'checkmark' : undefined}
                  onPress={() => openEvent(part)}
                />
              ))}
            </SideScroll>
            <SectionHeading
              title={t('multi.after', { done, count: parts.length })}
              detail={underWay && t('multi.underWay', { name: partName(underWay) })}
            />
          </>
        }
        empty={
          <EmptyState
            icon="stopwatch-outline"
            title={t('common.noResults')}
            message={t('meet.results.emptyHint')}
          />
        }
      />
      {sheet.row && <ResultSheet view={view} event={event} row={sheet.row} onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({ parts: { gap: spacing.sm } });
