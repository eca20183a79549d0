import { LOOKBACK_DAYS, RADIUS_MILES } from '@tfr/rules/near-me';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text, textRoom } from '../../components';
import { spacing } from '../../theme';
import { nearMePrefs } from './nearMePrefs';
import { Slider } from './Slider';
import type { SliderProps } from './sliderProps';

const MILES_PER_STEP = 5;

function LabelledSlider(props: SliderProps): ReactElement {
  return (
    <View style={textRoom(140)}>
      <View aria-hidden style={styles.labels}>
        <Text tone="secondary">{props.label}</Text>
        <Text variant="label" tabular>
          {props.valueText}
        </Text>
      </View>
      <Slider {...props} />
    </View>
  );
}

export function RangeControls(): ReactElement {
  const { t } = useTranslation();
  const { radiusMi, lookbackDays } = nearMePrefs();
  return (
    <Card style={styles.card}>
      <LabelledSlider
        label={t('finding.near.radius')}
        valueText={t('finding.near.miles', { miles: radiusMi })}
        min={RADIUS_MILES.min}
        max={RADIUS_MILES.max}
        step={MILES_PER_STEP}
        value={radiusMi}
        onChange={(miles) => nearMePrefs.setState({ radiusMi: miles })}
      />
      <LabelledSlider
        label={t('finding.near.lookback')}
        valueText={t('finding.near.days', { count: lookbackDays })}
        min={LOOKBACK_DAYS.min}
        max={LOOKBACK_DAYS.max}
        step={1}
        value={lookbackDays}
        onChange={(days) => nearMePrefs.setState({ lookbackDays: days })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: 0,
    paddingBottom: spacing.xs,
  },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
