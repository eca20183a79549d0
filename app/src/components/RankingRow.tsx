import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { PlaceDisc, type PlaceDiscProps } from './PlaceDisc';
import { Box } from './primitives';
import { RowSurface, type RowSurfaceProps } from './RowSurface';
import { SchoolMark } from './SchoolMark';
import { Text } from './Text';

/** Past this text size, a name and a figure no longer fit side by side. */
const STACK_ABOVE_SCALE = 1.4;

interface RankingLineProps extends PlaceDiscProps {
  title: string;
  detail?: string;
  /** The school's colour. */
  colour?: string;
  /** Of a followed school: starred, and tinted as a row. */
  followed?: boolean;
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
  followed,
  ...disc
}: RankingLineProps): ReactElement {
  const stacked = PixelRatio.getFontScale() > STACK_ABOVE_SCALE;
  const words = (
    <>
      <Box style={[styles.names, !stacked && styles.fill]}>
        <Text variant="label">
          {title}
          {followed && (
            <>
              {' '}
              <Icon name="star" size={12} tone="accentText" />
            </>
          )}
        </Text>
        {!!detail && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </Box>
      <Box style={!stacked && styles.figures}>
        {!!figure && <Text variant="figure">{figure}</Text>}
        {!!figureDetail && (
          <Text variant="caption" tone="muted" tabular>
            {figureDetail}
          </Text>
        )}
      </Box>
    </>
  );
  return (
    <Box style={styles.line}>
      <PlaceDisc {...disc} />
      {!!colour && <SchoolMark colour={colour} shape="bar" />}
      {stacked ? <Box style={styles.stacked}>{words}</Box> : words}
    </Box>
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
    <RowSurface {...{ label, onPress, testID, style }} highlighted={highlighted || line.followed}>
      <RankingLine {...line} />
      {!!children && <Box style={[styles.beneath, !!line.colour && styles.pastBar]}>{children}</Box>}
      {footer}
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { flex: 1, gap: spacing.xs },
  fill: { flex: 1 },
  names: { gap: 2 },
  figures: { alignItems: 'flex-end', maxWidth: '42%' },
  beneath: { gap: spacing.xs, paddingLeft: 40 },
  pastBar: { paddingLeft: 52 },
});
