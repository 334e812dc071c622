type Fields = Record<string, unknown>;

function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

/** Deep equality of plain data. An optional list that is absent is the same as an empty one. */
export function isSame(first: unknown = [], second: unknown = []): boolean {
  if (!isFields(first) || !isFields(second)) return first === second;
  return Object.keys({ ...first, ...second }).every((key) => isSame(first[key], second[key]));
}
