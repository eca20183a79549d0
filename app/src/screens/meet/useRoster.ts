import type { Roster } from '@tfr/rules';
import { useMemo } from 'react';

/** The part of a meet that names people. It outlasts new marks, so rows that take it need not redraw. */
export const useRoster = ({ athletes, schools }: Roster): Roster =>
  useMemo(() => ({ athletes, schools }), [athletes, schools]);
