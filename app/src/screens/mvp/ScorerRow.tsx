import { formatPoints } from '@tfr/rules';
import type { ReactElement } from 'react';
import { RankingRow } from '../../components';
import { useIsFollowed } from '../../hooks/useFollows';
import { t } from '../../i18n';
import { sentence } from '../../utils/wording';
import type { ScorerProps } from './scorer';
import { SplitBar } from './SplitBar';

export function ScorerRow({ scorer, sort, most, onPress }: ScorerProps): ReactElement {
  const followed = useIsFollowed(scorer.school);
  return (
    <RankingRow
      label={sentence(scorer.label, followed && t('schools.followed'))}
      place={scorer.rank}
      tied={scorer.tied}
      medal
      followed={followed}
      colour={scorer.school?.colour}
      title={scorer.name}
      detail={scorer.detail}
      figure={formatPoints(scorer[sort])}
      onPress={onPress}
    >
      <SplitBar points={scorer} most={most} withTotal={sort !== 'total'} />
    </RankingRow>
  );
}
