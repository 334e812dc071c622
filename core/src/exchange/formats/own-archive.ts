import type { z } from 'zod';
import { withPhotos } from '../../recipe';
import { cookbookItemSchema, type ReadRecipe, type Shelves, shelvesSchema } from '../cookbook-item';
import { fingerprintOfId } from '../fingerprint';
import { orRefuse, refusal } from '../problem';
import { asList, asObject, asText, type JsonObject } from './json';

/** Each JSON file of this app's archive keeps the app's own, exact data under this key. */
export const OWN_KEY = 'cookingVideoSocial';
export const ARCHIVE_VERSION = 1;

export function ownPart(record: JsonObject, part: 'item' | 'shelves' | 'photoSteps'): unknown {
  return asObject(record[OWN_KEY])[part];
}

export function isNewerArchive(record: JsonObject): boolean {
  return Number(asObject(record[OWN_KEY]).version) > ARCHIVE_VERSION;
}

function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  return orRefuse('damaged', () => schema.parse(value));
}

export function ownShelves(record: JsonObject): Shelves {
  return checked(shelvesSchema, ownPart(record, 'shelves'));
}

export function ownRecipe(record: JsonObject): ReadRecipe {
  const item = checked(cookbookItemSchema, ownPart(record, 'item'));
  if (!item.recipeId) throw refusal('damaged');
  const steps = ownPart(record, 'photoSteps');
  return {
    ...item,
    fingerprint: item.fingerprint ?? fingerprintOfId(item.recipeId),
    content: item.content && withPhotos(item.content, []),
    photos: asList(record.image).map((image, at) => ({
      reference: asText(image),
      stepId: asText(Array.isArray(steps) && steps[at]) || undefined,
    })),
  };
}
