import { firstMileOf, placesGained } from '@tfr/rules';
import { memo, type ReactElement } from 'react';
import { StatCells, Text } from '../../components';
import { t } from '../../i18n';
import { MISSING, ordinal, sentence, spokenStats } from '../../utils/wording';
import { ResultLine, type ResultLineProps } from '../results/ResultLine';
import { splitName } from './raceWording';

interface RunnerLineProps extends ResultLineProps {
  /** The race's splits, so that every runner has the same columns. */
  miles: number[];
}

/** A result with each split, the runner's place there, and the places gained since the first mile. */
export const RunnerLine = memo(function RunnerLine({ miles, ...line }: RunnerLineProps): ReactElement {
  const { row } = line;
  const stats = miles.map((mile) => {
    const split = row.splits?.find((each) => each.mile === mile);
    return {
      label: splitName(mile, t),
      value: split?.elapsedText ?? MISSING,
      detail: split?.placeAtSplit ? ordinal(split.placeAtSplit, t) : undefined,
    };
  });
  const gained = placesGained(row, firstMileOf(miles));
  const change = gained === null ? undefined : gained > 0 ? 'gained' : gained < 0 ? 'lost' : 'held';
  const count = Math.abs(gained ?? 0);

  return (
    <ResultLine
      {...line}
      spoken={sentence(spokenStats(stats), change && t(`race.spokenChange.${change}`, { count }))}
      figureDetail={
        !!change && (
          <Text variant="caption" weight={600} tone={TONES[change]} tabular>
            {t(`race.change.${change}`, { count })}
          </Text>
        )
      }
    >
      {miles.length > 0 && <StatCells stats={stats} />}
    </ResultLine>
  );
});

const TONES = { gained: 'accentText', lost: 'error', held: 'muted' } as const;
