const WIND = /^([+-]?)(\d{0,2})(?:\.(\d{1,2}))?$/;
const STRONGEST_WIND = 30;

/** Metres a second, or undefined. Two bare digits are tenths, as a gauge shows them: 18 is +1.8. */
export function readKeyedWind(typed: string): number | undefined {
  const text = typed.replace(/\s/g, '').replace(',', '.').replace(/[–—−]/, '-');
  const [, sign, whole = '', decimals] = WIND.exec(text) ?? [];
  if (!whole && !decimals) return undefined;
  const speed = !decimals && whole.length === 2 ? Number(whole) / 10 : Number(`${whole}.${decimals ?? 0}`);
  if (speed > STRONGEST_WIND) return undefined;
  return sign === '-' && speed > 0 ? -speed : speed;
}
