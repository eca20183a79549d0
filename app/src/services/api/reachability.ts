import { create } from 'zustand';

interface Reachability {
  /** Only a hint, which never stops a request: the server may be on this very machine. */
  onNetwork: boolean;
  /** Whether the latest request was answered. */
  reachable: boolean;
  /** When the server last answered, or when the stored list on show was fetched. */
  answeredAt: number | null;
}

export const reachability = create<Reachability>(() => ({
  onNetwork: true,
  reachable: true,
  answeredAt: null,
}));

export const noteAnswer = (): void => reachability.setState({ reachable: true, answeredAt: Date.now() });
export const noteNoAnswer = (): void => reachability.setState({ reachable: false });
