import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, type ListHandle } from '../../../../components';
import { useDesk } from '../desk/context';
import { storedWind, windIsPerHeat } from '../desk/wind';
import type { EntrySheet } from '../desk/entrySheet';
import { windSlot } from '../desk/slots';
import { HeatHeading } from './HeatHeading';
import { LineRow } from './LineRow';

/** A line's key, or the number of the heat that starts here: 0 for no heat. Plain values let a cell sit out a save. */
type Item = string | number;

const ListedSheet = createContext<EntrySheet | null>(null);

// Far enough that the next line is always drawn, and takes the focus before the next key arrives.
const DRAW_DISTANCE = 500;

function itemsOf(sheet: EntrySheet): Item[] {
  const { event, lines } = sheet;
  const hasHeadings = event.kind !== 'xc' && (windIsPerHeat(event) || lines.some(({ row }) => row.heat));
  return lines.flatMap((line, index) => {
    const { heat } = line.row;
    const opensHeat = hasHeadings && (index === 0 || lines[index - 1]?.row.heat !== heat);
    return opensHeat ? [heat ?? 0, line.key] : [line.key];
  });
}

const keyOf = (item: Item): string => (typeof item === 'string' ? item : windSlot(item || undefined));
const typeOf = (item: Item): string => typeof item;
// The key stops a reused cell from carrying the focus over to another athlete.
const renderItem = ({ item }: { item: Item }): ReactElement => <Cell key={item} item={item} />;

function Cell({ item }: { item: Item }): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useContext(ListedSheet);
  if (!sheet) return null;
  const { event, roster, rows, lines, lineByKey } = sheet;
  if (typeof item === 'string') {
    const line = lineByKey.get(item);
    return line ? <LineRow line={line} event={event} roster={roster} /> : null;
  }
  const heat = item || undefined;
  const title = heat
    ? t(event.kind === 'field' ? 'entry.flight' : 'entry.heat', { heat })
    : t(lines.some(({ row }) => row.heat) ? 'entry.noHeat' : 'entry.results');
  return (
    <HeatHeading
      heat={heat}
      title={title}
      wind={storedWind(rows, heat)}
      takesWind={windIsPerHeat(event)}
      isOfficial={event.status === 'official'}
    />
  );
}

export function LineList({ sheet, header }: { sheet: EntrySheet; header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { desk, cursor } = useDesk();
  const list = useRef<ListHandle>(null);
  const items = useMemo(() => itemsOf(sheet), [sheet]);

  useEffect(() => {
    const reveal = (key: string): void => {
      const index = itemsOf(desk.sheet).findIndex((item) => keyOf(item) === key);
      if (index >= 0) list.current?.reveal(index);
    };
    // A frame later, a line that was just added is in the list.
    return cursor.onMove((key) => requestAnimationFrame(() => reveal(key)));
  }, [cursor, desk]);

  const hint = sheet.event.kind === 'xc' ? 'chute' : sheet.event.relay ? 'relays' : 'athletes';
  return (
    <ListedSheet value={sheet}>
      <List
        ref={list}
        data={items}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        header={header}
        empty={
          <EmptyState
            icon="stopwatch-outline"
            title={t('entry.empty.title')}
            message={t(`entry.empty.${hint}`)}
          />
        }
      />
    </ListedSheet>
  );
}
