import { findById } from '@tfr/rules';
import { SEARCH_GROUPS, type Searchable, type SearchGroup } from '@tfr/rules/search';
import { dequal } from 'dequal';
import type { Edit, StoredMeet } from '../meets/edits';
import type { Db, SearchTermsTable } from './schema';
import { searchLines } from './search-terms';

// Well inside both engines' limits on parameters.
const LINES_PER_STATEMENT = 2_000;

async function inBatches<T>(items: T[], write: (batch: T[]) => Promise<unknown>): Promise<void> {
  for (let start = 0; start < items.length; start += LINES_PER_STATEMENT) {
    await write(items.slice(start, start + LINES_PER_STATEMENT));
  }
}

function linesOf(stored: StoredMeet, kind: SearchGroup, id: string): SearchTermsTable[] {
  const item = findById<Searchable[SearchGroup][number]>(stored[kind], id);
  return item ? searchLines(stored.meet, kind, item) : [];
}

/** A draft is never in the index. Edits that rename nothing, such as a save of marks, run no statement. */
export async function writeSearchTerms(
  trx: Db,
  before: StoredMeet,
  after: StoredMeet,
  edits: Edit[],
): Promise<void> {
  const { meet } = after;
  if (!meet.published) return;
  const isAllNew = !before.meet.published || before.meet.startDate !== meet.startDate;

  for (const kind of SEARCH_GROUPS) {
    const changedIds = edits
      .filter((edit) => edit.kind === kind)
      .map(({ id }) => id)
      .filter((id) => isAllNew || !dequal(linesOf(before, kind, id), linesOf(after, kind, id)));
    const ids = isAllNew ? [...new Set([...changedIds, ...after[kind].map(({ id }) => id)])] : changedIds;
    await inBatches(ids, (batch) =>
      trx
        .deleteFrom('search_terms')
        .where('meet_id', '=', meet.id)
        .where('kind', '=', kind)
        .where('id', 'in', batch)
        .execute(),
    );
    await inBatches(
      ids.flatMap((id) => linesOf(after, kind, id)),
      (batch) => trx.insertInto('search_terms').values(batch).execute(),
    );
  }
}
