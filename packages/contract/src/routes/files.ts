import { z } from 'zod';
import { LIMITS } from '../limits';
import { text, version } from '../schemas/fields';
import type { RouteTable } from './route';

const EXPORTS = ['results', 'team-scores'] as const;

const importRequest = z.object({
  file: z.base64("Must be the file's bytes in base64"),
  answers: z.record(z.string(), z.string()).default({}).describe("Option ids, by the preview's question ids"),
  official: z
    .enum(['reopen', 'leave'])
    .optional()
    .describe('Answers for every official event that would change'),
  keepMarks: z.boolean().default(false).describe('Keep saved marks that the file no longer has'),
  overwrite: z.boolean().default(false).describe('Let the file replace what was changed by hand'),
});

const question = z.object({
  id: z.string(),
  text: z.string(),
  options: z.array(z.object({ id: z.string(), label: z.string() })),
  answer: z.string().optional(),
});

const previewLine = z.object({
  /** `kept`: the meet differs from the file here, and stays as it is. */
  kind: z.enum(['added', 'changed', 'removed', 'kept', 'note']),
  what: z.enum(['result', 'entry', 'event', 'athlete', 'school']),
  event: z.string().optional(),
  text: z.string(),
});

const preview = z.object({
  id: z.string().describe('The same for as long as the import would do the same'),
  format: z.string(),
  counts: z.array(previewLine.pick({ kind: true, what: true }).extend({ count: z.int() })),
  lines: z.array(previewLine).describe('Cut short for a very large file, additions first; `counts` is whole'),
  problems: z.array(z.object({ line: z.int(), message: z.string() })),
  problemCount: z.int(),
  questions: z.array(question),
});

export type ImportChoices = Omit<z.output<typeof importRequest>, 'file'>;
export type ImportQuestion = z.infer<typeof question>;
export type PreviewLine = z.infer<typeof previewLine>;
export type ImportPreview = z.infer<typeof preview>;

export const fileRoutes = {
  'POST /meets/:id/import/preview': {
    summary: 'What importing a timing file would change, and what it needs to ask. Nothing is saved',
    access: 'timer',
    body: importRequest,
    answer: preview,
  },
  'POST /meets/:id/import': {
    summary: 'Import a timing file, whole or not at all. An open question is a 409',
    access: 'timer',
    body: importRequest.extend({
      previewId: z
        .string()
        .optional()
        .describe('Save only if the import still does what this preview showed'),
      name: text(LIMITS.noteLength).optional().describe("The file's name"),
      unlessSeen: z
        .boolean()
        .optional()
        .describe('Do nothing if the last import under this name had these bytes'),
    }),
    answer: preview.extend({ version }),
  },
  'GET /meets/:id/export': {
    summary: "A meet's results or team scores as CSV",
    access: 'public',
    query: z.object({ table: z.enum(EXPORTS).default('results') }),
  },
} satisfies RouteTable;
