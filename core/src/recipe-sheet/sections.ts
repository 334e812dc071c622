type Line = { heading: boolean; text: string };

export type Section<Member> = { heading: string | null; lines: Member[] };

export function sectionsOf<Member extends Line>(lines: readonly Member[]): Section<Member>[] {
  const sections: Section<Member>[] = [];
  for (const line of lines) {
    if (line.heading) sections.push({ heading: line.text, lines: [] });
    else if (sections.length === 0) sections.push({ heading: null, lines: [line] });
    else sections.at(-1)?.lines.push(line);
  }
  return sections;
}

/** Where there is only plain text, a closing colon is what marks a heading. */
export function withColon(heading: string): string {
  return /[:：]$/.test(heading) ? heading : `${heading}:`;
}
