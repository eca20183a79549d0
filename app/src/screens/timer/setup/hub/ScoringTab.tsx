import type { MeetView } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Chip, EmptyState, List, ListRow, SectionHeading, Text } from '../../../../components';
import { useAppNavigation } from '../../../../navigation/types';
import { spacing } from '../../../../theme';
import { dotted } from '../../../../utils/wording';
import { formatTable } from '../scoring/pointsTables';

export function ScoringTab({ view: { meet, records } }: { view: MeetView }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const meetId = meet.id;
  const tableText = (points: number[]): string => formatTable(points) || t('setup.scoring.presets.unscored');
  const facts = [
    [t('setup.scoring.points'), tableText(meet.scoringPlaces)],
    [t('setup.scoring.relayPoints'), tableText(meet.relayScoringPlaces ?? meet.scoringPlaces)],
    [t('setup.scoring.cap'), String(meet.scorersPerSchool ?? t('setup.scoring.noCap'))],
    [t('setup.scoring.relaysThatScore'), t(meet.onlyARelayScores ? 'setup.scoring.aTeams' : 'common.all')],
    [t('setup.scoring.tieBreak'), t(`setup.scoring.tieBreaks.${meet.xcTieBreak}`)],
  ];
  const header = (
    <>
      <Card>
        {facts.map(([label, value]) => (
          <View key={label} style={styles.fact}>
            <Text tone="secondary">{label}</Text>
            <Text weight={600} tabular style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('setup.scoring.edit')}
          onPress={() => navigate('Scoring', { meetId })}
        />
      </Card>
      <SectionHeading
        title={t('setup.record.title')}
        action={
          <Chip icon="add" label={t('setup.record.add')} onPress={() => navigate('RecordForm', { meetId })} />
        }
      />
    </>
  );
  return (
    <List
      data={records}
      keyExtractor={(record) => record.id}
      header={header}
      empty={
        <EmptyState
          icon="ribbon-outline"
          title={t('setup.record.empty')}
          message={t('setup.record.emptyHint')}
        />
      }
      renderItem={({ item: record }) => (
        <ListRow
          title={dotted(record.eventName, t(`common.gender.${record.gender}`), record.division)}
          detail={dotted(
            t(`common.recordScope.${record.scope}`),
            `${record.holder}, ${record.year}`,
            record.entered && t('setup.record.was', { mark: record.entered.markText }),
          )}
          trailing={<Text variant="figure">{record.markText}</Text>}
          onPress={() => navigate('RecordForm', { meetId, recordId: record.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  value: { flexShrink: 1 },
});
