import type { School, XcTeam } from '@tfr/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RankingLine, RowSurface, StatCells, Text } from '../../components';
import { useIsFollowed } from '../../hooks/useFollows';
import { t } from '../../i18n';
import { spacing, useTheme } from '../../theme';
import { dotted, sentence, spokenStats } from '../../utils/wording';
import { teamSentence, teamStats } from './raceWording';

interface TeamLineProps {
  team: XcTeam;
  school: School | undefined;
  medal: boolean;
  onPress?: (schoolId: string) => void;
}

/** A school's place and score in a race, with its team time, averages and gap. */
export const TeamLine = memo(function TeamLine({
  team,
  school,
  medal,
  onPress,
}: TeamLineProps): ReactElement {
  const { colors } = useTheme();
  const followed = useIsFollowed(school);
  const stats = team.score === null ? [] : teamStats(team, t);
  const tieBreak = team.tieBreak && t(`race.tieBreak.${team.tieBreak}`);
  return (
    <RowSurface
      label={sentence(teamSentence(team, school?.name ?? '', t), spokenStats(stats), tieBreak)}
      highlighted={followed}
      onPress={onPress && (() => onPress(team.schoolId))}
    >
      <TeamHeadline team={team} school={school} medal={medal} />
      {stats.length > 0 && (
        <View style={[styles.stats, { borderColor: colors.border }]}>
          <StatCells stats={stats} spread />
          {!!tieBreak && (
            <Text variant="caption" weight={600} tone="secondary">
              {tieBreak}
            </Text>
          )}
        </View>
      )}
    </RowSurface>
  );
});

export function TeamHeadline({ team, school, medal }: TeamLineProps): ReactElement {
  const followed = useIsFollowed(school);
  const isScored = team.score !== null;
  return (
    <RankingLine
      place={team.place}
      tied={team.tieBreak === 'unbroken'}
      medal={medal}
      followed={followed}
      colour={school?.colour}
      title={school?.name ?? ''}
      detail={
        isScored ? undefined : dotted(t('race.notScored'), t('race.finishers', { count: team.finishers }))
      }
      figure={isScored ? String(team.score) : undefined}
    />
  );
}

const styles = StyleSheet.create({ stats: { gap: spacing.sm, paddingTop: spacing.sm, borderTopWidth: 1 } });
