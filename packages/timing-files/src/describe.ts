import { markOf, measureOfDiscipline, readDiscipline } from '@tfr/rules';
import type { FileEvent, FileRow, TimingFile } from './model';
import { markOrNone } from './text/marks';

/** What `read FILE` prints: official marks and statuses, with null for what a row lacks. */
export function describeFile({ events, ...rest }: TimingFile): object {
  return { events: events.map(describeEvent), ...rest };
}

function describeEvent({ name, wind, rows, ...rest }: FileEvent): object {
  const measure = measureOfDiscipline(readDiscipline(name));
  const describeRow = ({ place, first, last, school, mark: typed, code, ...details }: FileRow): object => {
    const { text, status } = markOrNone(typed, measure) ?? markOf(typed, 'distance');
    const hasMark = status === 'ok';
    return {
      place: place ?? null,
      first,
      last,
      school,
      markText: hasMark ? text : null,
      status,
      code: hasMark ? undefined : code || text || undefined,
      raw: hasMark ? typed : undefined,
      ...details,
    };
  };
  return {
    name,
    wind: wind ?? null,
    ...rest,
    rows: rows.filter(({ mark }) => mark).map(describeRow),
    pending: rows.filter(({ mark }) => !mark).map(describeRow),
  };
}
