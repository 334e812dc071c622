import { decodeHTMLAttribute } from 'entities';
import type { Steps } from '../../text';
import { type Draft, draftWith } from '../draft';
import { isWebAddress, joinPresent } from '../plain-text';
import { IMPORT_LIMITS, refusal } from '../problem';
import { type HtmlElement, parseHtmlInSteps, visibleText } from './html';
import { parseJson } from './json';
import { graphOf } from './linked-data';
import { microdataRecipes } from './microdata';
import {
  completed,
  distinctRecipes,
  fullest,
  isComplete,
  listsFilled,
  merged,
} from './page-drafts';
import { visibleRecipes } from './page-lists';
import { asPaprikaPage } from './paprika-page';
import { schemaOrgDraft } from './schema-org';
import { recipesInScript } from './script-data';
import { captionedDrafts } from './video-page';

const CARD_NOTES =
  /(?:^|\s)(?:wprm-recipe|tasty-recipes|mv-create|wpzoom-recipe|recipe)-notes(?:-container)?(?:\s|$)/;
const MOST_HEADLINES = 50;

function readBlock(script: HtmlElement): unknown {
  // A misused template leaves the data in an attribute.
  const text = script.children.join('') || (script.attributes.children ?? '');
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

/** Two sources of one recipe each speak of the same one, whatever they call it. */
function withSource(known: Draft[], more: Draft[]): Draft[] {
  const [[first], [later]] = [known, more];
  const isSame = first && later && known.length + more.length === 2;
  return isSame ? [completed(first, later)] : merged([...known, ...more]);
}

/** Each source is asked only for what those before it lack. */
function* draftsOfPage(root: HtmlElement, elements: HtmlElement[]): Steps<Draft[]> {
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
    drafts = withSource(drafts, draftsIn(source()));
    if (drafts.some((draft) => listsFilled(draft) === 2)) break;
  }
  const listed = fullest(drafts);
  // Several names with no lists are only teasers.
  const [main, ...others] = listed.length === 0 && drafts.length === 1 ? drafts : listed;
  const needsNoMore = main && (others.length > 0 ? listsFilled(main) === 2 : isComplete(main));
  if (needsNoMore) return listed;
  const { whole, parts } = yield* visibleRecipes(root);
  const several = distinctRecipes(parts.map(draftWith));
  if (several.length > 1 && (!main || listsFilled(main) < 2)) return several;
  // On a page of several, the data speaks of the one whose title it has.
  const named = several.length > 1 ? several.find(({ title }) => title === main?.title) : undefined;
  if (main && named) return merged([main, ...others, ...several]);
  const visible = draftWith(whole);
  if (main) return fullest([completed(main, visible), ...others]);
  // A shop's page has ingredients too, and a manual has instructions.
  return listsFilled(visible) === 2 ? [visible] : [];
}

export function* webPageDrafts(html: string, address: string): Steps<Draft[]> {
  const { root, elements } = yield* parseHtmlInSteps(html);
  const page = factsOfPage(elements);

  const stated = yield* draftsOfPage(root, elements);
  const drafts = stated.length > 0 ? stated : captionedDrafts(elements);
  const exported =
    !address && drafts.length === 1 && drafts[0] && asPaprikaPage(drafts[0], elements);
  if (exported) return [exported];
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
