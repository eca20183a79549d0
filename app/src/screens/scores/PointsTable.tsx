import {
  divisionsIn,
  findById,
  formatPoints,
  isScoring,
  scoringProgress,
  type Gender,
  type MeetView,
  type Standing,
} from '@tfr/rules';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, EmptyState, List, Meter, RankingRow, RowSurface } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { pointsText, sentence } from '../../utils/wording';
import { placeWording } from '../results/competitorWording';
import { isComplete, ScoringProgressBar } from './ScoringProgressBar';
import { gapWording, sharesPlace, teamTable } from './teamTable';

interface PointsTableProps {
  view: MeetView;
  gender: Gender;
  /** Scrolls with the table, above it. */
  toggle: ReactElement;
}

/** The team race of a track meet, where the most points win. */
export function PointsTable({ view, gender, toggle }: PointsTableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { standings, meet } = view;
  const divisions = divisionsIn(view.events.filter((event) => event.gender === gender && isScoring(event)));
  const [chosen, setDivision] = useState<string | null>(null);
  const division = divisions.includes(chosen) ? chosen : (divisions[0] ?? null);
  const progress = scoringProgress(view, { gender, division });
  const table = useMemo(() => teamTable({ standings }, gender, division), [standings, gender, division]);
  const mostPoints = table[0]?.points ?? 0;
  const scope = { meetId: meet.id, gender, division: division ?? undefined };
  const isUnscored = progress.scoringEvents === 0 && view.events.length > 0;

  function renderItem({ item }: { item: Standing }): ReactElement {
    const { name = '', colour } = findById(view.schools, item.schoolId) ?? {};
    const tied = sharesPlace(item, table);
    const gap = gapWording(item, table, t);
    return (
      <RankingRow
        label={sentence(placeWording({ place: item.place, tied }, t), name, pointsText(item.points, t), gap)}
        place={item.place}
        tied={tied}
        medal={isComplete(progress)}
        title={name}
        detail={gap}
        figure={formatPoints(item.points)}
        onPress={() => navigation.navigate('TeamScoreDetail', { ...scope, schoolId: item.schoolId })}
      >
        {item.points > 0 && <Meter share={item.points / mostPoints} colour={colour} />}
      </RankingRow>
    );
  }

  const share = mostPoints > 0 && (
    <Chip
      icon="share-outline"
      label={t('common.share')}
      onPress={() => navigation.navigate('Share', { ...scope, card: 'standings' })}
    />
  );
  return (
    <List
      data={progress.scoredEvents > 0 ? table : []}
      // By position: when teams swap places, the reader's view stays where it is.
      keyExtractor={(_, index) => String(index)}
      renderItem={renderItem}
      header={
        <>
          {toggle}
          {divisions.length > 1 && (
            <ChipRow
              label={t('scores.division')}
              options={divisions.map((value) => ({ value, label: value ?? t('scores.noDivision') }))}
              value={division}
              onChange={setDivision}
            />
          )}
          {progress.scoringEvents > 0 && (
            <RowSurface>
              <ScoringProgressBar progress={progress} action={share} />
            </RowSurface>
          )}
        </>
      }
      empty={
        <EmptyState
          icon="trophy-outline"
          title={t(isUnscored ? 'scores.noTeamsTitle' : 'common.noResults')}
          message={t(isUnscored ? 'scores.noTeamsHint' : 'scores.emptyHint')}
        />
      }
    />
  );
}
