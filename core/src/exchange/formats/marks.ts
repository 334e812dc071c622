// Recipe managers allow Markdown and marks of their own, which would show here as stray signs.
import { findFoods } from '../../food';
import { type Draft, type DraftLine, type DraftPhoto, draftPhoto } from '../draft';
import { withoutMarkdown } from './markdown';

/** Paprika's, Markdown's, Obsidian's, and Markdown's once its link has been written out. */
const PHOTO = new RegExp(
  [
    /\[photo:([^\]\n]{1,100})\]/,
    /!\[[^\]\n]{0,200}\]\((?:<([^<>\n]+)>|([^()\s]+)(?: "[^"\n]*")?)\)/,
    /!\[\[([^\]|\n]{1,300})(?:\|[^\]\n]{0,100})?\]\]/,
    /(?<!\S)![^\s![][^!()\n]{0,100} \((https?:[^\s()]+)\)/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);
const EMPHASIS = [
  // Bold may run over several lines, and a footnote's "flour**" opens nothing.
  /(?<![\p{L}\p{N}*])(\*\*|__)(?=[^\s*])([^]{1,1000}?)\1(?!\p{L})/gu,
  /(?<![\p{L}\p{N}*_/=\\])([*_])(?=[^\s*_])([^*_\n]{0,1000}?[^\s*_])\1(?![\p{L}\p{N}*_])/gu,
];
const LINK_TO_RECIPE =
  /\[recipe:([^\]\n]{1,200})\]|\[\[(?:[^\]|\n]{1,200}\|)?([^\]\n]{1,200})\]\]|\[([^[\]\n]{1,200})\]\((?:[./#]|(?!https?:)[a-z]{2,20}:\/\/)[^\s()]*\)/g;
const RULE = /^[ \t]*(?:[-*_=+~][ \t]*){3,}$/gm;
const PART_OF_DISH =
  /(?:cookies?|biscuits?|cakes?|icing|frosting|glaze|filling|topping|crust|dough|batter|pastry|sauce|dressing|marinade|salad|syrup|base|masa|relleno|salsa|pâte|garniture|glaçage|عجينة|حشوة|صلصة)$/iu;

/** Takes the photos out of a text, and tells `onPhoto` the name or reference of each. */
export function withoutPhotos(text: string, onPhoto: (mark: string) => void): string {
  return text.replace(PHOTO, (_, ...groups: (string | undefined)[]) => {
    onPhoto(groups.find(Boolean) ?? '');
    return '';
  });
}

/** A link to another recipe in the same app leads nowhere here, so only its words stay. */
export function withoutOwnLinks(text: string): string {
  return text.replace(LINK_TO_RECIPE, '$1$2$3');
}

/** Keeps every line break. */
function plain(text: string): string {
  if (!/[*_[]|^[ \t]*[-=+~]{3}/m.test(text)) return text;
  const linked = withoutMarkdown(withoutOwnLinks(text)).replace(RULE, '');
  return EMPHASIS.reduce((rest, pattern) => rest.replace(pattern, '$2'), linked);
}

/**
 * Many apps have no headings, so cooks type a title above each group, with blank lines between. An
 * ingredient must never be taken for one, so every group needs a title that is no food on its own.
 */
function withGroupTitles(lines: DraftLine[]): DraftLine[] {
  const isTitle = ({ text, heading }: DraftLine, below?: DraftLine): boolean =>
    heading ??
    (/^[\p{Lu}\p{Lo}][^\p{N},(]{0,40}$/u.test(text) &&
      !below?.afterBlank &&
      /^\p{N}/u.test(below?.text ?? '') &&
      (PART_OF_DISH.test(text) || findFoods(text).length === 0));
  const isGrouped =
    lines.filter(({ afterBlank }) => afterBlank).length > 1 &&
    lines.every((line, at) => !line.afterBlank || isTitle(line, lines[at + 1]));
  return isGrouped
    ? lines.map((line) => (line.afterBlank ? { ...line, heading: true } : line))
    : lines;
}

/** "Mix these:" and the amounts under it, one a line, are one step. */
function withListsJoined(steps: DraftLine[]): DraftLine[] {
  const joined: DraftLine[] = [];
  let isInList = false;
  for (const step of steps) {
    const above = joined.at(-1);
    const isItem = !step.afterBlank && /^\.?\p{N}.{0,60}[^.!]$/u.test(step.text);
    const startsList = !!above && !above.heading && /\S \S.*:$/.test(above.text);
    isInList = isItem && (isInList || startsList);
    if (above && isInList) {
      above.text += `${startsList ? '' : ','} ${step.text}`;
      above.photos?.push(...(step.photos ?? []));
    } else joined.push(step);
  }
  return joined;
}

/** The draft as it should read, with each photo that a step showed attached to that step. */
export function withoutMarks(draft: Draft): Draft {
  const photos = [...draft.photos];
  function photoMarked(mark: string): DraftPhoto[] {
    const known = photos.find(
      (photo) => ('reference' in photo ? photo.reference : photo.name) === mark,
    );
    if (known) return [known];
    // Paprika keeps the mark of a photo that was deleted.
    if (!/[./]/.test(mark)) return [];
    photos.push(draftPhoto(mark));
    return photos.slice(-1);
  }
  const prose = (text: string): string =>
    plain(withoutPhotos(text, photoMarked))
      .replace(/^#{1,6} /gm, '')
      .replace(/\n{3,}/g, '\n\n')
      .trim();

  function plainLines(lines: DraftLine[]): DraftLine[] {
    const shown = lines.map((line) => {
      const marked: DraftPhoto[] = [];
      const text = withoutPhotos(line.text, (mark) => marked.push(...photoMarked(mark)));
      return { ...line, text: text.replace(/\n/g, ' '), photos: marked };
    });
    const texts = plain(shown.map(({ text }) => text).join('\n')).split('\n');
    const kept = shown.map((line, at) => ({ ...line, text: texts[at]?.trim() ?? '' }));
    // A photo on a line of its own belongs to the step above it or, at the top, to the first.
    let owner = kept.find(({ text, heading }) => text && !heading);
    for (const line of kept) {
      if (line.text && !line.heading) owner = line;
      else owner?.photos.push(...line.photos.splice(0));
    }
    return kept.filter(({ text }) => text);
  }

  return {
    ...draft,
    title: plain(draft.title),
    description: prose(draft.description),
    note: prose(draft.note),
    nutrition: typeof draft.nutrition === 'string' ? prose(draft.nutrition) : draft.nutrition,
    ingredients: withGroupTitles(plainLines(draft.ingredients)),
    steps: withListsJoined(plainLines(draft.steps)),
    photos,
  };
}
