// The readers of other apps' files. The web build loads this folder as a script of its own when a
// file is imported. Expo would move a module that it shared with the rest of the importer into the
// first download, so it imports only types from there.
import { readCooklang } from './cooklang';
import { readCookmate } from './cookmate';
import { readCopyMeThatPage, readCopyMeThatText } from './copy-me-that';
import { croutonFields, isCrouton } from './crouton';
import type { Listed, Reader, TextFile } from './fields';
import { readFrontMatter } from './front-matter';
import { readGourmet } from './gourmet';
import { readLabelledText } from './labelled-text';
import { readLivingCookbook } from './living-cookbook';
import { rootTagOf } from './markup';
import { readMasterCookText } from './mastercook-text';
import { readMasterCookXml } from './mastercook-xml';
import { readMealMaster } from './mealmaster';
import { entriesOf, fieldsOfEntries, isMapping, listRecords } from './named-fields';
import { readRecipeKeeper } from './recipe-keeper';
import { readRecipeMd } from './recipemd';
import { readRecipeMl } from './recipeml';
import { isOtherTable, readTable } from './table';
import { readYaml } from './yaml-file';

const MARKUP_READERS: Reader[] = [
  readRecipeKeeper,
  readCopyMeThatPage,
  readCookmate,
  readMasterCookXml,
  readGourmet,
  readLivingCookbook,
  readRecipeMl,
];

/** Those with the surest signs come first. */
const TEXT_READERS: Reader[] = [
  readMealMaster,
  readMasterCookText,
  readRecipeMd,
  readTable,
  readCooklang,
  readLabelledText,
  readFrontMatter,
  readYaml,
  readCopyMeThatText,
];

const UNREAD_PROGRAMS = /^=====.*REZKONV|^@@@@@ Now You're|^\*{5}AccuChef|Recipe Via Compu-Chef/im;

function isOtherXml(file: TextFile): boolean {
  const isXml = /^<\?xml|^<!DOCTYPE (?!html)/i.test(file.text) || /\.xml$/i.test(file.name);
  return isXml && rootTagOf(file) !== 'html';
}

/** Null for what may be a web page or plain text. */
export async function listInText(
  file: TextFile,
): Promise<Listed[] | 'unknown-data' | 'unknown-table' | null> {
  const isMarkup = /^<[!?a-z]/i.test(file.text);
  for (const reader of isMarkup ? MARKUP_READERS : TEXT_READERS) {
    const listed = await reader(file);
    if (listed) return listed;
    await file.pause();
  }
  if (isMarkup) return isOtherXml(file) ? 'unknown-data' : null;
  if (/\.ya?ml$/i.test(file.name) || UNREAD_PROGRAMS.test(file.text)) return 'unknown-data';
  return isOtherTable(file) ? 'unknown-table' : null;
}

/** Mela counts seconds from 2001, as Apple's systems do. */
function melaRecipe({ date, ...record }: Record<string, unknown>): Listed {
  const added = new Date(Date.UTC(2001, 0) + 1000 * Number(date)).toJSON();
  return { read: () => fieldsOfEntries(entriesOf({ ...record, date: added })) };
}

/** Crouton and Mela, and by their fields' names My Recipe Box, Broccoli, Domestica and others. */
export function listInJson(data: unknown, name: string): Listed[] {
  const records = [data].flat().filter(isMapping);
  if (records.some(isCrouton))
    return records.map((record) => ({ read: () => croutonFields(record) }));
  const isMela = /\.melarecipe$/i.test(name) || records.some((record) => 'wantToCook' in record);
  return isMela ? records.map(melaRecipe) : listRecords(data);
}
