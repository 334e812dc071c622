import { Gunzip } from 'fflate';
import { gzipSize, unpack } from '../archive/inflate';
import type { ReadRecipe, Shelves } from '../cookbook-item';
import { decodeText } from '../decode-text';
import type { Draft } from '../draft';
import type { ImportLabels } from '../labels';
import { IMPORT_LIMITS, refusal } from '../problem';
import { recipeOfDraft } from '../recipe-of-draft';
import { asList, asObject, isObject, type JsonObject, nameOf, parseJson } from './json';
import { graphOf } from './linked-data';
import { isMealie, isMealieBackup, mealieDraft } from './mealie';
import { isMhtml, mhtmlDrafts } from './mhtml';
import { isNewerArchive, ownPart, ownRecipe, ownShelves } from './own-archive';
import { isPaprika, paprikaDraft } from './paprika';
import { pastedRecipes } from './pasted-text';
import { schemaOrgDraft } from './schema-org';
import { isTandoor, tandoorDraft } from './tandoor';
import { webPageDrafts } from './web-page';

/** A recipe that is found, and so counted, but not yet read. */
export type Found = {
  isPlainText?: boolean;
  title: string;
  read: (labels: ImportLabels) => ReadRecipe;
};

/** What one file holds. */
export type RecipeDocument = { recipes: Found[]; shelves?: Shelves };

const APPS = [
  { recognises: isMealie, draftOf: mealieDraft },
  { recognises: isTandoor, draftOf: tandoorDraft },
  { recognises: isPaprika, draftOf: paprikaDraft },
] as const;

function found(title: string, draft: () => Draft): Found {
  return { title, read: (labels) => recipeOfDraft(draft(), labels) };
}

function foundInAppRecord(record: JsonObject): Found[] {
  if (ownPart(record, 'item')) {
    return [{ title: nameOf(record), read: () => ownRecipe(record) }];
  }
  const app = '@type' in record ? undefined : APPS.find(({ recognises }) => recognises(record));
  return app ? [found(nameOf(record), () => app.draftOf(record))] : [];
}

function documentOfJson(data: unknown): RecipeDocument {
  const root = asObject(data);
  if (isNewerArchive(root)) throw refusal('newer-version');
  if (isMealieBackup(root)) throw refusal('mealie-backup');
  if (ownPart(root, 'shelves')) return { recipes: [], shelves: ownShelves(root) };

  const records = asList(data).filter(isObject);
  const fromApps = records.map(foundInAppRecord);
  const graph = graphOf(records.filter((_, index) => fromApps[index]?.length === 0));
  const linked = graph.recipes.map((recipe) =>
    found(nameOf(recipe), () => schemaOrgDraft(recipe, graph)),
  );
  return { recipes: [...fromApps.flat(), ...linked] };
}

/** Data copied from a chat comes in a code fence, and from an editor under a comment. */
function unwrapped(text: string): string {
  return text.replace(/^```.*|```$|^(?:\/\/.*[\r\n]+)+|^\/\*[^]*?\*\//g, '').trim();
}

function documentOfText(whole: string, address: string): RecipeDocument {
  const text = unwrapped(whole.trim());
  if (/^(?:\{|\[\s*[{[\]])/.test(text)) return documentOfJson(parseJson(text));
  if (/^<[!?a-z]|<html[\s>]|<script\s/i.test(text)) {
    const drafts = webPageDrafts(text, address);
    return { recipes: drafts.map((draft) => found(draft.title, () => draft)) };
  }
  const pasted = pastedRecipes(text, address);
  return {
    recipes: pasted.map(({ title, draft }) => ({ ...found(title, draft), isPlainText: true })),
  };
}

export function documentOfBytes(
  packed: Uint8Array,
  address = '',
  contentType = '',
): RecipeDocument {
  const size = gzipSize(packed);
  if ((size ?? 0) > IMPORT_LIMITS.entryBytes) throw refusal('entry-too-large');
  const bytes = size === null ? packed : unpack(packed, Gunzip);
  if (isMhtml(bytes))
    return { recipes: mhtmlDrafts(bytes).map((draft) => found(draft.title, () => draft)) };
  return documentOfText(decodeText(bytes, contentType), address);
}
