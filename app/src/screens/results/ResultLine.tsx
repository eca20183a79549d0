import { findById, formatWind, markLabel, type RecordBreak, type ResultRow, type Roster } from '@tfr/rules';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Box, RankingRow, Text } from '../../components';
import { useIsFollowed } from '../../hooks/useFollows';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { dotted, pointsText, sentence } from '../../utils/wording';
import { AttemptSeries } from './AttemptSeries';
import { competitorWording, placeWording } from './competitorWording';

// No prop is the event or the meet, which are new with every mark: a row redraws only when it has changed.
export interface ResultLineProps {
  row: ResultRow;
  roster: Roster;
  breaks: RecordBreak[];
  medal: boolean;
  /** In a multi's part, the points shown are those of the combined-events table. */
  isPart?: boolean;
  /** At a cross country meet, where place points count for no team and would be taken for its score. */
  hidesPoints?: boolean;
  /** Its heat or lane, in words. */
  position?: string;
  onPress?: (row: ResultRow) => void;
  /** Under the mark, in place of wind and points. */
  figureDetail?: ReactNode;
  /** Further figures beneath the name, and the words for them. */
  children?: ReactNode;
  spoken?: string;
}

export const ResultLine = memo(function ResultLine(props: ResultLineProps): ReactElement {
  const { row, roster, breaks, medal, isPart, position, figureDetail, children, spoken, onPress } = props;
  const { name, school, grade, colour, runners } = competitorWording(row, roster);
  const followed = useIsFollowed(findById(roster.schools, row.schoolId));
  const wind = row.status === 'ok' && row.wind !== undefined && formatWind(row.wind);
  const records = breaks.map(({ scope }) => t(`common.recordScope.${scope}`));
  const exhibition = row.exhibition && t('results.exhibition');
  const remarks = [runners, row.ineligible && t(`results.ineligible.${row.ineligible}`), row.note].filter(
    Boolean,
  );
  const series = row.attempts?.map(({ mark, tries }) => (tries ? `${mark} ${tries}` : mark)).join(', ');
  const hasBadges = records.length > 0 || exhibition;

  const earned = isPart ? (row.multiPoints ?? 0) : props.hidesPoints ? 0 : row.points;

  const label = sentence(
    placeWording(row, t),
    name,
    school,
    row.status === 'ok' || row.status === 'pending' ? row.markText : t(`results.spokenStatus.${row.status}`),
    wind && t('results.wind', { wind }),
    row.windAided && t('results.windAided'),
    earned > 0 && pointsText(earned, t),
    spoken,
    ...records,
    exhibition,
    position,
    ...remarks,
    followed && t('schools.followed'),
    series && t('results.attempts', { series }),
  );
  const points = earned > 0 && (
    <Text variant="caption" weight={600} tone={isPart ? 'secondary' : 'accentText'} tabular>
      {pointsText(earned, t, 'pts')}
    </Text>
  );

  return (
    <RankingRow
      label={label}
      place={row.place}
      tied={row.tied}
      medal={medal}
      colour={colour}
      followed={followed}
      title={name}
      detail={dotted(school, grade, position)}
      figure={markLabel(row)}
      figureDetail={
        figureDetail ||
        ((wind || points) && (
          <>
            {wind}
            {wind && points && ' · '}
            {points}
          </>
        ))
      }
      footer={!!row.attempts?.length && <AttemptSeries attempts={row.attempts} best={row.markText} />}
      onPress={onPress && (() => onPress(row))}
    >
      {(hasBadges || remarks.length > 0 || children) && (
        <>
          {children}
          {hasBadges && (
            <Box style={styles.badges}>
              {records.map((record, index) => (
                <Badge key={index} tint="record" icon="flash" label={record} />
              ))}
              {exhibition && <Badge label={exhibition} />}
            </Box>
          )}
          {remarks.map((remark, index) => (
            <Text key={index} variant="caption" tone="muted">
              {remark}
            </Text>
          ))}
        </>
      )}
    </RankingRow>
  );
});

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs } });
