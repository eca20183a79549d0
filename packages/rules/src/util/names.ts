/** A name's words with case, accents, apostrophes and full stops gone: "St. Mary's" is st, marys. */
export const plainWords = (name: string): string[] =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’`.]/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];
