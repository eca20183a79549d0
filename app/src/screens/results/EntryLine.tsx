import type { Entry, Roster } from '@tfr/rules';
import { memo, type ReactElement } from 'react';
import { RankingRow } from '../../components';
import { dotted, sentence } from '../../utils/wording';
import { competitorWording } from './competitorWording';

interface EntryLineProps {
  entry: Entry;
  roster: Roster;
  /** Its heat and lane, in words. They stand where the mark will, so that a lane is never taken for a place. */
  position: string;
}

export const EntryLine = memo(function EntryLine({ entry, roster, position }: EntryLineProps): ReactElement {
  const { name, school, grade, colour, runners } = competitorWording(entry, roster);
  return (
    <RankingRow
      label={sentence(name, school, runners, position)}
      place={null}
      colour={colour}
      title={name}
      detail={dotted(school, grade, runners)}
      figureDetail={position}
    />
  );
});
