import { z } from 'zod';
import { LIMITS } from '../limits';

export const id = z.uuid('Must be a UUID').toLowerCase();
export const version = z.int().min(0);
export const day = z.iso.date('Must be a date like 2027-05-14');
export const instant = z.iso
  .datetime({ offset: true, error: 'Must be a time with its offset, like 2027-05-14T21:30:00-07:00' })
  .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString()));

// PostgreSQL refuses NUL, and half a surrogate pair does not survive UTF-8.
const STORABLE = /^[^\0\p{Cs}]*$/u;

export const text = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxLength, `Must be at most ${maxLength} characters`)
    .regex(STORABLE, 'Holds a character that cannot be stored');

export const name = text(LIMITS.nameLength).min(1, `Must be 1 to ${LIMITS.nameLength} characters`);

/** Text that may be left blank, and that spreadsheets often hold as a number: a bib or a grade. */
export const label = (maxLength: number): z.ZodType<string | null, string | number | null> =>
  z
    .union([text(maxLength), z.int().transform(String)])
    .nullable()
    .transform((value) => value || null);

export const list = <Item extends z.ZodType>(item: Item, limit: number, what: string): z.ZodArray<Item> =>
  z.array(item).max(limit, `At most ${limit.toLocaleString('en-US')} ${what}`);

/** A field that may be left out or null; either way it is absent afterwards. */
export const omissible = <Value extends z.ZodType>(
  value: Value,
): z.ZodOptional<z.ZodType<NonNullable<z.output<Value>> | undefined, z.input<Value> | null>> =>
  value
    .nullable()
    .transform((given) => given ?? undefined)
    .optional();

export const timeZone = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Must be an IANA time zone, like America/Chicago')
  .overwrite(listedName);

/** iOS knows a zone by its region and city, and has refused aliases such as US/Eastern. */
function listedName(zone: string): string {
  const isRegional = /^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//.test(
    zone,
  );
  if (isRegional || !isTimeZone(zone)) return zone;
  return new Intl.DateTimeFormat('en-US', { timeZone: zone }).resolvedOptions().timeZone;
}

function isTimeZone(zone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: zone }));
  } catch {
    return false;
  }
}
