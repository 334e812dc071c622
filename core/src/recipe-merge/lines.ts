import { isSame } from './same';

type Line = { id: string };

/** The version of a line that is not in the list: null where that version is its removal. */
export type LineConflict<Kind> = { lineId: string; other: Kind | null };

type MergedLine<Kind> = { line: Kind | null; other?: Kind | null };

/** Each part of a line merges by itself, so a new timer and a new wording both stay. */
function mergeParts<Kind extends Line>(
  base: Kind | undefined,
  edited: Kind,
  stored: Kind,
): MergedLine<Kind> {
  const [line, other] = [{ ...stored }, { ...stored }];
  for (const key of Object.keys(edited) as (keyof Kind)[]) {
    if (base && isSame(edited[key], base[key])) continue;
    line[key] = edited[key];
    if (base && isSame(stored[key], base[key])) other[key] = edited[key];
  }
  return isSame(line, other) ? { line } : { line, other };
}

function isUnchanged<Kind extends Line>(line: Kind, base: Kind): boolean {
  return isSame({ ...line, ...base }, line);
}

function mergeLine<Kind extends Line>(base?: Kind, edited?: Kind, stored?: Kind): MergedLine<Kind> {
  if (edited && stored) return mergeParts(base, edited, stored);
  const line = edited ?? stored ?? null;
  if (!base || !line) return { line };
  // One side removed it. If the other changed it, it stays until the cook has chosen.
  return isUnchanged(line, base) ? { line: null } : { line, other: null };
}

/** The most lines that an edit left in their order. It moved or added all the others. */
function unmovedIds(base: readonly string[], edited: readonly string[]): Set<string> {
  const runs: { place: number; ids: string[] }[] = [];
  const longest = (some: typeof runs): string[] =>
    some.reduce<string[]>((best, { ids }) => (ids.length > best.length ? ids : best), []);
  for (const id of edited) {
    const place = base.indexOf(id);
    if (place < 0) continue;
    runs.push({ place, ids: [...longest(runs.filter((run) => run.place < place)), id] });
  }
  return new Set(longest(runs));
}

/** The last place in `order` that agrees best with which lines the edit has before this one. */
function placeFor(id: string, order: readonly string[], edited: readonly string[]): number {
  const own = edited.indexOf(id);
  let [place, best, agreement] = [0, 0, 0];
  for (const [at, neighbour] of order.entries()) {
    const theirs = edited.indexOf(neighbour);
    if (theirs >= 0) agreement += theirs < own ? 1 : -1;
    if (agreement >= best) [place, best] = [at + 1, agreement];
  }
  return place;
}

/** The stored order, with the lines that the edit moved or added put where it has them. */
function mergeOrder(base: string[], edited: string[], stored: string[]): string[] {
  const unmoved = unmovedIds(base, edited);
  const placed = edited.filter((id) => !unmoved.has(id) || !stored.includes(id));
  const order = stored.filter((id) => !placed.includes(id));
  for (const id of placed) order.splice(placeFor(id, order, edited), 0, id);
  return order;
}

const idsOf = (lines: readonly Line[]): string[] => lines.map(({ id }) => id);

/** With no base, a line that the edit lacks may have been removed by it or added since. */
export function mergeLines<Kind extends Line>(
  base: readonly Kind[] | null,
  edited: readonly Kind[],
  stored: readonly Kind[],
): { lines: Kind[]; conflicts: LineConflict<Kind>[] } {
  const lines: Kind[] = [];
  const conflicts: LineConflict<Kind>[] = [];
  for (const lineId of mergeOrder(idsOf(base ?? stored), idsOf(edited), idsOf(stored))) {
    const [was, mine, theirs] = [base, edited, stored].map((list) =>
      list?.find(({ id }) => id === lineId),
    );
    const { line, other } =
      base === null && !mine ? { line: theirs, other: null } : mergeLine(was, mine, theirs);
    if (line) lines.push(line);
    if (other !== undefined) conflicts.push({ lineId, other });
  }
  return { lines, conflicts };
}
