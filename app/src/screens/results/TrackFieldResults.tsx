import {
  awardsMedals,
  findById,
  formatWind,
  recordsBrokenBy,
  type Entry,
  type MeetEvent,
  type MeetView,
  type ResultRow,
} from '@tfr/rules';
import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState, List, ListRow, SectionHeading, Segmented } from '../../components';
import { t } from '../../i18n';
import { eventTitle } from '../../utils/wording';
import { useOpenEvent } from '../meet/useOpenEvent';
import { useRoster } from '../meet/useRoster';
import { Arrival, useSettledIds } from './Arrival';
import { groupingOf, positionWording } from './competitorWording';
import { EntryLine } from './EntryLine';
import { hasHeats, heatItems, overallItems, type ResultItem } from './resultItems';
import { ResultLine } from './ResultLine';
import { ResultSheet } from './ResultSheet';
import { SplitTimes } from './SplitTimes';
import { StandingRecords } from './StandingRecords';
import { useOpenRow } from './useOpenRow';
import { WaitingHeading } from './WaitingHeading';

const NO_ROWS: ResultRow[] = [];
const NO_ENTRIES: Entry[] = [];

/** A race, jump or throw: its start list, then its results as they arrive. */
export function TrackFieldResults({ view, event }: { view: MeetView; event: MeetEvent }): ReactElement {
  const roster = useRoster(view);
  const isOfficial = event.status === 'official';
  const rows = view.results[event.id]?.rows ?? NO_ROWS;
  // Once the event is official, an entrant with no result is not coming.
  const entries = (!isOfficial && view.entries[event.id]) || NO_ENTRIES;
  const settled = useSettledIds(rows);
  const sheet = useOpenRow(rows);
  const multi = findById(view.events, event.parentMultiId);
  const openEvent = useOpenEvent();

  const words = groupingOf(event);
  const inHeats = useMemo(() => hasHeats([...rows, ...entries]), [rows, entries]);
  const [chosenByHeat, setByHeat] = useState<boolean>();
  const byHeat = inHeats && (chosenByHeat ?? rows.length === 0);
  const items = useMemo(() => (byHeat ? heatItems : overallItems)(rows, entries), [rows, entries, byHeat]);

  const position = (heat?: number, lane?: number): string => positionWording({ heat, lane }, event, t);
  const namesHeat = inHeats && !byHeat;

  function renderItem({ item }: { item: ResultItem }): ReactElement {
    switch (item.type) {
      case 'heat': {
        const wind = item.wind === undefined ? undefined : t('results.wind', { wind: formatWind(item.wind) });
        return <SectionHeading title={position(item.heat) || t(`results.${words}.none`)} detail={wind} />;
      }
      case 'waiting':
        return <WaitingHeading count={item.count} hasBegun={rows.length > 0} />;
      case 'entry': {
        const { heat, lane } = item.entry;
        return (
          <EntryLine
            entry={item.entry}
            roster={roster}
            position={position(namesHeat ? heat : undefined, lane)}
          />
        );
      }
      case 'result':
        return (
          <Arrival id={item.row.id} settled={settled}>
            <ResultLine
              row={item.row}
              roster={roster}
              breaks={recordsBrokenBy(view, item.row.id)}
              medal={awardsMedals(event)}
              isPart={!!multi}
              position={namesHeat ? position(item.row.heat) : position(undefined, item.row.lane)}
              onPress={sheet.open}
            />
          </Arrival>
        );
    }
  }

  const orders = [
    { value: false, label: t('results.overall') },
    { value: true, label: t(`results.${words}.by`) },
  ];
  return (
    <>
      <List
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        header={
          <>
            {multi && (
              <ListRow
                icon="podium-outline"
                title={eventTitle(multi, t)}
                detail={t('multi.overall')}
                onPress={() => openEvent(multi)}
              />
            )}
            <StandingRecords view={view} event={event} />
            {inHeats && (
              <Segmented label={t('results.order')} options={orders} value={byHeat} onChange={setByHeat} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="stopwatch-outline"
            title={t(isOfficial ? 'results.publishedEmpty' : 'common.noResults')}
            message={t(isOfficial ? 'results.publishedEmptyHint' : 'meet.results.emptyHint')}
          />
        }
      />
      {sheet.row && (
        <ResultSheet view={view} event={event} row={sheet.row} onClose={sheet.close}>
          <SplitTimes row={sheet.row} />
        </ResultSheet>
      )}
    </>
  );
}
