import { findById, type RecordBreak } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Box, EmptyState, List, ListRow, Screen, Text, textRoom } from '../../components';
import { spacing } from '../../theme';
import { dotted, eventTitle, sentence } from '../../utils/wording';
import { useOpenEvent } from '../meet/useOpenEvent';
import { withMeet } from '../meet/withMeet';
import { competitorWording } from '../results/competitorWording';

export const RecordReportScreen = withMeet(function RecordReport({ view }) {
  const { t } = useTranslation();
  const openEvent = useOpenEvent();

  function renderItem({ item }: { item: RecordBreak }): ReactElement | null {
    const event = findById(view.events, item.eventId);
    const row = findById(view.results[item.eventId]?.rows ?? [], item.resultId);
    if (!event || !row) return null;
    const title = eventTitle(event, t);
    const { name, school } = competitorWording(row, view);
    const scope = t(`common.recordScope.${item.scope}`);
    const previous = t('reports.records.previous', { mark: item.previousMarkText });
    const heldBy = t('reports.records.heldBy', { holder: item.previousHolder, year: item.previousYear });
    return (
      <ListRow
        label={sentence(scope, title, name, school, item.markText, previous, heldBy)}
        title={title}
        detail={dotted(name, school)}
        trailing={
          <Box style={styles.marks}>
            <Text variant="figure">{item.markText}</Text>
            <Text variant="caption" tone="secondary" tabular>
              {previous}
            </Text>
          </Box>
        }
        onPress={() => openEvent(event)}
      >
        <Box style={styles.foot}>
          <Badge tint="record" icon="flash" label={scope} />
          <Text variant="caption" tone="muted" style={styles.holder}>
            {heldBy}
          </Text>
        </Box>
      </ListRow>
    );
  }

  return (
    <Screen title={t('reports.RecordReport.title')} subtitle={view.meet.name}>
      <List
        data={view.recordBreaks}
        keyExtractor={({ recordId, resultId }) => `${recordId} ${resultId}`}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="flash-outline"
            title={t('reports.records.emptyTitle')}
            message={t('reports.records.emptyHint')}
          />
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  marks: { alignItems: 'flex-end', flexShrink: 1, marginLeft: 'auto' },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  holder: textRoom(120),
});
