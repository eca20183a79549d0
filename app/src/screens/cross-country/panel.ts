import type { EventResults, MeetEvent, MeetView } from '@tfr/rules';
import type { ReactNode } from 'react';

export interface PanelProps {
  view: MeetView;
  race: MeetEvent;
  results: EventResults;
  /** Narrows the panel to one school. */
  schoolId?: string;
  /** Scrolls with the panel, above it. */
  header?: ReactNode;
}
