import { findById, isScoring, scoringProgress, type Gender, type MeetView, type Standing } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, EmptyState, List, RowSurface } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { useDivision } from '../meet/useDivision';
import { isComplete, ScoringProgressBar } from './ScoringProgressBar';
import { StandingLine } from './StandingLine';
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
  const { meet } = view;
  const scoring = view.events.filter((event) => event.gender === gender && isScoring(event));
  const [division, divisionChips] = useDivision(meet.id, scoring);
  const progress = scoringProgress(view, { gender, division });
  const table = teamTable(view, gender, division);
  const mostPoints = table[0]?.points ?? 0;
  const scope = { meetId: meet.id, gender, division: division ?? undefined };
  const isUnscored = progress.scoringEvents === 0 && view.events.length > 0;

  const renderItem = ({ item }: { item: Standing }): ReactElement => (
    <StandingLine
      {...item}
      meetId={meet.id}
      gender={gender}
      school={findById(view.schools, item.schoolId)}
      tied={sharesPlace(item, table)}
      medal={isComplete(progress)}
      gap={gapWording(item, table, t)}
      mostPoints={mostPoints}
    />
  );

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
          {divisionChips}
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
