import type { Position } from '../../../../services/device/location';

const DECIMAL = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
// Best first: the pin of a Google Maps link, a query or geo: link, then the centre of the map.
const IN_LINKS = [
  String.raw`!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`(?:geo:|[?&](?:q|ll|query|coordinate)=)${DECIMAL}(?:,|%2C)\+?${DECIMAL}`,
  String.raw`@${DECIMAL},${DECIMAL}`,
  String.raw`#map=\d+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const ANGLE = String.raw`([-+]?)(\d{1,3}(?:\.\d+)?)(?: ?°(?: ?(\d{1,2}(?:\.\d+)?) ?')?(?: ?(\d{1,2}(?:\.\d+)?) ?")?)?`;
const PAIRS = [`([NS]?) ?${ANGLE}[,;/ ]+([EW]?) ?${ANGLE}`, `${ANGLE} ?([NS])[,;/ ]*${ANGLE} ?([EW])`].map(
  (pattern) => new RegExp(`^${pattern}$`),
);

/** Reads "44.04, -123.07", "44.04° N, 123.07° W", degrees with minutes and seconds, or a map's link. */
export function readCoordinates(pasted: string): Position | undefined {
  const [, lat, lng] = IN_LINKS.map((pattern) => pattern.exec(pasted)).find(Boolean) ?? [];
  if (lat && lng) return onEarth(Number(lat), Number(lng));

  const text = tidy(pasted);
  const [, ...parts] = PAIRS.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  return parts.length ? onEarth(degreesOf(parts.slice(0, 5)), degreesOf(parts.slice(5))) : undefined;
}

export const formatCoordinates = ({ lat, lng }: Position): string =>
  [lat, lng].map((degrees) => Number(degrees.toFixed(5))).join(', ');

function tidy(pasted: string): string {
  const text = pasted
    .toUpperCase()
    .replace(/[()[\]]|LAT(ITUDE)?[:=]?|(LNG|LON(G(ITUDE)?)?)[:=]?/g, ' ')
    .replace(/[–—−]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
  const hasDecimalCommas = !text.includes('.') && text.match(/\d,\d/g)?.length === 2;
  return hasDecimalCommas ? text.replace(/(\d),(\d)/g, '$1.$2') : text;
}

/** One angle's groups: its sign, its figures and its hemisphere, which may come first or last. */
function degreesOf(groups: (string | undefined)[]): number {
  const isFigure = (group: string | undefined): boolean => group === undefined || /\d/.test(group);
  const [degrees = 0, minutes = 0, seconds = 0] = groups
    .filter(isFigure)
    .map((figure) => Number(figure ?? 0));
  const size = degrees + minutes / 60 + seconds / 3600;
  return groups.some((group) => /^[-SW]$/.test(group ?? '')) ? -size : size;
}

const onEarth = (lat: number, lng: number): Position | undefined =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
