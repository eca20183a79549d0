import type { ImportPreview } from '@tfr/contract';
import { LIMITS } from '@tfr/contract/limits';
import { plainWords } from '@tfr/rules';
import { FileRefused, readTimingFile, resultsCsv, teamScoresCsv } from '@tfr/timing-files';
import { randomUUID } from 'node:crypto';
import type { Handle } from '../http/handle';
import type { Change } from '../meets/change';
import { fingerprint, planFile } from '../meets/changes/import-file';
import { recall, remember } from '../meets/changes/import-notes';
import { conflict, invalid, Refusal } from '../refusal';
import type { Services } from '../services';

// Room for the largest file in base64, and the answers.
const UPLOAD = { bodyLimit: 1.4 * LIMITS.fileBytes };
const NOTHING: ImportPreview = {
  id: '',
  format: '',
  counts: [],
  lines: [],
  problems: [],
  problemCount: 0,
  questions: [],
};

export function fileRoutes(handle: Handle, { meets, now }: Services): void {
  handle(
    'POST /meets/:id/import/preview',
    ({ meet, body: { file, ...choices } }) =>
      withFile(file, async (bytes) => {
        const context = { now: new Date(now()).toISOString(), newId: randomUUID };
        return planFile(meet.entered, await readTimingFile(bytes), choices, context).preview;
      }),
    UPLOAD,
  );

  handle(
    'POST /meets/:id/import',
    ({ meet, body: { file, previewId, name, unlessSeen, ...choices } }) =>
      withFile(file, async (bytes) => {
        const seen: [string, string] = [`file|${name}`, fingerprint(bytes)];
        if (name && unlessSeen && recall(meet.entered, seen[0]) === seen[1])
          return { ...NOTHING, version: meet.version };
        const timingFile = await readTimingFile(bytes);
        let done = NOTHING;
        // Planned under the meet's lock, so that it never overwrites a mark typed meanwhile.
        const importFile: Change = (stored, context) => {
          const { preview, change } = planFile(stored, timingFile, choices, context);
          refuseUnagreed(preview, previewId);
          done = preview;
          return change(stored, context);
        };
        // The timer has been asked about each official event that changes.
        const { version } = await meets.change(meet, [importFile, remember(name ? [seen] : [])], {
          confirmed: true,
        });
        return { ...done, version };
      }),
    UPLOAD,
  );

  handle('GET /meets/:id/export', ({ meet: { view }, query: { table }, reply }) => {
    const words = plainWords(view.meet.name).filter((word) => /^[a-z0-9]+$/.test(word));
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${[...words, table].join('-')}.csv"`)
      .send(table === 'results' ? resultsCsv(view) : teamScoresCsv(view));
  });
}

async function withFile<Answer>(base64: string, use: (bytes: Buffer) => Promise<Answer>): Promise<Answer> {
  const bytes = Buffer.from(base64, 'base64');
  try {
    return await use(bytes);
  } catch (error) {
    if (!(error instanceof FileRefused)) throw error;
    throw bytes.length > LIMITS.fileBytes
      ? new Refusal(413, { message: error.message })
      : invalid('file', error.message);
  }
}

function refuseUnagreed({ id, questions }: ImportPreview, previewId: string | undefined): void {
  if (previewId && previewId !== id) {
    throw conflict('stale', 'The meet has changed since the preview; look it over again');
  }
  const open = questions.find(({ answer }) => answer === undefined);
  if (open) throw conflict('needs_confirmation', open.text);
}
