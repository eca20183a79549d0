import type { ImportChoices, ImportPreview } from '@tfr/contract';
import { planImport, type ImportPlan, type TimingFile } from '@tfr/timing-files';
import { createHash } from 'node:crypto';
import type { Change, ChangeContext } from '../change';
import { applyEdits, type Edit, type StoredMeet } from '../edits';
import { replaceEntries } from './entries';
import { markUnofficial, reopenEvent } from './event-status';
import { recall, remember } from './import-notes';
import { putRows } from './save-rows';
import { putSetup } from './setup-items';

export const fingerprint = (content: string | Uint8Array): string =>
  createHash('sha256').update(content).digest('base64url');

export function planFile(
  stored: StoredMeet,
  file: TimingFile,
  choices: ImportChoices,
  { now, newId }: Pick<ChangeContext, 'now' | 'newId'>,
): { preview: ImportPreview; change: Change } {
  const plan = planImport({
    ...choices,
    file,
    meet: stored,
    recall: (key) => recall(stored, key),
    now,
    newId,
  });
  const preview = { id: fingerprint(JSON.stringify(plan.preview)), ...plan.preview };
  return { preview, change: inTurn(changesOf(plan)) };
}

/** An import goes through the same changes, and so the same checks, as typing does. */
function changesOf({ setup, results, remembered }: ImportPlan): Change[] {
  return [
    ...results.flatMap(({ eventId, reopen }) => (reopen ? reopenEvent(eventId) : [])),
    ...putSetup(setup),
    ...results.flatMap(({ eventId, rows, deleteIds, entries, isComplete }) => [
      putRows(eventId, {
        rows: rows.map((row) => ({ ...row, athleteId: row.athleteId ?? undefined })),
        deleteIds,
      }),
      ...(entries
        ? [
            replaceEntries(eventId, {
              entries: entries.map((entry) => ({ ...entry, athleteId: entry.athleteId ?? undefined })),
            }),
          ]
        : []),
      ...(isComplete ? [markUnofficial(eventId)] : []),
    ]),
    remember(remembered),
  ];
}

const inTurn =
  (changes: Change[]): Change =>
  (original, context) => {
    let stored = original;
    return changes.flatMap((change): Edit[] => {
      const edits = change(stored, context);
      stored = applyEdits(stored, edits);
      return edits;
    });
  };
