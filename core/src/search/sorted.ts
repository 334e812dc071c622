/** Where the value stands, or would stand, among the first `length` of some ascending values. */
export function firstAtLeast<Value extends number | string>(
  values: ArrayLike<Value>,
  value: Value,
  length = values.length,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((values[middle] ?? value) < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

const MOST_INSERTED_SINGLY = 100;

/** Terms that can be listed by their start. They are put in order when next asked for. */
export class SortedTerms {
  private terms: string[] = [];
  private readonly added = new Set<string>();

  add(term: string): void {
    this.added.add(term);
  }

  delete(term: string): void {
    if (!this.added.delete(term)) this.terms.splice(firstAtLeast(this.terms, term), 1);
  }

  starting(prefix: string): string[] {
    if (this.added.size > 0) this.takeInAdded();
    const first = firstAtLeast(this.terms, prefix);
    let end = first;
    while (this.terms[end]?.startsWith(prefix)) end += 1;
    return this.terms.slice(first, end);
  }

  private takeInAdded(): void {
    const { added, terms } = this;
    if (added.size > MOST_INSERTED_SINGLY) this.terms = [...terms, ...added].sort();
    else for (const term of added) terms.splice(firstAtLeast(terms, term), 0, term);
    added.clear();
  }
}
