// What digits and points could stand for, on a keypad with no colon or dash. Many will not be marks at all.

export type LengthUnit = 'metres' | 'feet';

export interface Spellings {
  /** Taken without a question when exactly one of them is a possible mark. */
  likely: string[];
  /** Only ever offered, and only when no likely spelling is a possible mark. */
  unlikely: string[];
}

const INCH_FRACTIONS = ['00', '25', '50', '75', '5'];

export function timeSpellings(keys: string): Spellings {
  const groups = keys.split('.');
  const [whole = '', decimals = ''] = groups;
  if (groups.length === 1) {
    if (keys.length <= 2) return { likely: [keys], unlikely: [] };
    const lastAsDecimals = (count: number): string =>
      clock(keys.slice(0, keys.length - count), keys.slice(keys.length - count));
    // Thousandths look just like a stray digit, or a very slow time.
    return { likely: [2, 1, 0].map(lastAsDecimals), unlikely: [lastAsDecimals(3)] };
  }
  if (groups.length === 2) {
    // 145.2 may well be seconds, but nobody counts 1639.4 of them.
    const likely = whole.length > 3 ? [clock(whole, decimals)] : [clock(whole, decimals), keys];
    return { likely, unlikely: [clock(whole + decimals.slice(0, 2), decimals.slice(2))] };
  }
  return { likely: [`${groups.slice(0, -1).join(':')}.${groups.at(-1)}`, groups.join(':')], unlikely: [] };
}

export function distanceSpellings(keys: string, unit: LengthUnit | undefined): Spellings {
  const inFeet = feetSpellings(keys);
  if (keys.includes('.')) {
    // A point means metres, unless the event is measured in feet or the keys cannot be metres.
    const mayBeFeet = unit === 'feet' || /\..*\.|^\d{3,}\./.test(keys);
    return mayBeFeet ? { likely: [...inFeet, keys], unlikely: [] } : { likely: [keys], unlikely: inFeet };
  }
  const inMetres = [keys.length > 2 ? `${keys.slice(0, -2)}.${keys.slice(-2)}` : keys];
  if (!unit) return { likely: [...inMetres, ...inFeet], unlikely: [] };
  return unit === 'feet' ? { likely: inFeet, unlikely: inMetres } : { likely: inMetres, unlikely: inFeet };
}

/** "10203" and "4" as 1:02:03.4. */
function clock(whole: string, decimals: string): string {
  const units = [whole.slice(0, -4), whole.slice(-4, -2), whole.slice(-2)].filter(Boolean);
  return withDecimals(units.join(':'), decimals);
}

function feetSpellings(keys: string): string[] {
  const [first = '', second, third = '', ...rest] = keys.split('.');
  if (rest.length) return [];
  if (second !== undefined) {
    const pointAfterFeet = withDecimals(`${first}-${second}`, third);
    return third ? [pointAfterFeet] : [pointAfterFeet, feetAndInches(first, second)];
  }
  if (keys.length <= 2) return [`${keys}-00`];
  const fractions = INCH_FRACTIONS.filter((fraction) => keys.endsWith(fraction));
  return ['', ...fractions].map((fraction) =>
    feetAndInches(keys.slice(0, keys.length - fraction.length), fraction),
  );
}

const feetAndInches = (digits: string, fraction: string): string =>
  withDecimals(`${digits.slice(0, -2)}-${digits.slice(-2)}`, fraction);

const withDecimals = (whole: string, decimals: string): string => (decimals ? `${whole}.${decimals}` : whole);
