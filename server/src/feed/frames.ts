import { diffMeet, type FeedMessage } from '@tfr/contract/feed';
import type { MeetState } from '../meets/meet-state';

/** Past this, the compressed snapshot is the cheaper way to learn of a change. */
const MAX_PATCH_BYTES = 128 * 1024;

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

export function patchFrame(before: MeetState, { view, version }: MeetState): Frame {
  const bytes = encode(diffMeet(before.view, view));
  return bytes.length > MAX_PATCH_BYTES ? reloadFrame(version) : { version, bytes };
}

export const joined = (frames: Frame[]): Buffer => Buffer.concat(frames.map(({ bytes }) => bytes));
