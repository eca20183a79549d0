import {
  competitorName,
  XC_SCORERS,
  type ResultRow,
  type Roster,
  type School,
  type XcTeam,
} from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { atTextSize, RowSurface, Text, textRoom, type TextProps } from '../../components';
import { spacing, useTheme } from '../../theme';
import { MISSING, sentence } from '../../utils/wording';
import { placeWording } from '../results/competitorWording';
import { teamSentence } from './raceWording';
import { TeamHeadline } from './TeamLine';

interface TopSevenCardProps {
  team: XcTeam;
  school: School | undefined;
  runners: ResultRow[];
  roster: Roster;
  medal: boolean;
}

/** A school's first seven finishers, with its five scorers set apart from the two who displace. */
export function TopSevenCard({ team, school, runners, roster, medal }: TopSevenCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rule = [styles.rule, { borderColor: colors.border }];

  const line = (row: ResultRow, role: 'scorer' | 'displacer'): ReactElement => {
    const name = competitorName(row, roster);
    const counts = row.teamPlace !== null;
    const spoken = sentence(
      placeWording(row, t),
      name,
      row.markText,
      row.teamPlace !== null && t('race.teamPlace', { place: row.teamPlace }),
      counts && t(`race.${role}`),
    );
    return (
      <View key={row.id} accessible role="group" aria-label={spoken}>
        <Columns
          cells={[String(row.place), name, String(row.teamPlace ?? MISSING), row.markText]}
          tone={role === 'scorer' ? 'text' : 'secondary'}
          emphasis={counts && role === 'scorer'}
        />
      </View>
    );
  };

  return (
    <RowSurface>
      <View accessible role="heading" aria-level={3} aria-label={teamSentence(team, school?.name ?? '', t)}>
        <TeamHeadline team={team} school={school} medal={medal} />
      </View>
      <View aria-hidden style={rule}>
        <Columns
          cells={COLUMNS.map((column) => t(`race.columns.${column}`))}
          variant="caption"
          tone="muted"
        />
      </View>
      {runners.slice(0, XC_SCORERS).map((row) => line(row, 'scorer'))}
      {runners.length > XC_SCORERS && (
        <Text variant="caption" tone="muted" style={rule}>
          {t('race.displacers')}
        </Text>
      )}
      {runners.slice(XC_SCORERS).map((row) => line(row, 'displacer'))}
    </RowSurface>
  );
}

const COLUMNS = ['place', 'runner', 'teamPlace', 'time'] as const;

interface ColumnsProps extends Pick<TextProps, 'variant' | 'tone'> {
  cells: string[];
  /** Sets the team place in bold: it is part of the score. */
  emphasis?: boolean;
}

function Columns({ cells: [place, runner, teamPlace, time], emphasis, ...look }: ColumnsProps): ReactElement {
  const figure = (text: string | undefined, width: number, weight: 400 | 700 = 400): ReactElement => (
    <Text {...look} tabular weight={weight} style={[styles.figure, { minWidth: atTextSize(width) }]}>
      {text}
    </Text>
  );
  return (
    <View style={styles.columns}>
      <Text {...look} tabular style={[styles.place, { minWidth: atTextSize(36) }]}>
        {place}
      </Text>
      <Text {...look} style={textRoom(80)}>
        {runner}
      </Text>
      <View style={styles.figures}>
        {figure(teamPlace, 50, emphasis ? 700 : 400)}
        {figure(time, 64)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { paddingTop: spacing.sm, borderTopWidth: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.sm },
  place: { textAlign: 'center' },
  figures: { flexDirection: 'row', gap: spacing.xs },
  figure: { textAlign: 'right' },
});
