import type { TextInput } from 'react-native';
import { createStore } from 'zustand';

export const FINDER = 'finder';

/** Which line the timer is on, and moving the focus between fields that a long list may not have drawn yet. */
export class Cursor {
  readonly store = createStore<{ line?: string; detailsOf?: string }>(() => ({}));
  private readonly inputs = new Map<string, TextInput>();
  private readonly followers = new Set<(key: string) => void>();
  private wanted?: string;
  private found?: string;
  /** Outlasts the highlight, so that a new line can join this one's heat. */
  lastLine?: string;

  attach(key: string, input: TextInput): () => void {
    this.inputs.set(key, input);
    if (this.wanted === key) this.focus(key);
    return () => void (this.inputs.get(key) === input && this.inputs.delete(key));
  }

  /** `reveal` scrolls to a line. */
  onMove(reveal: (key: string) => void): () => void {
    this.followers.add(reveal);
    return () => void this.followers.delete(reveal);
  }

  arriveAt(line: string, scroll: boolean): void {
    this.wanted = undefined;
    this.lastLine = line;
    this.store.setState({ line });
    if (scroll) this.reveal(line);
  }

  moveTo(key: string): void {
    this.focus(key);
    this.reveal(key);
  }

  reveal(line: string): void {
    this.followers.forEach((scrollTo) => scrollTo(line));
  }

  leaveLines(): void {
    this.store.setState({ line: undefined });
    this.focus(FINDER);
  }

  moveToFound(key: string): void {
    this.found = key;
    this.moveTo(key);
  }

  /** To the next line; but back to the finder from the last one, and from one that it found. */
  moveOn(from: string, next: string | undefined): void {
    const wasFound = this.found === from;
    this.found = undefined;
    if (next && !wasFound) this.moveTo(next);
    else this.leaveLines();
  }

  showDetails(detailsOf: string | undefined): void {
    this.store.setState({ detailsOf });
  }

  /** Now, or as soon as the field is drawn. */
  focus(key: string): void {
    const input = this.inputs.get(key);
    this.wanted = input ? undefined : key;
    input?.focus();
  }
}
