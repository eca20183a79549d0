import { create } from 'zustand';

const useChoices = create<Record<string, unknown>>(() => ({}));

/** A filter's value, which outlasts its sub-tab: it is kept for each meet until the app closes. */
export function useMeetChoice<Value>(
  meetId: string,
  name: string,
): [Value | undefined, (value: Value | undefined) => void] {
  const key = `${meetId} ${name}`;
  const value = useChoices((choices) => choices[key] as Value | undefined);
  return [value, (chosen) => useChoices.setState({ [key]: chosen })];
}
