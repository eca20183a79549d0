import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { i18n } from '../i18n';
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
  return (
    <Box style={styles.column}>
      <Box style={[styles.disc, metal && { backgroundColor: metal }]}>
        <Text weight={700} tone="secondary" tabular style={metal && styles.onMetal}>
          {place && tied ? i18n.t('common.tiedPlace', { place }) : (place ?? '–')}
        </Text>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 32, alignItems: 'center' },
  disc: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  onMetal: { color: fixedColors.ink },
});
