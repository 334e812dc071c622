/** Keeps the first few, by an order, of all that it is offered, without sorting the rest. */
export class Shortlist<Item> {
  readonly items: Item[] = [];

  constructor(
    private readonly size: number,
    private readonly order: (a: Item, b: Item) => number,
  ) {}

  offer(item: Item): void {
    const last = this.items[this.size - 1];
    if (last !== undefined && this.order(item, last) >= 0) return;
    const place = this.items.findIndex((other) => this.order(item, other) < 0);
    this.items.splice(place === -1 ? this.items.length : place, 0, item);
    if (this.items.length > this.size) this.items.pop();
  }
}
