import { hashKey, type QueryKey } from '@tanstack/react-query';
import { offlineCache, type Kept } from './offlineCache';

/** A stored read. Those of one `kind` differ only in their `question`. */
export interface AnswerLabel {
  kind: QueryKey;
  question: unknown;
  /** Left out where the answer is the same for everyone. */
  viewerId: string | undefined;
}

const keyOf = ({ kind, question }: AnswerLabel): string => hashKey([kind, question]);

async function read<T>(key: string, viewerId: string | undefined): Promise<Kept<T> | undefined> {
  return (await offlineCache.read(key, viewerId))?.[0] as Kept<T> | undefined;
}

export function keepAnswer(label: AnswerLabel, data: unknown): Promise<void> {
  const stored = { key: keyOf(label), ownerId: label.viewerId, aliases: [hashKey(label.kind)] };
  return offlineCache.write(stored, [{ data, updatedAt: Date.now() }]);
}

export const keptAnswer = <T>(label: AnswerLabel): Promise<Kept<T> | undefined> =>
  read(keyOf(label), label.viewerId);

/** Newest first. */
export async function keptAnswersOfKind<T>({ kind, viewerId }: AnswerLabel): Promise<Kept<T>[]> {
  const labels = (await offlineCache.labels()).filter(({ aliases }) => aliases?.includes(hashKey(kind)));
  const answers = await Promise.all(labels.map(({ key }) => read<T>(key, viewerId)));
  return answers.filter((answer) => answer !== undefined);
}
