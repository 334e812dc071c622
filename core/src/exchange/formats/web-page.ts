import { decodeHTMLAttribute } from 'entities';
import { fold } from '../../text';
import { type Draft, draftWith } from '../draft';
import { isWebAddress, joinPresent, oneLine } from '../plain-text';
import { IMPORT_LIMITS, refusal } from '../problem';
import { type HtmlElement, parseHtml, visibleText } from './html';
import { parseJson } from './json';
import { graphOf } from './linked-data';
import { microdataRecipes } from './microdata';
import { visibleRecipe } from './page-lists';
import { schemaOrgDraft } from './schema-org';
import { recipesInScript } from './script-data';

const CARD_NOTES =
  /(?:^|\s)(?:wprm-recipe|tasty-recipes|mv-create|wpzoom-recipe|recipe)-notes(?:-container)?(?:\s|$)/;
const MOST_HEADLINES = 50;
const MOST_ELEMENTS_READ = 100_000;

function readBlock(script: HtmlElement): unknown {
  const text = script.children.join('');
  // Drops the comment marks and semicolons around the data. Several objects may be in a row.
  const objects = text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
  const escaped = /^\{\s*&(?:quot|#34);/.test(objects);
  try {
    return parseJson(`[${escaped ? decodeHTMLAttribute(objects) : objects}]`);
  } catch {
    // Most blocks describe something else, so one past repair must not hide the recipe.
    return null;
  }
}

function draftsIn(data: unknown): Draft[] {
  const graph = graphOf(data);
  if (graph.recipes.length > IMPORT_LIMITS.recipes) throw refusal('too-many-recipes');
  return graph.recipes.map((recipe) => schemaOrgDraft(recipe, graph));
}

function isMissing(value: unknown): boolean {
  return !value || (typeof value === 'object' && !Object.values(value).some(Boolean));
}

/** Pages often state one recipe several times, each time in part. */
function mergedByTitle(drafts: Draft[]): Draft[] {
  const merged = new Map<string, Draft>();
  for (const draft of drafts) {
    const key = fold(oneLine(draft.title || (drafts[0]?.title ?? '')));
    const known = Object.entries(merged.get(key) ?? {}).filter(([, value]) => !isMissing(value));
    merged.set(key, { ...draft, ...Object.fromEntries(known) });
  }
  return [...merged.values()];
}

function listsFilled({ ingredients, steps }: Draft): number {
  return Math.sign(ingredients.length) + Math.sign(steps.length);
}

/** Leaves out the teasers for other recipes. */
function fullest(drafts: Draft[]): Draft[] {
  const most = Math.max(1, ...drafts.map(listsFilled));
  return drafts.filter((draft) => listsFilled(draft) === most);
}

function absolute(reference: string, base: string): string {
  if (reference.startsWith('//')) return `https:${reference}`;
  try {
    return isWebAddress(reference) ? reference : new URL(reference, base).href;
  } catch {
    return reference;
  }
}

function factsOfPage(
  elements: HtmlElement[],
): Record<'url' | 'site' | 'title' | 'image' | 'language', string> {
  const meta = (name: string): string =>
    elements.find(({ attributes }) => attributes.property === name)?.attributes.content ?? '';
  const canonical = elements.find(({ attributes }) => attributes.rel === 'canonical');
  const titled = (tags: RegExp): string[] =>
    elements
      .filter(({ tag }) => tags.test(tag))
      .slice(0, MOST_HEADLINES)
      .map(visibleText)
      .filter(Boolean);
  const stated = meta('og:title') || (titled(/^title$/)[0] ?? '');
  return {
    url: [canonical?.attributes.href ?? '', meta('og:url')].find(isWebAddress) ?? '',
    site: meta('og:site_name'),
    // On many blogs the first headline is the blog's own name.
    title:
      [...titled(/^h1$/), ...titled(/^h[23]$/)].find((headline) => stated.startsWith(headline)) ||
      meta('og:title') ||
      titled(/^h1$/)[0] ||
      stated,
    image: meta('og:image'),
    language: elements.find(({ tag }) => tag === 'html')?.attributes.lang ?? '',
  };
}

/** A recipe card's notes, which its lines refer to and its data leaves out. */
function cardNotes(elements: HtmlElement[]): string {
  const notes = elements.find(({ attributes }) => CARD_NOTES.test(attributes.class ?? ''));
  return notes ? visibleText(notes) : '';
}

/** Each source is asked only for what those before it lack. */
function draftsOfPage(root: HtmlElement, elements: HtmlElement[]): Draft[] {
  const isLinkedData = ({ tag, attributes }: HtmlElement): boolean =>
    tag === 'script' && /ld\+json/i.test(attributes.type ?? '');
  const sources = [
    () => elements.filter(isLinkedData).map(readBlock),
    () => microdataRecipes(elements),
    () =>
      elements
        .filter(({ tag }) => tag === 'script')
        .map(({ children }) => recipesInScript(children.join(''))),
  ];
  let drafts: Draft[] = [];
  for (const source of sources) {
    drafts = mergedByTitle([...drafts, ...draftsIn(source())]);
    if (drafts.some((draft) => listsFilled(draft) === 2)) return drafts;
  }
  if (elements.length > MOST_ELEMENTS_READ) return drafts;
  const visible = draftWith(visibleRecipe(root));
  // A shop's page has ingredients too, and a manual has instructions.
  return drafts.length > 0 || listsFilled(visible) === 2 ? mergedByTitle([...drafts, visible]) : [];
}

export function webPageDrafts(html: string, address: string): Draft[] {
  const { root, elements } = parseHtml(html);
  const page = factsOfPage(elements);

  const drafts = fullest(draftsOfPage(root, elements));
  const notes = drafts.length === 1 ? cardNotes(elements) : '';

  return drafts.map((draft) => {
    const url = address || page.url || draft.url;
    const photos =
      draft.photos.length > 0 || !page.image ? draft.photos : [{ reference: page.image }];
    return {
      ...draft,
      url,
      title: draft.title || page.title,
      description: joinPresent([draft.description, notes], '\n\n'),
      languageTag: draft.languageTag || page.language,
      siteName: draft.siteName || page.site,
      photos: photos.map((photo) =>
        'reference' in photo ? { reference: absolute(photo.reference, url) } : photo,
      ),
      // A site's categories, rating and dates are not the cook's own.
      tags: [...draft.categories, ...draft.tags],
      categories: [],
      rating: null,
      savedAt: null,
    };
  });
}
