import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers withhold `crypto.randomUUID` from a page served over plain HTTP. */
export function newId(): string {
  const nibbles = [...getRandomValues(new Uint8Array(36))].map((byte) => byte & 15);
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot: string, index: number) => {
    const nibble = nibbles[index] ?? 0;
    return (slot === 'x' ? nibble : 8 + (nibble & 3)).toString(16);
  });
}
