import { formatPoints, markLabel, sumShares, type MeetView, type MvpLine } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Meter, RankingRow, SchoolMark, Sheet, Text } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { dotted, eventTitle, pointsText, sentence } from '../../utils/wording';
import { useOpenEvent } from '../meet/useOpenEvent';
import { competitorWording, placeWording } from '../results/competitorWording';
import { awardWording } from '../scores/awardWording';
import { teamShares } from './teamShares';

interface AthletePointsProps {
  view: MeetView;
  athleteId: string;
  lines: MvpLine[];
  onClose: () => void;
}

/** The results behind an athlete's total, and their part in the team's score. */
export function AthletePoints({ view, athleteId, lines, onClose }: AthletePointsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openEvent = useOpenEvent();
  const { name, school, grade, colour } = competitorWording({ athleteId }, view);

  function lineRow(line: MvpLine): ReactElement {
    const { event, row, share } = line;
    const [title, points] = [eventTitle(event, t), sumShares([share])];
    const reason = row.relay
      ? t('mvp.relayLeg', { points: pointsText(row.points, t) })
      : awardWording(line, view.meet, t);
    return (
      <RankingRow
        key={row.id}
        label={sentence(title, placeWording(row, t), markLabel(row), pointsText(points, t), reason)}
        place={row.place}
        tied={row.tied}
        medal
        title={title}
        detail={markLabel(row)}
        figure={`+${formatPoints(points)}`}
        onPress={() => {
          onClose();
          openEvent(event);
        }}
      >
        {!!reason && (
          <Text variant="caption" tone="muted">
            {reason}
          </Text>
        )}
      </RankingRow>
    );
  }

  return (
    <Sheet visible title={name} onClose={onClose}>
      <View style={[styles.spread, styles.wrap]}>
        <View style={[styles.spread, styles.shrink]}>
          {colour && <SchoolMark colour={colour} />}
          <Text tone="secondary" style={styles.shrink}>
            {dotted(school, grade)}
          </Text>
        </View>
        <Text variant="headline" tabular>
          {pointsText(sumShares(lines.map(({ share }) => share)), t)}
        </Text>
      </View>
      {teamShares(view, lines).map(({ own, team }, index) => (
        <View key={index} style={styles.list}>
          <Meter share={own / team} colour={colour} height={10} />
          <View style={[styles.spread, styles.wrap]}>
            <Text variant="label" style={styles.shrink}>
              {t('mvp.teamShare', { percent: Math.max(1, Math.round((own / team) * 100)) })}
            </Text>
            <Text variant="caption" tone="secondary" tabular>
              {t('mvp.teamShareDetail', { own: formatPoints(own), team: pointsText(team, t) })}
            </Text>
          </View>
        </View>
      ))}
      <View style={styles.list}>{lines.map(lineRow)}</View>
      <Button
        variant="plain"
        label={t('mvp.athletePage')}
        onPress={() => {
          onClose();
          navigation.navigate('Athlete', { meetId: view.meet.id, athleteId });
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spread: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap', justifyContent: 'space-between' },
  shrink: { flexShrink: 1 },
  list: { gap: spacing.sm },
});
