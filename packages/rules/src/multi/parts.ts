import type { MeetEvent } from '../model/entered';

export const partsOf = (multi: Pick<MeetEvent, 'id'>, events: MeetEvent[]): MeetEvent[] =>
  events.filter((event) => event.parentMultiId === multi.id);
