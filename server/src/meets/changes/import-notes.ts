import { findById } from '@tfr/rules';
import { put, type Edit, type StoredMeet } from '../edits';

// Ids are unique across meets.
const noteId = ({ meet }: StoredMeet, key: string): string => `${meet.id}|${key}`;

export const recall = (stored: StoredMeet, key: string): string | undefined =>
  findById(stored.importNotes, noteId(stored, key))?.value;

export const remember =
  (notes: Iterable<[key: string, value: string]>): ((stored: StoredMeet) => Edit[]) =>
  (stored) =>
    [...notes].map(([key, value]) => put('importNotes', { id: noteId(stored, key), value }));
