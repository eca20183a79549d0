import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { PlaceDisc, type PlaceDiscProps } from './PlaceDisc';
import { RowSurface, type RowSurfaceProps } from './RowSurface';
import { SchoolMark } from './SchoolMark';
import { Text } from './Text';

interface RankingLineProps extends PlaceDiscProps {
  title: string;
  detail?: string;
  /** The school's colour. */
  colour?: string;
  figure?: string;
  /** Under the figure: wind, points or a gap. */
  figureDetail?: ReactNode;
}

/** Place, name over detail, and a figure on the right. */
export function RankingLine({
  title,
  detail,
  colour,
  figure,
  figureDetail,
  ...disc
}: RankingLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <PlaceDisc {...disc} />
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
  );
}

export interface RankingRowProps extends RowSurfaceProps, RankingLineProps {
  label: string;
  /** Beneath everything, across the whole row. */
  footer?: ReactNode;
}

/** A RankingLine as a row of a list. Children go beneath, in line with the name. */
export function RankingRow({
  label,
  onPress,
  highlighted,
  testID,
  style,
  children,
  footer,
  ...line
}: RankingRowProps): ReactElement {
  return (
    <RowSurface {...{ label, onPress, highlighted, testID, style }}>
      <RankingLine {...line} />
      {!!children && <View style={[styles.beneath, !!line.colour && styles.pastBar]}>{children}</View>}
      {footer}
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
