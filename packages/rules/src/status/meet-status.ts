import type { Day, Meet } from '../model/entered';
import type { MeetStatus, MeetView } from '../model/view';

/** How far a meet's results have come, whatever the date. */
export type MeetProgress = 'no_marks' | 'under_way' | 'all_official';

export function meetProgress({ events, results }: Pick<MeetView, 'events' | 'results'>): MeetProgress {
  if (!events.some((event) => results[event.id]?.rows.length)) return 'no_marks';
  return events.every((event) => event.status === 'official') ? 'all_official' : 'under_way';
}

/** `today` is the day at the venue. */
export function meetStatus(
  meet: Pick<Meet, 'published' | 'endDate'>,
  progress: MeetProgress,
  today: Day,
): MeetStatus {
  if (!meet.published) return 'draft';
  if (progress === 'all_official' || today > meet.endDate) return 'final';
  return progress === 'under_way' ? 'live' : 'upcoming';
}
