import { createStore, useStore } from 'zustand';
import { countUnsent } from '../services/outbox/changes';
import { currentOutbox } from '../services/outbox/currentOutbox';
import { EMPTY_OUTBOX, type OutboxState } from '../services/outbox/model';
import type { Outbox } from '../services/outbox/outbox';

const nobodys = createStore(() => EMPTY_OUTBOX);

/** The signed-in timer's outbox. */
export const useOutbox = (): Outbox | null => currentOutbox((state) => state.outbox);

export const useOutboxState = <Part>(select: (state: OutboxState) => Part): Part =>
  useStore(useOutbox()?.store ?? nobodys, select);

/** How many rows are on this device and not yet on the server: in an event, in a meet, or in all. */
export const useUnsentCount = (meetId?: string, eventId?: string): number =>
  useOutboxState((state) => countUnsent(state, meetId, eventId));
