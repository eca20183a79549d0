import type { MeetEvent } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EventStatusBadge, List, ListRow, SectionHeading, Text } from '../../../components';
import { resultsInOrder, type EntrySheet } from './desk/entrySheet';
import { ResultLine } from './ResultLine';

interface MultiOverviewProps {
  sheet: EntrySheet;
  parts: MeetEvent[];
  onOpen: (eventId: string) => void;
}

/** A multi with parts takes no marks: its totals come from them. */
export function MultiOverview({ sheet, parts, onOpen }: MultiOverviewProps): ReactElement {
  const { t } = useTranslation();
  const totals = resultsInOrder(sheet);
  const header = (
    <>
      <SectionHeading title={t('entry.multi.parts')} />
      {parts.map(({ id, name, status }) => (
        <ListRow
          key={id}
          title={name}
          trailing={<EventStatusBadge status={status} />}
          onPress={() => onOpen(id)}
        />
      ))}
      <SectionHeading title={t('entry.multi.totals')} />
      {totals.length === 0 && <Text tone="secondary">{t('entry.multi.noTotals')}</Text>}
    </>
  );
  return (
    <List
      data={totals}
      header={header}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ResultLine row={item} roster={sheet.roster} figure={item.markText} />}
    />
  );
}
