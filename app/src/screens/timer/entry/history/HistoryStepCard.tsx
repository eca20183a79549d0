import type { HistoryStep } from '@tfr/contract';
import { competitorName, type Roster } from '@tfr/rules';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EventStatusBadge, RowSurface, Text } from '../../../../components';
import { spacing } from '../../../../theme';
import { rowInWords } from '../wording';

const ROWS_SHOWN = 8;

function changeInWords({ before, after }: HistoryStep['rows'][number], roster: Roster, t: TFunction): string {
  const [was = '', name = ''] = [before ?? after, after ?? before].map((row) =>
    competitorName(row ?? {}, roster),
  );
  return t(`entry.history.${!before ? 'added' : !after ? 'removed' : 'changed'}`, {
    name: was === name ? name : `${was} → ${name}`,
    before: rowInWords(before, after, roster, t),
    after: rowInWords(after, before, roster, t),
  });
}

interface HistoryStepCardProps {
  step: HistoryStep;
  time: string;
  roster: Roster;
  action: ReactNode;
  children: ReactNode;
}

export function HistoryStepCard({
  step: { rows, status },
  time,
  roster,
  action,
  children,
}: HistoryStepCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowSurface style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.when}>
          <Text variant="label" tabular style={styles.time}>
            {time}
          </Text>
          {status && <EventStatusBadge status={status} />}
        </View>
        {action}
      </View>
      {rows.slice(0, ROWS_SHOWN).map((change, index) => (
        <Text key={index} tone="secondary" tabular>
          {changeInWords(change, roster, t)}
        </Text>
      ))}
      {rows.length > ROWS_SHOWN && (
        <Text tone="muted">{t('entry.publish.more', { count: rows.length - ROWS_SHOWN })}</Text>
      )}
      {children}
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  when: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  time: { flexShrink: 1 },
});
