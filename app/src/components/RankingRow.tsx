import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { PlaceDisc, type PlaceDiscProps } from './PlaceDisc';
import { RowSurface, type RowSurfaceProps } from './RowSurface';
import { SchoolMark } from './SchoolMark';
import { Text } from './Text';

export interface RankingRowProps extends RowSurfaceProps, PlaceDiscProps {
  label: string;
  title: string;
  detail?: string;
  /** The school's colour. */
  colour?: string;
  figure?: string;
  /** Under the figure: wind, points or a gap. */
  figureDetail?: ReactNode;
}

/** Place, name over detail, and a figure on the right. Children go beneath, in line with the name. */
export function RankingRow({
  place,
  tied,
  medal,
  title,
  detail,
  colour,
  figure,
  figureDetail,
  children,
  ...surface
}: RankingRowProps): ReactElement {
  return (
    <RowSurface {...surface}>
      <View style={styles.line}>
        <PlaceDisc place={place} tied={tied} medal={medal} />
        {!!colour && <SchoolMark colour={colour} shape="bar" />}
        <View style={styles.names}>
          <Text variant="label">{title}</Text>
          {!!detail && (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          )}
        </View>
        <View style={styles.figures}>
          {!!figure && <Text variant="figure">{figure}</Text>}
          {!!figureDetail && (
            <Text variant="caption" tone="muted" tabular>
              {figureDetail}
            </Text>
          )}
        </View>
      </View>
      {!!children && <View style={[styles.beneath, !!colour && styles.pastBar]}>{children}</View>}
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1, gap: 2 },
  figures: { alignItems: 'flex-end', maxWidth: '50%' },
  beneath: { gap: spacing.xs, paddingLeft: 40 },
  pastBar: { paddingLeft: 52 },
});
