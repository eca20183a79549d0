import type { BodyOf } from '@tfr/contract';
import type { ApiClient } from '@tfr/contract/client';
import { randomUUID } from 'node:crypto';

type EventFields = Partial<BodyOf<'POST /meets/:id/events'>>;

const FIRST_NAMES = ['Ada', 'Bea', 'Cleo', 'Dora', 'Eve', 'Faye', 'Gwen', 'Hope'];
const SURNAMES = ['Moss', 'Reed', 'Stone', 'Vale', 'Wren', 'York', 'Nash', 'Pike'];
const SCHOOLS = ['Alder High', 'Birch Academy', 'Cedar Prep'];

/**
 * A draft that scores 10-8-6, with one event. Its athletes wear bibs from 101 and take the three schools in
 * turn; the first `entered` of them are on the start list, eight to a heat.
 */
export async function meetForEntry(api: ApiClient, event: EventFields, { entered = 3, size = 8 } = {}) {
  const [meetId, sessionId, eventId] = [randomUUID(), randomUUID(), randomUUID()];
  const day = '2031-05-16';
  const schools = SCHOOLS.map((name) => ({ id: randomUUID(), name }));
  const athletes = Array.from({ length: size }, (_, index) => {
    const round = Math.floor(index / 8);
    const [first, last] = [FIRST_NAMES[index % 8]!, `${SURNAMES[index % 8]}${round ? ` ${round + 1}` : ''}`];
    const schoolId = schools[index % 3]!.id;
    return { id: randomUUID(), schoolId, first, last, gender: 'women' as const, bib: String(101 + index) };
  });
  const addEvent = async (fields: EventFields) => {
    const usual = { name: '100m', gender: 'women', kind: 'track', scheduledAt: `${day}T18:00:00Z` } as const;
    return (await api('POST /meets/:id/events', { id: meetId, body: { ...usual, sessionId, ...fields } })).id;
  };

  await api('POST /meets', {
    body: {
      ...{ id: meetId, name: 'Valley Invitational', level: 'high_school', venue: 'Alder Stadium' },
      ...{ lat: 40, lng: -105, timeZone: 'America/Denver', startDate: day, endDate: day },
      scoringPlaces: [10, 8, 6],
    },
  });
  const sessions = [{ id: sessionId, day, name: 'Finals' }];
  await api('POST /meets/:id/setup', { id: meetId, body: { sessions, schools, athletes } });
  await addEvent({ ...event, id: eventId });
  const entries = athletes
    .slice(0, entered)
    .map(({ id }, index) => ({ athleteId: id, heat: Math.floor(index / 8) + 1, lane: (index % 8) + 1 }));
  await api('PUT /events/:id/entries', { id: eventId, body: { entries } });

  /** The server's rows in result order, as "1 Ada 10.41", or with `field` in place of the mark. */
  async function stored(
    field: 'markText' | 'points' | 'wind' | 'multiPoints' = 'markText',
    id: string = eventId,
  ) {
    const { rows, athletes: named } = await api('GET /events/:id/results', { id });
    const nameOf = (athleteId: string | null) => named.find((each) => each.id === athleteId)?.first;
    return rows.map(
      (row) => `${row.place ?? '-'} ${nameOf(row.athleteId) ?? row.relay?.letter} ${row[field]}`,
    );
  }
  return { meetId, eventId, schools, athletes, addEvent, stored };
}
