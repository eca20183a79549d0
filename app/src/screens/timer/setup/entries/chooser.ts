import type { Competitor, MeetEvent, Roster } from '@tfr/rules';
import type { ReactNode } from 'react';
import type { DraftEntry } from './startList';

export interface ChooserProps {
  event: MeetEvent;
  roster: Roster;
  /** By competitor key. */
  entered: Map<string, DraftEntry>;
  settings: ReactNode;
  onEnter: (competitors: Competitor[]) => void;
  onWithdraw: (competitor: Competitor) => void;
}
