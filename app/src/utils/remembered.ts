/** More than any screen asks for. Past it, everything is forgotten and worked out afresh. */
const MOST_KEPT = 5_000;

/** Works out each answer once. Only for plain arguments, which JSON tells apart. */
export function remembered<Args extends unknown[], Answer>(
  workOut: (...args: Args) => Answer,
): (...args: Args) => Answer {
  const answers = new Map<string, Answer>();
  return (...args) => {
    const key = JSON.stringify(args);
    if (!answers.has(key)) {
      if (answers.size >= MOST_KEPT) answers.clear();
      answers.set(key, workOut(...args));
    }
    return answers.get(key) as Answer;
  };
}
