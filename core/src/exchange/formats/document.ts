// Tells a file's format from its contents, and finds its recipes.
import { Gunzip } from 'fflate';
import { inSlices } from '../../text';
import type { Listed, TextFile } from '../apps/fields';
import { gzipSize, unpack } from '../archive/inflate';
import type { ReadRecipe, Shelves } from '../cookbook-item';
import { decodeText } from '../decode-text';
import type { Draft } from '../draft';
import type { ImportLabels } from '../labels';
import { IMPORT_LIMITS, orRefuse, refusal } from '../problem';
import { recipeOfDraft } from '../recipe-of-draft';
import { draftsOfFields } from './app-fields';
import { foreignKindOf } from './foreign-files';
import { parseHtml } from './html';
import { asList, asObject, isObject, type JsonObject, nameOf, parseJson } from './json';
import { graphOf } from './linked-data';
import { isMealie, isMealieBackup, mealieDraft } from './mealie';
import { isMhtml, mhtmlDrafts } from './mhtml';
import { isNewerArchive, ownPart, ownRecipe, ownShelves } from './own-archive';
import { isPaprika, paprikaDraft } from './paprika';
import { pastedRecipesInSlices } from './pasted-text';
import { schemaOrgDraft } from './schema-org';
import { isTandoor, tandoorDraft } from './tandoor';
import { webPageDrafts } from './web-page';

/** A recipe that is found, and so counted, but not yet read. */
export type Found = {
  isPlainText?: boolean;
  /** Empty if it is not known until then. */
  title: string;
  read: (labels: ImportLabels) => ReadRecipe;
};

/** What one file holds. */
export type RecipeDocument = {
  recipes: Found[];
  /** The names of its parts that are no recipe, such as the footer of a table. */
  others?: string[];
  shelves?: Shelves;
  /** All of it, decoded. */
  text?: string;
};

export type Origin = Pick<TextFile, 'name' | 'pause'> & {
  photosNamedAlike?: readonly string[];
  address?: string;
  contentType?: string;
};

const APPS = [
  { recognises: isMealie, draftOf: mealieDraft },
  { recognises: isTandoor, draftOf: tandoorDraft },
  { recognises: isPaprika, draftOf: paprikaDraft },
] as const;

/** What Liquid, Jinja, Handlebars and their kin would have replaced. */
const PLACEHOLDER = /\{\{[^{}]{1,200}\}\}|\{%[^%]{1,200}%\}|<%[^%]{1,200}%>|\$\{[^{}]{1,200}\}/;
const STAND_IN_TITLE =
  /^\W*(?:(?:your |my |the )?recipe(?:'s)? (?:name|title|template)(?: here)?|title)\W*$/i;
/** It may show a recipe, but only as an example. */
const README = /(?:^|\/)(?:readme|licen[cs]e|contributing|changelog|code_of_conduct)[^/]*$/i;
const PAGE = /^<[!?a-z]|<html[\s>]|<script\s/i;

type Readers = typeof import('../apps');
let readers: Readers | undefined;

async function loadReaders(): Promise<Readers> {
  readers ??= await import('../apps');
  return readers;
}

function isTemplate({ title, ingredients }: Draft): boolean {
  const unfilled = ingredients.filter(({ text }) => PLACEHOLDER.test(text));
  return (
    PLACEHOLDER.test(title) ||
    STAND_IN_TITLE.test(title) ||
    unfilled.length > ingredients.length / 2
  );
}

function found(title: string, draftOf: () => Draft): Found {
  return {
    title,
    read(labels) {
      const draft = draftOf();
      if (isTemplate(draft)) throw refusal('template');
      return recipeOfDraft(draft, labels);
    },
  };
}

/** A file's only recipe is looked at now, so that a template is never counted as one. */
function documentOfDrafts(drafts: { title: string; draft: () => Draft }[]): RecipeDocument {
  const only = drafts.length === 1 ? drafts[0]?.draft() : undefined;
  if (only && isTemplate(only)) throw refusal('template');
  return { recipes: drafts.map(({ title, draft }) => found(title, only ? () => only : draft)) };
}

function documentOfReadDrafts(drafts: Draft[]): RecipeDocument {
  return documentOfDrafts(drafts.map((draft) => ({ title: draft.title, draft: () => draft })));
}

function documentOfListed(listed: Listed[]): RecipeDocument {
  const [first] = listed;
  const only = listed.length === 1 && first && 'read' in first && orRefuse('damaged', first.read);
  if (only === 'damaged') throw refusal('damaged');
  if (only) return documentOfReadDrafts(draftsOfFields(only));

  const isOther = (one: Listed): boolean => 'problem' in one && one.problem === 'no-recipe';
  const draftOf = (one: Listed): Draft => {
    const fields = 'read' in one ? one.read() : 'damaged';
    if (fields === 'damaged') throw refusal('damaged');
    const [draft, another] = draftsOfFields(fields);
    if (!draft || another) throw refusal(another ? 'unknown-data' : 'no-recipe', fields.title);
    return draft;
  };
  return {
    recipes: listed.flatMap((one) =>
      isOther(one) ? [] : found(one.title ?? '', () => draftOf(one)),
    ),
    others: listed.filter(isOther).map(({ title = '' }) => title),
  };
}

function foundInAppRecord(record: JsonObject): Found[] {
  if (ownPart(record, 'item')) {
    return [{ title: nameOf(record), read: () => ownRecipe(record) }];
  }
  const app = '@type' in record ? undefined : APPS.find(({ recognises }) => recognises(record));
  return app ? [found(nameOf(record), () => ({ ...app.draftOf(record), hasMarks: true }))] : [];
}

async function documentOfJson(data: unknown, { name, pause }: Origin): Promise<RecipeDocument> {
  const root = asObject(data);
  if (isNewerArchive(root)) throw refusal('newer-version');
  if (isMealieBackup(root)) throw refusal('mealie-backup');
  if (ownPart(root, 'shelves')) return { recipes: [], shelves: ownShelves(root) };

  await pause();
  const records = asList(data).filter(isObject);
  const fromApps = records.map(foundInAppRecord);
  const graph = graphOf(records.filter((_, index) => fromApps[index]?.length === 0));
  const linked = graph.recipes.map((recipe) =>
    found(nameOf(recipe), () => ({ ...schemaOrgDraft(recipe, graph), hasMarks: true })),
  );
  const recipes = [...fromApps.flat(), ...linked];
  if (recipes.length > 0) return { recipes };

  await pause();
  const listed = (await loadReaders()).listInJson(data, name);
  if (listed.length === 0) throw refusal(records.length > 0 ? 'unknown-data' : 'no-recipe');
  return documentOfListed(listed);
}

/** Data copied from a chat comes in a code fence, and from an editor under a comment. */
function unwrapped(text: string): string {
  const opened = text.replace(/^(?:```.*|(?:\/\/.*\n+)+|\/\*[^]*?\*\/)/, '');
  return (opened.endsWith('```') ? opened.slice(0, -3) : opened).trim();
}

async function documentOfText(text: string, origin: Origin): Promise<RecipeDocument> {
  const { name, pause, address = '', photosNamedAlike = [] } = origin;
  if (/^(?:\{(?!\s*Exported|[{%])|\[\s*[{[\]])/.test(text))
    return documentOfJson(parseJson(text), origin);
  if (!text || (!address && README.test(name))) return { recipes: [] };
  const isPage = PAGE.test(text);
  if (!address || !isPage) {
    const parse: TextFile['parse'] = (markup, syntax) => parseHtml(markup, syntax).root;
    const { listInText } = await loadReaders();
    const listed = await listInText({ name, text, photosNamedAlike, parse, pause });
    if (typeof listed === 'string') throw refusal(listed);
    if (listed) return documentOfListed(listed);
  }
  if (isPage) return documentOfReadDrafts(await inSlices(webPageDrafts(text, address), pause));
  const hasMarks = /\.(?:md|markdown)$/i.test(name);
  const pasted = await pastedRecipesInSlices(text, address, pause);
  const { recipes } = documentOfDrafts(
    pasted.map(({ title, draft }) => ({ title, draft: () => ({ ...draft(), hasMarks }) })),
  );
  return { recipes: recipes.map((recipe) => ({ ...recipe, isPlainText: true })) };
}

export async function documentOfBytes(packed: Uint8Array, origin: Origin): Promise<RecipeDocument> {
  const size = gzipSize(packed);
  if ((size ?? 0) > IMPORT_LIMITS.entryBytes) throw refusal('entry-too-large');
  const bytes = size === null ? packed : await unpack(packed, Gunzip, origin.pause);
  const foreign = foreignKindOf(bytes, origin.name);
  if (foreign) throw refusal(foreign);
  if (isMhtml(bytes)) return documentOfReadDrafts(await inSlices(mhtmlDrafts(bytes), origin.pause));
  const decoded = decodeText(bytes, origin.contentType);
  await origin.pause();
  // DOS programs end a file with Ctrl-Z.
  const text = unwrapped(decoded.replace(/\r\n?|\x1a/g, '\n').trim());
  await origin.pause();
  return { ...(await documentOfText(text, origin)), text };
}
