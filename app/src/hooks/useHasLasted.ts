import { useEffect, useState } from 'react';

const FIRST_PAINT_MS = 200;

/** Whether the condition has held for this long. */
export function useHasLasted(condition: boolean, ms: number): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition, ms]);
  return condition && lasted;
}

/** False at first, so that work on what is out of sight can wait until the first screenful is on show. */
export const useIsPainted = (): boolean => useHasLasted(true, FIRST_PAINT_MS);
