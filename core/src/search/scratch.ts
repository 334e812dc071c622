/**
 * Gives the same memory each time, zeroed, since fresh pages cost more than the search that fills
 * them. Whoever takes it must have finished before anyone asks again.
 */
export function scratch<Numbers extends Int16Array | Int32Array>(
  Kind: new (length: number) => Numbers,
): (size: number) => Numbers {
  let numbers = new Kind(0);
  return (size) => {
    if (numbers.length < size) numbers = new Kind(2 * size);
    else numbers.fill(0, 0, size);
    return numbers;
  };
}
