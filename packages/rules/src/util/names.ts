/** Letters that Unicode does not split into a letter and an accent. */
const STROKED: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe', ß: 'ss' };

/** A name's words with case, accents, apostrophes and full stops gone: "St. Mary's" is st, marys. */
export function plainWords(name: string): string[] {
  // Most names have nothing to take out, and an import reads many thousands.
  if (/^[a-z\d ]*$/i.test(name)) return name.toLowerCase().match(/\S+/g) ?? [];
  return (
    name
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}'’‘ʻʼ`.]/gu, '')
      .replace(/[øłđıæœß]/g, (letter) => STROKED[letter] ?? letter)
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}
