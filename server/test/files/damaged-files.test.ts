import { FileRefused, readTimingText } from '@tfr/timing-files';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { damaged, FIXTURES } from '../../../packages/timing-files/test/fixtures';
import { planFile } from '../../src/meets/changes/import-file';
import { emptyState } from '../../src/meets/meet-state';
import { planVersion } from '../../src/meets/plan-version';

const now = '2040-05-12T12:00:00.000Z';
const days = { startDate: '2040-05-12', endDate: '2040-05-12', timeZone: 'UTC', updatedAt: now };
const EMPTY = emptyState(
  { id: randomUUID(), ...days, scoringPlaces: [5, 3], relayScoringPlaces: null },
  'owner',
  1,
);

/** Imports the text, taking each question's first option. */
function imported(state, text: string) {
  const choices = { answers: {}, keepMarks: false, overwrite: false };
  for (;;) {
    const { preview, change } = planFile(state.entered, readTimingText(text), choices, {
      now,
      newId: randomUUID,
    });
    const open = preview.questions.find(({ answer }) => !answer);
    if (!open) return planVersion(state, [change], { now, always: true }).state;
    expect(choices.answers).not.toHaveProperty([open.id]);
    choices.answers[open.id] = open.options[0].id;
  }
}

it.each(Object.entries(FIXTURES))('whatever is previewed of a damaged %s can also be saved', (_, text) => {
  const clean = imported(EMPTY, text);
  const saves = fc.property(damaged(text), damaged(text), (first, second) => {
    try {
      expect(imported(imported(clean, first), second).version).toBe(clean.version + 2);
    } catch (error) {
      if (!(error instanceof FileRefused)) throw error;
    }
  });
  fc.assert(saves, { seed: 9, numRuns: 60 });
});
