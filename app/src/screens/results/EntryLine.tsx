import { findById, schoolIdOf, type Entry, type Roster } from '@tfr/rules';
import { memo, type ReactElement } from 'react';
import { Badge, ListRow, SchoolMark } from '../../components';
import { useIsFollowed } from '../../hooks/useFollows';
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
  const followed = useIsFollowed(findById(roster.schools, schoolIdOf(entry, roster)));
  return (
    <ListRow
      label={sentence(name, school, runners, position)}
      leading={colour && <SchoolMark colour={colour} shape="bar" />}
      highlighted={followed}
      title={name}
      detail={dotted(school, grade, runners)}
      trailing={!!position && <Badge label={position} />}
    />
  );
});
