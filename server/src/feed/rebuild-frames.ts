import { epochOf, newEpochVersion } from '@tfr/contract/feed';
import { groupBy } from '@tfr/rules';
import { nextState, type MeetState } from '../meets/meet-state';
import { readChanges, readUndoing } from '../store/read-meet';
import type { Db } from '../store/schema';
import { patchFrame, type Frame } from './frames';

const VERSIONS_REBUILT = 50;

/** The log starts at an epoch's first change. */
export const earliestRebuilt = ({ version }: MeetState): number =>
  Math.max(version - VERSIONS_REBUILT, newEpochVersion(epochOf(version) * 1000) + 1);

/** The frames that led up to this version, by winding the meet back and playing its log again. */
export async function rebuildFrames(db: Db, meet: MeetState): Promise<Frame[]> {
  const from = earliestRebuilt(meet);
  const edits = await readChanges(db, meet.id, from, meet.version);
  let state = nextState(meet, await readUndoing(db, meet.id, from, edits), from);
  return [...groupBy(edits, (edit) => edit.version)].map(([version, ofVersion]) => {
    const before = state;
    state = nextState(before, ofVersion, version);
    return patchFrame(before, state);
  });
}
