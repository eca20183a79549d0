import { newEntry } from '@tfr/contract';
import {
  competitorKey,
  competitorName,
  definedFields,
  type Entry,
  type MeetEvent,
  type Roster,
} from '@tfr/rules';
import { dequal } from 'dequal';
import { readEach } from '../text/problems';
import type { Named } from './competitors';
import { hasResult } from './incoming-rows';
import type { MergedRows } from './merge-rows';
import { checked, type Planning } from './planning';

/** Those with no result yet join the start list. `replacedHeats` lose the entrants that the file lacks. */
export function mergeEntries(
  planning: Planning,
  event: MeetEvent,
  named: Named[],
  replacedHeats: Set<number | undefined>,
  roster: Roster,
): { entries?: Entry[]; lines: MergedRows['lines'] } {
  const held = planning.input.meet.entries[event.id] ?? [];
  const entries = new Map(held.map((entry) => [competitorKey(entry), entry]));
  const lines: MergedRows['lines'] = [];
  const tell = (kind: 'added' | 'changed' | 'removed', entry: Entry): void => {
    const draw = [entry.heat && `heat ${entry.heat}`, entry.lane && `lane ${entry.lane}`];
    lines.push({ kind, text: [competitorName(entry, roster), ...draw].filter(Boolean).join(', ') });
  };

  readEach(named, planning.problems, ({ source, competitor }) => {
    const old = entries.get(competitorKey(competitor));
    if (!old && hasResult(source)) return;
    const isDrawn = source.lane !== undefined || (source.heat !== undefined && source.heat !== old?.heat);
    const entry = definedFields({
      ...(old && !competitor.relay?.athleteIds.length ? old : { ...old, ...competitor }),
      ...(isDrawn && { heat: source.heat ?? old?.heat, lane: source.lane }),
      id: old?.id ?? planning.input.newId(),
    });
    if (dequal(entry, old)) return;
    entries.set(competitorKey(entry), checked(newEntry, entry));
    tell(old ? 'changed' : 'added', entry);
  });

  const inFile = new Set(named.map(({ competitor }) => competitorKey(competitor)));
  for (const [key, entry] of entries) {
    if (inFile.has(key) || entry.heat === undefined || !replacedHeats.has(entry.heat)) continue;
    entries.delete(key);
    tell('removed', entry);
  }
  return { entries: lines.length ? [...entries.values()] : undefined, lines };
}
