import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List } from '../../../../components';
import { useDesk } from '../desk/context';
import { storedWind, windIsPerHeat } from '../desk/wind';
import type { EntrySheet, Line } from '../desk/entrySheet';
import { windSlot } from '../desk/slots';
import { HeatHeading } from './HeatHeading';
import { LineRow } from './LineRow';

type Item = Line | { key: string; heat: number | undefined };

// Far enough that the next line is always drawn, and takes the focus before the next key arrives.
const DRAW_DISTANCE = 500;
const ROOM_ABOVE = 0.25;

function itemsOf(sheet: EntrySheet): Item[] {
  const { event, lines } = sheet;
  const hasHeadings = event.kind !== 'xc' && (windIsPerHeat(event) || lines.some(({ row }) => row.heat));
  return lines.flatMap((line, index) => {
    const { heat } = line.row;
    const opensHeat = hasHeadings && (index === 0 || lines[index - 1]?.row.heat !== heat);
    return opensHeat ? [{ key: windSlot(heat), heat }, line] : [line];
  });
}

function scrollNearTop(list: FlashListRef<Item>, index: number): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const layout = index >= startIndex && index <= endIndex && list.getLayout(index);
  // scrollToIndex renders its way there in several steps, which is too slow for every Enter.
  if (!layout) return void list.scrollToIndex({ index, viewPosition: ROOM_ABOVE });
  const offset =
    list.getFirstItemOffset() + layout.y - (list.getWindowSize().height - layout.height) * ROOM_ABOVE;
  list.scrollToOffset({ offset: Math.max(0, offset), animated: false });
}

export function LineList({ sheet, header }: { sheet: EntrySheet; header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { desk, cursor } = useDesk();
  const list = useRef<FlashListRef<Item>>(null);
  const items = useMemo(() => itemsOf(sheet), [sheet]);

  useEffect(() => {
    const reveal = (key: string): void => {
      const index = itemsOf(desk.sheet).findIndex((item) => item.key === key);
      if (index >= 0 && list.current) scrollNearTop(list.current, index);
    };
    // A frame later, a line that was just added is in the list.
    return cursor.onMove((key) => requestAnimationFrame(() => reveal(key)));
  }, [cursor, desk]);

  const titleOf = (heat: number | undefined): string => {
    if (heat) return t(sheet.event.kind === 'field' ? 'entry.flight' : 'entry.heat', { heat });
    return t(sheet.lines.some(({ row }) => row.heat) ? 'entry.noHeat' : 'entry.results');
  };
  const hint = sheet.event.kind === 'xc' ? 'chute' : sheet.event.relay ? 'relays' : 'athletes';
  return (
    <List
      ref={list}
      data={items}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={({ key }) => key}
      getItemType={(item) => ('row' in item ? 'line' : 'heat')}
      // The keys stop a reused cell from carrying the focus over to another athlete.
      renderItem={({ item }) =>
        'row' in item ? (
          <LineRow key={item.key} line={item} event={sheet.event} roster={sheet.roster} />
        ) : (
          <HeatHeading
            key={item.key}
            heat={item.heat}
            title={titleOf(item.heat)}
            wind={storedWind(sheet.rows, item.heat)}
            takesWind={windIsPerHeat(sheet.event)}
            isOfficial={sheet.event.status === 'official'}
          />
        )
      }
      header={header}
      empty={
        <EmptyState
          icon="stopwatch-outline"
          title={t('entry.empty.title')}
          message={t(`entry.empty.${hint}`)}
        />
      }
    />
  );
}
