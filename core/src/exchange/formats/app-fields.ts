// What the readers in `apps` give, made into a draft.
import type { Fields, Ingredient } from '../apps/fields';
import { type Draft, type DraftLine, draftPhoto, draftWith } from '../draft';
import { isWebAddress, joinPresent } from '../plain-text';
import { withoutMarkup } from './html';
import { asText, asTime } from './json';
import { markdownLines, markdownSteps } from './markdown';
import { withoutOwnLinks, withoutPhotos } from './marks';
import { pastedRecipes } from './pasted-text';
import { ingredientText } from './structured-ingredient';

const BULLET = /^[-*•] +(?:\[[ x]\] +)?/;
const BARE_NUMBER = /^(?:step )?\d{1,2}[.:)]?$/i;
const YES = /^(?:true|yes|y|x|1|s[ií]|oui|vrai|verdadero|نعم)$/i;
const BEST_RATING = 5;

function textOf(value = ''): string {
  return withoutMarkup(asText(value));
}

/** The angle brackets of a photo's mark are no tag. */
function lineTextOf(value: string): string {
  return value.startsWith('![](<') ? value : textOf(value);
}

function ingredientLines(ingredients: Ingredient[] = []): DraftLine[] {
  const texts = ingredients.map((item) =>
    typeof item === 'string'
      ? textOf(item)
      : ingredientText({ ...item, food: item.name, note: '' }),
  );
  return markdownLines(texts.join('\n')).map((line) => ({
    ...line,
    text: line.text.replace(BULLET, ''),
  }));
}

/** "4", "4,5", "8/10", "★★★★☆" */
function ratingOf(text: string): number | null {
  const [, given, best = BEST_RATING] = /(\d+(?:[.,]\d+)?)(?:\s*\/\s*(\d+))?/.exec(text) ?? [];
  const rating = given
    ? (Number(given.replace(',', '.')) * BEST_RATING) / Number(best)
    : text.match(/[★⭐*]/g)?.length;
  return rating && Number.isFinite(rating) ? rating : null;
}

function yieldOf(fields: Fields): string {
  const [servings = '', made = ''] = [fields.servings, fields.yield].map((text) =>
    textOf(text).replace(/^0+$|(?<=^\d+)[.,]0+$/, ''),
  );
  const saysBoth = servings && made && Number.parseFloat(made) !== Number.parseFloat(servings);
  return saysBoth ? `${servings} (${made})` : made || servings;
}

function draftOfFields(fields: Fields): Draft {
  const names = (list: string[] = []): string[] => list.map(textOf).filter(Boolean);
  const sources = names([fields.url ?? '', fields.source ?? '']);
  const url = sources.find((source) => isWebAddress(source) || /^www\./.test(source)) ?? '';
  const nutrients = Object.entries(fields.nutrients ?? {}).filter(([, amount]) => amount);
  const [categories, tags] = [names(fields.categories), names(fields.tags)];
  return draftWith({
    hasMarks: true,
    identifier: asText(fields.identifier),
    twinKey: fields.twinKey,
    title: textOf(fields.title),
    description: textOf(fields.description),
    languageTag: asText(fields.language),
    cuisines: names(fields.cuisines),
    diets: names(fields.diets),
    yield: yieldOf(fields),
    times: {
      prepTime: asText(fields.prepTime),
      cookTime: asText(fields.cookTime),
      waitTime: asText(fields.waitTime),
      totalTime: asText(fields.totalTime),
    },
    ingredients: ingredientLines(fields.ingredients),
    steps: markdownSteps((fields.steps ?? []).map(lineTextOf).join('\n')).filter(
      ({ text }) => !BARE_NUMBER.test(text),
    ),
    authorName: textOf(fields.author),
    siteName: sources.findLast((source) => !isWebAddress(source) && source !== url) ?? '',
    url,
    photos: [...new Set(fields.photos?.map((photo) => photo.trim()))]
      .filter(Boolean)
      .map(draftPhoto),
    video: asText(fields.video),
    difficulty: textOf(fields.difficulty),
    equipment: names(fields.equipment),
    nutrition: textOf(fields.nutrition) || Object.fromEntries(nutrients),
    // Where an app has only tags, they are how its cook sorts recipes.
    categories: categories.length > 0 ? categories : tags,
    tags: categories.length > 0 ? tags : [],
    favourite: YES.test(asText(fields.favourite)),
    note: textOf(fields.note),
    rating: ratingOf(asText(fields.rating)),
    savedAt: asTime(fields.savedAt),
    lastCookedAt: asTime(fields.lastCookedAt),
  });
}

/** Reads the lists from the text under the fields. It may hold several recipes, or none. */
function draftsOfBody({ body = '', photos = [], ...fields }: Fields): Draft[] {
  const shown = [...photos];
  const text = withoutOwnLinks(withoutPhotos(body, (mark) => shown.push(mark))).trim();
  const head = draftOfFields({ ...fields, photos: shown });
  const listed = head.ingredients.map((line) => `- ${line.text}`).join('\n');
  // With its ingredients in the fields, a text that lists none is the method.
  const whole =
    listed && !/^\W*ingr[eé]dient/im.test(text)
      ? `Ingredients\n${listed}\n\nMethod\n${text}`
      : text;
  const recipes = pastedRecipes(whole.startsWith('# ') ? whole : `# ${head.title}\n\n${whole}`, '');
  return recipes.map(({ draft }, _, { length }) => {
    const read = draft();
    const hasTime = Object.values(head.times).some(Boolean);
    return {
      ...head,
      ...(length > 1 && { title: read.title, identifier: '', photos: [] }),
      description: joinPresent([head.description, read.description], '\n\n'),
      yield: head.yield || read.yield,
      times: hasTime ? head.times : read.times,
      ingredients: read.ingredients,
      steps: head.steps.length > 0 ? head.steps : read.steps,
      url: head.url || read.url,
    };
  });
}

export function draftsOfFields(fields: Fields): Draft[] {
  return fields.body === undefined ? [draftOfFields(fields)] : draftsOfBody(fields);
}
