import { type Draft, draftWith } from '../draft';
import { isWebAddress } from '../plain-text';
import { asList, asObject, asPositive, asText, asTime, type JsonObject, namesOf } from './json';
import { markdownLines, markdownSteps, withoutMarkdown } from './markdown';

export function isPaprika(record: JsonObject): boolean {
  // Broccoli and Domestica have `directions` too.
  if ('title' in record || 'timeCook' in record) return false;
  return typeof record.directions === 'string' || ('uid' in record && 'ingredients' in record);
}

export function paprikaDraft(record: JsonObject): Draft {
  const gallery = asList(record.photos).map(asObject);
  // `photo_data` is a thumbnail when the gallery holds the same picture at full size.
  const large = gallery.find(({ filename }) => filename && filename === record.photo_large);
  const embedded = [large ?? { data: record.photo_data }, ...gallery.filter((one) => one !== large)]
    .map(({ data, name }) => ({ base64: asText(data), name: asText(name) }))
    .filter(({ base64 }) => base64);
  const linked = [asText(record.image_url)].filter(isWebAddress);

  return draftWith({
    identifier: asText(record.uid),
    title: asText(record.name),
    description: withoutMarkdown(asText(record.description)),
    yield: asText(record.servings),
    times: {
      prepTime: asText(record.prep_time),
      cookTime: asText(record.cook_time),
      totalTime: asText(record.total_time),
    },
    ingredients: markdownLines(asList(record.ingredients).map(asText).join('\n')),
    steps: markdownSteps(asText(record.directions)),
    siteName: asText(record.source),
    url: asText(record.source_url),
    photos: embedded.length > 0 ? embedded : linked.map((reference) => ({ reference })),
    difficulty: asText(record.difficulty),
    nutrition: withoutMarkdown(asText(record.nutritional_info)),
    categories: namesOf(record.categories),
    favourite: Boolean(record.on_favorites),
    note: asText(record.notes),
    rating: asPositive(record.rating),
    savedAt: asTime(record.created),
  });
}
