import type { AnswerOf, HistoryStep } from '@tfr/contract';
import { groupBy } from '@tfr/rules';
import type { SelectQueryBuilder } from 'kysely';
import type { StoredRow } from '../meets/edits';
import type { Db, Tables } from './schema';

const STEPS_PER_PAGE = 30;

const linesOf = (db: Db, eventId: string): SelectQueryBuilder<Tables, 'changes', object> =>
  db
    .selectFrom('changes')
    .where('event_id', '=', eventId)
    .where((line) => line('kind', '=', 'rows').or('new_status', 'is not', null));

/** The steps that changed an event's rows or status before the version `before`, newest first. */
export async function readHistory(
  db: Db,
  eventId: string,
  before = Number.MAX_SAFE_INTEGER,
): Promise<AnswerOf<'GET /events/:id/history'>> {
  const earlier = linesOf(db, eventId).where('version', '<', before).orderBy('version', 'desc');
  const versions = await earlier
    .select(['version', 'at'])
    .distinct()
    .limit(STEPS_PER_PAGE + 1)
    .execute();
  const page = versions.slice(0, STEPS_PER_PAGE);
  const lines = await earlier
    .select(['kind', 'version', 'data', 'previous', 'new_status'])
    .where('version', '>=', page.at(-1)?.version ?? before)
    .execute();

  const linesByVersion = groupBy(lines, (line) => line.version);
  const steps = page.map(({ version, at }): HistoryStep => {
    const ofStep = linesByVersion.get(version) ?? [];
    return {
      version,
      at,
      status: ofStep.find((line) => line.new_status)?.new_status ?? undefined,
      rows: ofStep
        .filter((line) => line.kind === 'rows')
        .map((line) => ({ before: pastRow(line.previous), after: pastRow(line.data) })),
    };
  });
  return { steps, more: versions.length > page.length };
}

/** The event's rows just after a step of its history. Undefined when `version` is no such step. */
export async function readRowsAt(db: Db, eventId: string, version: number): Promise<StoredRow[] | undefined> {
  const lines = await linesOf(db, eventId)
    .select(['kind', 'id', 'version', 'data'])
    .where('version', '<=', version)
    .orderBy('version')
    .execute();
  if (lines.at(-1)?.version !== version) return undefined;
  const latest = new Map(lines.filter((line) => line.kind === 'rows').map(({ id, data }) => [id, data]));
  return [...latest.values()].flatMap((data) => (data === null ? [] : [JSON.parse(data) as StoredRow]));
}

const pastRow = (json: string | null): HistoryStep['rows'][number]['after'] =>
  json === null ? null : { ...JSON.parse(json), imported: undefined };
