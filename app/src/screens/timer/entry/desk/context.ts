import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import type { Draft } from '../../../../services/outbox/model';
import type { Cursor } from './cursor';
import type { Desk } from './desk';
import type { EntrySheet } from './entrySheet';

export const DeskContext = createContext<{ desk: Desk; cursor: Cursor } | null>(null);

export function useDesk(): { desk: Desk; cursor: Cursor } {
  const context = useContext(DeskContext);
  if (!context) throw new Error('useDesk needs a DeskContext');
  return context;
}

export function useSheet(): EntrySheet {
  const { desk } = useDesk();
  return useStore(desk.outbox.store, () => desk.sheet);
}

/** Renders again for this one draft, so that a keystroke costs one field and not the sheet. */
export function useDraft(slot: string): Draft['fields'] | undefined {
  const { desk } = useDesk();
  return useStore(desk.outbox.store, ({ drafts }) => drafts[desk.draftId(slot)]?.fields);
}

/** A ref for a field that the cursor can move to by `key`. */
export function useCursorStop(key: string): RefObject<TextInput | null> {
  const { cursor } = useDesk();
  const input = useRef<TextInput>(null);
  useEffect(() => (input.current ? cursor.attach(key, input.current) : undefined), [cursor, key]);
  return input;
}
