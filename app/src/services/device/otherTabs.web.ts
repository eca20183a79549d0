/** Tells what other tabs store, so that this one does not write its older state over it. */
export function watchOtherTabs(onWrite: (key: string, value: string | null) => void): () => void {
  const listener = ({ key, newValue }: StorageEvent): void => void (key && onWrite(key, newValue));
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
