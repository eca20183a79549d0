import { plainWords } from '@tfr/rules';

const GENERIC_ENDING = /(?:highschool|highschoo|highscho|highsch|highsc|highs|high|hs)$/;
const CUT_GENERIC_ENDING = /^(h|hi|hig)$/;

/** For names that a printed column may have cut anywhere: equal for "Alder", "Alder HS", "Alder High School" and "Alder High Sch". */
export function cutNameKey(name: string): string {
  const words = plainWords(name);
  if (words.length > 1 && CUT_GENERIC_ENDING.test(words.at(-1) ?? '')) words.pop();
  const generic = words.findIndex(
    (_, at) => at > 0 && GENERIC_ENDING.exec(words.slice(at).join(''))?.index === 0,
  );
  return (generic > 0 ? words.slice(0, generic) : words).join('');
}
