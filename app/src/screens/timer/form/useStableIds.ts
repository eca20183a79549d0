import { useState } from 'react';
import { newId } from '../../../utils/newId';

/** One id for each key while the form is open, so that a repeated save makes no twin. */
export function useStableIds(): (key: string) => string {
  const [idFor] = useState(() => {
    const ids = new Map<string, string>();
    return (key: string): string => {
      const id = ids.get(key) ?? newId();
      ids.set(key, id);
      return id;
    };
  });
  return idFor;
}
