import { partsOf, type MeetEvent, type MeetView } from '@tfr/rules';
import type { ReactElement } from 'react';
import { RaceResults } from '../cross-country/RaceResults';
import { MultiStandings } from '../multi/MultiStandings';
import { TrackFieldResults } from './TrackFieldResults';

/** An event's results, in the form that its kind takes. */
export function EventBody({ view, event }: { view: MeetView; event: MeetEvent }): ReactElement {
  const hasParts = partsOf(event, view.events).length > 0;
  const Body = event.kind === 'xc' ? RaceResults : hasParts ? MultiStandings : TrackFieldResults;
  return <Body key={event.id} view={view} event={event} />;
}
