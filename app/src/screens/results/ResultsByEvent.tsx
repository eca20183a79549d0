import {
  awardsMedals,
  isCrossCountryMeet,
  recordsBrokenBy,
  type MeetEvent,
  type MeetView,
  type ResultLine as Line,
} from '@tfr/rules';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventStatusBadge, List, SectionHeading, type ListProps } from '../../components';
import { eventTitle } from '../../utils/wording';
import { useOpenEvent } from '../meet/useOpenEvent';
import { useRoster } from '../meet/useRoster';
import { ResultLine } from './ResultLine';

type Item = Line | Pick<Line, 'event'>;

interface ResultsByEventProps extends Pick<ListProps<Item>, 'header' | 'footer' | 'empty'> {
  view: MeetView;
  /** Each event's lines together. */
  lines: Line[];
  /** Beside an event's heading, in place of its status. */
  actionFor?: (event: MeetEvent) => ReactNode;
}

/** Results from many events, each under its event's heading. A row opens its event. */
export function ResultsByEvent({ view, lines, actionFor, ...frame }: ResultsByEventProps): ReactElement {
  const { t } = useTranslation();
  const roster = useRoster(view);
  const openEvent = useOpenEvent();
  const items = useMemo(
    () =>
      lines.flatMap((line, index): Item[] =>
        line.event === lines[index - 1]?.event ? [line] : [{ event: line.event }, line],
      ),
    [lines],
  );

  function renderItem({ item }: { item: Item }): ReactElement {
    const { event } = item;
    if (!('row' in item)) {
      return (
        <SectionHeading
          title={eventTitle(event, t)}
          action={actionFor?.(event) ?? <EventStatusBadge status={event.status} />}
        />
      );
    }
    return (
      <ResultLine
        row={item.row}
        roster={roster}
        breaks={recordsBrokenBy(view, item.row.id)}
        medal={awardsMedals(event)}
        isPart={event.kind === 'multi_part'}
        hidesPoints={isCrossCountryMeet(view.events)}
        onPress={() => openEvent(event)}
      />
    );
  }

  return (
    <List
      {...frame}
      data={items}
      keyExtractor={(item) => ('row' in item ? item.row.id : item.event.id)}
      getItemType={(item) => ('row' in item ? 'result' : 'event')}
      renderItem={renderItem}
    />
  );
}
