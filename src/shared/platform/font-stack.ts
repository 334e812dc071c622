/** A phone finds a glyph that the font lacks, such as ⅔, in the system's font by itself. */
export function fontStack(family: string): string {
  return family;
}
