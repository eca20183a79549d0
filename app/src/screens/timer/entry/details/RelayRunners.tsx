import { LIMITS } from '@tfr/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, PlaceDisc, Text } from '../../../../components';
import { spacing } from '../../../../theme';
import type { EntrySheet } from '../desk/entrySheet';
import { nameOf } from '../wording';
import { AthleteSearch } from './AthleteSearch';

interface RelayRunnersProps {
  sheet: EntrySheet;
  schoolId: string;
  ids: string[];
  onChange: (ids: string[]) => void;
}

export function RelayRunners({ sheet, schoolId, ids, onChange }: RelayRunnersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {ids.length > 0 && (
        <View>
          <Text weight={500}>{t('entry.details.runners')}</Text>
          {ids.map((id, leg) => (
            <View key={id} style={styles.runner}>
              <PlaceDisc place={leg + 1} />
              <Text variant="label" style={styles.name}>
                {nameOf(id, sheet.roster)}
              </Text>
              <IconButton
                icon="close"
                tone="secondary"
                label={t('entry.details.removeRunner', { name: nameOf(id, sheet.roster) })}
                onPress={() => onChange(ids.filter((other) => other !== id))}
              />
            </View>
          ))}
        </View>
      )}
      {ids.length < LIMITS.runnersPerRelay && (
        <AthleteSearch
          label={t('entry.details.addRunner')}
          sheet={sheet}
          schoolId={schoolId}
          onPick={({ id }) => onChange([...new Set([...ids, id])])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  runner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
