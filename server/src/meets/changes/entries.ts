import type { ParsedBody } from '@tfr/contract';
import { competitorKey, definedFields, findById, type Entry, type MeetEvent } from '@tfr/rules';
import { checkRow } from '@tfr/rules/scoring';
import { dequal } from 'dequal';
import { conflict, refuseFaults } from '../../refusal';
import { changedSince, existing, type Change } from '../change';
import { dropFrom, putIn } from '../edits';
import { checkCompetitor, lineName } from './competitors';
import { repeatedIds } from './repeated-ids';

/** An entry names its competitor as a row does: an athlete, or in a relay a school and a letter. */
export const checkEntry = (event: MeetEvent, entry: Entry): { field: string; message: string }[] =>
  checkRow(event, { ...entry, markText: 'DNS' });

export const replaceEntries =
  (eventId: string, { entries: inputs, baseVersion }: ParsedBody<'PUT /events/:id/entries'>): Change =>
  (stored, { itemVersions, newId }) => {
    const event = existing(stored, 'events', eventId);
    const held = stored.entries[eventId] ?? [];
    const heldIds = new Map(held.map((entry) => [competitorKey(entry), entry.id]));
    const entries = inputs.map((input) =>
      definedFields({ ...input, id: input.id ?? heldIds.get(competitorKey(input)) ?? newId() }),
    );
    const isChanged = (entry: Entry): boolean => !dequal(entry, findById(held, entry.id));

    const lastIndex = new Map(entries.map((entry, index) => [competitorKey(entry), index]));
    refuseFaults(
      entries.flatMap((entry, index) => {
        const problems = isChanged(entry)
          ? [...checkCompetitor(entry, stored), ...checkEntry(event, entry)]
          : [];
        if (lastIndex.get(competitorKey(entry)) !== index) {
          problems.push({ field: event.relay ? 'relay' : 'athleteId', message: 'Entered twice' });
        }
        return problems.map(({ field, message }) => ({
          path: `entries.${index}.${field}`,
          subject: lineName('Entry', index, entry, stored),
          message,
        }));
      }),
    );
    refuseFaults(repeatedIds(entries, 'entries'));

    const edits = [
      ...entries.filter(isChanged).map((entry) => putIn('entries', eventId, entry)),
      ...held.filter(({ id }) => !findById(entries, id)).map(({ id }) => dropFrom('entries', eventId, id)),
    ];
    if (edits.length && changedSince(itemVersions.entries[eventId], baseVersion)) {
      throw conflict('stale', `The start list of ${event.name} was changed on another device`);
    }
    return edits;
  };
