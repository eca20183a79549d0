import { ascending, type EventStatus, type Gender, type MeetEvent } from '@tfr/rules';

export type ResultGroup = 'running' | 'official' | 'waiting';

const GROUP_OF: Record<EventStatus, ResultGroup> = {
  in_progress: 'running',
  unofficial: 'running',
  official: 'official',
  scheduled: 'waiting',
};

const lastPosted = (event: MeetEvent): string => event.correctedAt ?? event.publishedAt ?? '';

/** What is running, then what was last made official, then the rest, each after its group's name. */
export function resultGroups(events: MeetEvent[], gender: Gender | undefined): (ResultGroup | MeetEvent)[] {
  if (events.every((event) => event.status === 'scheduled')) return [];
  const shown = events.filter((event) => !gender || event.gender === gender || event.gender === 'mixed');
  return (['running', 'official', 'waiting'] as const).flatMap((group) => {
    const members = shown.filter((event) => GROUP_OF[event.status] === group);
    if (group === 'official') members.sort((a, b) => ascending(lastPosted(b), lastPosted(a)));
    return members.length ? [group, ...members] : [];
  });
}
