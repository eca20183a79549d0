import { diffMeet, type FeedMessage } from '@tfr/contract/feed';
import { itemCount } from '../meets/limits';
import type { MeetState } from '../meets/meet-state';

/** Past this, the compressed snapshot is the cheaper way to learn of a change. */
const MAX_PATCH_BYTES = 128 * 1024;
/** More cannot fit in that, since each has two ids, so their patch is not even worked out. */
const MOST_NEW_ITEMS = 2_000;

/** One version's message, encoded once for every listener. */
export interface Frame {
  version: number;
  bytes: Buffer;
}

export const encode = (message: FeedMessage): Buffer =>
  Buffer.from(`id: ${message.version}\ndata: ${JSON.stringify(message)}\n\n`);

export const reloadFrame = (version: number): Frame => ({
  version,
  bytes: encode({ type: 'reload', version }),
});

export function patchFrame(before: MeetState, { entered, view, version }: MeetState): Frame {
  if (itemCount(entered) - itemCount(before.entered) > MOST_NEW_ITEMS) return reloadFrame(version);
  const bytes = encode(diffMeet(before.view, view));
  return bytes.length > MAX_PATCH_BYTES ? reloadFrame(version) : { version, bytes };
}

export const joined = (frames: Frame[]): Buffer => Buffer.concat(frames.map(({ bytes }) => bytes));
