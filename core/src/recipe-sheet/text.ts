import { withColon } from './sections';
import type { RecipeSheet } from './sheet';

export function sheetText({ title, facts, description, lists, source }: RecipeSheet): string {
  const listed = lists.map((list) => {
    const lines = list.groups.flatMap(({ heading, lines: members, firstNumber }) => [
      ...(heading ? [withColon(heading)] : []),
      ...members.map((line, at) => `${firstNumber ? `${firstNumber + at}.` : '-'} ${line}`),
    ]);
    return [list.title, ...lines].join('\n');
  });
  return [`${title}\n${facts}`.trim(), description, ...listed, source].filter(Boolean).join('\n\n');
}
