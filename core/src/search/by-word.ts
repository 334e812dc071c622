const MOST_WORDS = 50_000;

/** People type the same few thousand words, so what depends on a word alone is worked out once. */
export function byWord<Value>(
  compute: (word: string) => Value,
  mostWords = MOST_WORDS,
): (word: string) => Value {
  const answers = new Map<string, Value>();
  return (word) => {
    let answer = answers.get(word);
    if (answer === undefined) {
      if (answers.size >= mostWords) answers.clear();
      answers.set(word, (answer = compute(word)));
    }
    return answer;
  };
}
