import type { SearchIndex } from './search-index';

/** One value for each index, made again once that index has gained or lost a term. */
export function byTerms<Value>(make: (index: SearchIndex) => Value): (index: SearchIndex) => Value {
  const made = new WeakMap<SearchIndex, { termChanges: number; value: Value }>();
  return (index) => {
    let known = made.get(index);
    if (known?.termChanges !== index.termChanges) {
      made.set(index, (known = { termChanges: index.termChanges, value: make(index) }));
    }
    return known.value;
  };
}
