import { findById, type ResultRow } from '@tfr/rules';
import { useCallback, useState } from 'react';

interface OpenRow {
  /** As it now stands, and undefined once it is deleted. */
  row: ResultRow | undefined;
  open: (row: ResultRow) => void;
  close: () => void;
}

/** The row whose sheet is open. */
export function useOpenRow(rows: ResultRow[]): OpenRow {
  const [id, setId] = useState<string>();
  const open = useCallback((row: ResultRow) => setId(row.id), []);
  return { row: id ? findById(rows, id) : undefined, open, close: () => setId(undefined) };
}
