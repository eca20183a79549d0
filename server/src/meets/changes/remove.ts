import { athleteName, findById, type Competitor, type Entry, type MeetEvent } from '@tfr/rules';
import { conflict, countOf, listOf } from '../../refusal';
import type { Change } from '../change';
import { drop, dropFrom, putIn, type Edit, type EventList, type MeetList, type StoredMeet } from '../edits';

/** Deletes an item with all that depends on it. Deleting what is already gone changes nothing. */
export const removeItem =
  (kind: MeetList, id: string): Change =>
  (stored, { confirmed }) => {
    const item = findById<StoredMeet[MeetList][number]>(stored[kind], id);
    if (!item) return [];
    const name = 'last' in item ? athleteName(item) : 'name' in item ? item.name : item.eventName;

    const isTarget = (ofKind: MeetList, otherId: string | null | undefined): boolean =>
      kind === ofKind && otherId === id;
    const goes = (event: MeetEvent | undefined): boolean =>
      event !== undefined && (isTarget('events', event.id) || isTarget('sessions', event.sessionId));
    const events = stored.events.filter(
      (event) => goes(event) || goes(findById(stored.events, event.parentMultiId)),
    );
    const athletes = stored.athletes.filter(
      (athlete) => isTarget('athletes', athlete.id) || isTarget('schools', athlete.schoolId),
    );

    const lineGoes = (eventId: string, { athleteId, relay }: Competitor): boolean =>
      Boolean(findById(events, eventId) ?? findById(athletes, athleteId)) ||
      isTarget('schools', relay?.schoolId);
    const lineEdits = (list: EventList): Edit[] =>
      Object.entries<Entry[]>(stored[list]).flatMap(([eventId, lines]) =>
        lines.flatMap((line) => {
          if (lineGoes(eventId, line)) return [dropFrom(list, eventId, line.id)];
          const athleteIds = line.relay?.athleteIds.filter((runnerId) => !findById(athletes, runnerId)) ?? [];
          if (!line.relay || athleteIds.length === line.relay.athleteIds.length) return [];
          return [putIn(list, eventId, { ...line, relay: { ...line.relay, athleteIds } })];
        }),
      );

    const lines = [...lineEdits('rows'), ...lineEdits('entries')];
    const dependants = [
      ...events.map((event) => drop('events', event.id)),
      ...athletes.map((athlete) => drop('athletes', athlete.id)),
    ].filter((edit) => !isTarget(edit.kind as MeetList, edit.id));

    refuseOfficial(stored, name, lines);
    if (lines.length && !confirmed) {
      throw conflict(
        'needs_confirmation',
        `Deleting ${name} also deletes ${describe([...dependants, ...lines])}`,
      );
    }
    return [drop(kind, id), ...dependants, ...lines];
  };

function refuseOfficial(stored: StoredMeet, name: string, lines: Edit[]): void {
  const withResults = new Set(lines.filter(({ kind }) => kind === 'rows').map(({ eventId }) => eventId));
  const official = stored.events.filter(({ id, status }) => status === 'official' && withResults.has(id));
  if (!official.length) return;
  const names = listOf(official.map((event) => event.name));
  throw conflict('official', `Deleting ${name} would take official results with it; reopen ${names} first`);
}

function describe(edits: Edit[]): string {
  const deleted = (kind: Edit['kind']): number =>
    edits.filter((edit) => edit.kind === kind && !edit.value).length;
  const counts: [count: number, one: string, many?: string][] = [
    [deleted('events'), 'event'],
    [deleted('athletes'), 'athlete'],
    [deleted('rows'), 'result'],
    [deleted('entries'), 'entry', 'entries'],
    [edits.filter((edit) => edit.value).length, 'relay leg'],
  ];
  return new Intl.ListFormat('en-GB').format(
    counts.filter(([count]) => count).map((count) => countOf(...count)),
  );
}
