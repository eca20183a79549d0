import { formatPoints, type MvpLine } from '@tfr/rules';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Icon, PlaceDisc, SchoolMark, Text, textRoom } from '../../components';
import { useIsFollowed } from '../../hooks/useFollows';
import { fixedColors, radius, spacing, useTheme } from '../../theme';
import { dotted, ordinal, sentence } from '../../utils/wording';
import { partName } from '../multi/partName';
import type { ScorerProps } from './scorer';
import { SplitBar } from './SplitBar';

/** With less room than this beside them, the points go under the name. */
const NAME_WIDTH = 160;

interface LeaderCardProps extends ScorerProps {
  lines: MvpLine[];
  /** No event is left that could change the lead. */
  isFinal: boolean;
}

export function LeaderCard({ scorer, sort, most, lines, isFinal, onPress }: LeaderCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const followed = useIsFollowed(scorer.school);
  const gold = colors.tints.warning;
  return (
    <Card
      aria-label={sentence(scorer.label, followed && t('schools.followed'))}
      onPress={onPress}
      style={styles.card}
    >
      <LinearGradient colors={[gold.fill, colors.surface]} locations={[0, 0.7]} style={styles.glow} />
      <View style={styles.top}>
        <View style={[styles.who, textRoom(NAME_WIDTH)]}>
          <View style={styles.line}>
            <PlaceDisc place={1} tied={scorer.tied} medal />
            <Text variant="label" weight={700} style={[styles.shrink, { color: gold.text }]}>
              {dotted(t(isFinal ? 'mvp.winner' : 'mvp.leader'), sort !== 'total' && t(`mvp.sort.${sort}`))}
            </Text>
          </View>
          <Text variant="headline" maxFontSizeMultiplier={1.4}>
            {scorer.name}
          </Text>
          <View style={styles.line}>
            {scorer.school && <SchoolMark colour={scorer.school.colour} />}
            <Text tone="secondary" style={styles.shrink}>
              {scorer.detail}
            </Text>
            {followed && <Icon name="star" size={12} tone="accentText" />}
          </View>
        </View>
        <View style={styles.total}>
          <Text variant="display" tabular maxFontSizeMultiplier={1.5} style={styles.points}>
            {formatPoints(scorer[sort])}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('mvp.points', { count: scorer[sort] })}
          </Text>
        </View>
      </View>
      <SplitBar points={scorer} most={most} height={10} withTotal={sort !== 'total'} />
      <View style={styles.events}>
        {lines.map(({ event, row }) => (
          <Badge key={row.id} label={dotted(!!row.place && ordinal(row.place, t), partName(event))} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: fixedColors.medals[0] },
  glow: { position: 'absolute', inset: 0, borderRadius: radius.lg - 1 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  who: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  total: { alignItems: 'center' },
  points: { fontSize: 44, lineHeight: 48 },
  events: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
