import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../i18n';
import { fixedColors, radius } from '../theme';
import { Box } from './primitives';
import { Text } from './Text';

export interface PlaceDiscProps {
  place: number | null;
  tied?: boolean;
  /** Gold, silver or bronze for the first three. Only an official, deciding place has earned it. */
  medal?: boolean;
}

export function PlaceDisc({ place, tied = false, medal = false }: PlaceDiscProps): ReactElement {
  const metal = medal && place ? fixedColors.medals[place - 1] : undefined;
  const number = (
    <Text weight={700} tone="secondary" tabular style={metal ? styles.onMetal : styles.plain}>
      {place && tied ? t('common.tiedPlace', { place }) : (place ?? '–')}
    </Text>
  );
  return metal ? <Box style={[styles.disc, { backgroundColor: metal }]}>{number}</Box> : number;
}

const styles = StyleSheet.create({
  plain: { minWidth: 32, flexShrink: 0, paddingHorizontal: 2, paddingVertical: 4, textAlign: 'center' },
  disc: {
    minWidth: 28,
    minHeight: 28,
    marginHorizontal: 2,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  onMetal: { color: fixedColors.ink },
});
