import type { MeetEvent, Session } from '../model/entered';
import type { MeetView } from '../model/view';
import { groupBy } from '../util/collections';

export interface SessionProgramme extends Session {
  events: MeetEvent[];
}

/** Everything scheduled in each session, in order. */
export function sessionReport(view: Pick<MeetView, 'sessions' | 'events'>): SessionProgramme[] {
  const events = groupBy(view.events, (event) => event.sessionId);
  return view.sessions.map((session) => ({ ...session, events: events.get(session.id) ?? [] }));
}
