import { unfoldCaption } from '../../recipe-text';
import { type Draft, draftWith } from '../draft';
import { splitAt } from '../fit-limits';
import { linesOf, oneLine } from '../plain-text';
import type { HtmlElement } from './html';
import { asText, parseJson } from './json';
import { captionDrafts } from './pasted-text';

const LONGEST_CAPTION = 20_000;
const LONGEST_TITLE = 80;
const SUMMARY_TAGS = ['og:description', 'twitter:description', 'description', 'og:title'];

/** What sites put around a caption in their summaries. The group is the caption. */
const WRAPPERS = [
  /^(?:[^"“«]{0,200} (?:on|en|sur|le|el|de|من|على|في) [^"“«:]{1,60}|[^"“«]{0,100}TikTok[^"“«]{0,100}): ?["“«] ?([^]*?)(?: ?["”»](?:\.[^"”»]{0,200})?)?\s*$/,
  /^[\d.,]+ ?[KM]? \p{L}+ · [^|]{1,40}\| ([^]*?)(?: \| (?:By )?[^|]{1,60})?(?: \| Facebook)?$/u,
  /^\p{L}{3} \d{1,2}, \d{4} - ([^]*)$/u,
];

/** A summary is cut short, so the whole caption is sought in the data of the page's player. */
const IN_SCRIPTS = [
  /"shortDescription":\s*("(?:[^"\\]|\\.){0,20000}")/,
  /"itemStruct":\s*\{[^{}]{0,200}"desc":\s*("(?:[^"\\]|\\.){0,20000}")/,
  /"(?:VideoObject|SocialMediaPosting)"[^]{0,2000}?"(?:articleBody|description)":\s*("(?:[^"\\]|\\.){0,20000}")/,
];
const COVER_IN_SCRIPT = /"(?:originCover|cover|thumbnailUrl)":\s*\[?\s*("https?:[^"]{1,2000}")/;
const SITE_SUFFIX = / [-|] (?:YouTube|TikTok|Instagram|Facebook|Pinterest)$/;

function quotedIn(scripts: string[], pattern: RegExp): string {
  for (const script of scripts) {
    const quoted = pattern.exec(script)?.[1];
    if (quoted) return asText(parseJson(quoted));
  }
  return '';
}

function unwrapped(summary: string): string | undefined {
  return WRAPPERS.map((wrapper) => wrapper.exec(summary)?.[1]).find(Boolean);
}

function isEvidentRecipe({ ingredients, steps }: Draft): boolean {
  return steps.length > 0 && ingredients.filter(({ text }) => /\p{N}/u.test(text)).length > 1;
}

function keptCaption(caption: string, title: string): Draft {
  const [firstLine = ''] = linesOf(unfoldCaption(caption).text);
  return draftWith({
    title: title || splitAt(firstLine, LONGEST_TITLE)[0],
    description: caption.trim(),
  });
}

/**
 * The recipes in a page's caption. A video or a post whose caption holds none still gives its
 * caption, so that it is kept with its picture and link. Any other page gives nothing.
 */
export function captionedDrafts(elements: HtmlElement[]): Draft[] {
  const metas = elements.filter(({ tag }) => tag === 'meta').map(({ attributes }) => attributes);
  const meta = (wanted: string): string =>
    metas
      .find(({ property, name }) => property === wanted || name === wanted)
      ?.content?.slice(0, LONGEST_CAPTION) ?? '';
  const scripts = elements.flatMap(({ tag, children }) =>
    tag === 'script' ? children.join('') : [],
  );

  const summaries = SUMMARY_TAGS.map(meta);
  const whole = IN_SCRIPTS.map((pattern) => quotedIn(scripts, pattern));
  const isPost =
    /^video|:pin$|:photo$/.test(meta('og:type')) ||
    [meta('og:video'), meta('og:video:url'), meta('twitter:player'), whole[0], whole[1]].some(
      Boolean,
    ) ||
    summaries.some(unwrapped);
  const captions = [...new Set([...whole, ...summaries.map((one) => unwrapped(one) ?? one)])].sort(
    (a, b) => b.length - a.length,
  );
  // The plain description is often the site's own slogan.
  const caption =
    captions.find((one) => one && (one === summaries[0] || one !== meta('description'))) ??
    captions[0] ??
    '';
  const stated = meta('og:title').replace(SITE_SUFFIX, '');
  // Some sites give a post no title, and repeat its caption or name its author there.
  const repeatsCaption =
    stated.length > 60 && oneLine(caption).startsWith(oneLine(stated).slice(0, 60));
  const title =
    repeatsCaption || unwrapped(stated) || /TikTok|Instagram/.test(stated) ? '' : stated;

  const recipes =
    captions
      .map((one) => captionDrafts(one, title).filter((draft) => isPost || isEvidentRecipe(draft)))
      .find((drafts) => drafts.length > 0) ?? [];
  if (recipes.length === 0 && isPost && caption) recipes.push(keptCaption(caption, title));
  const cover = meta('og:image') || meta('twitter:image') || quotedIn(scripts, COVER_IN_SCRIPT);
  return recipes.map((recipe) => ({ ...recipe, photos: cover ? [{ reference: cover }] : [] }));
}
