import { recordsFor, type MeetEvent, type MeetView } from '@tfr/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Box, RowSurface, Text } from '../../components';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { dotted } from '../../utils/wording';

/** The records that an event is run against, as they stand now. */
export function StandingRecords({ view, event }: { view: MeetView; event: MeetEvent }): ReactElement | null {
  const records = recordsFor(view, event);
  if (!records.length) return null;
  return (
    <RowSurface>
      {records.map((record) => (
        <Box key={record.id} accessible style={styles.record}>
          <Text variant="caption" tone="secondary" style={styles.holder}>
            <Text variant="caption" weight={600}>
              {t(`common.recordScope.${record.scope}`)}
            </Text>
            {` · ${dotted(record.holder, String(record.year))}`}
          </Text>
          {record.entered && <Badge tint="record" label={t('results.newRecord')} />}
          <Text variant="label" tabular>
            {record.markText}
          </Text>
        </Box>
      ))}
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  record: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  holder: { flex: 1 },
});
