import { oncePer, schoolKey, type Instant, type School } from '@tfr/rules';
import { persistedStore } from '../services/storage/persistedStore';

export interface Follow {
  schoolName: string;
  lastSchoolId: string;
  followedAt: Instant;
}

type Named = Pick<School, 'id' | 'name'>;

const useStore = persistedStore<{ follows: Follow[] }>({
  name: 'follows',
  version: 1,
  initial: { follows: [] },
  perServer: true,
});

const keysOf = oncePer(
  (follows: Follow[]) => new Set(follows.map(({ schoolName }) => schoolKey(schoolName))),
);

const includes = (follows: Follow[], name: string): boolean =>
  follows.length > 0 && keysOf(follows).has(schoolKey(name));

function toggle({ id, name }: Named): void {
  useStore.setState(({ follows }) => ({
    follows: includes(follows, name)
      ? follows.filter(({ schoolName }) => schoolKey(schoolName) !== schoolKey(name))
      : [...follows, { schoolName: name, lastSchoolId: id, followedAt: new Date().toISOString() }],
  }));
}

interface Follows {
  follows: Follow[];
  isFollowing: (name: string) => boolean;
  toggle: (school: Named) => void;
}

/** The schools followed on this device. Each meet has its own ids, so they are known by name. */
export function useFollows(): Follows {
  const follows = useStore((state) => state.follows);
  return { follows, isFollowing: (name) => includes(follows, name), toggle };
}

export const useIsFollowed = (school: Named | undefined): boolean =>
  useStore(({ follows }) => school !== undefined && includes(follows, school.name));
