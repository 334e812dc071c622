import { open } from 'node:fs/promises';
import path from 'node:path';
import {
  type ImportedRecipe,
  type ImportProblem,
  type ImportProblemCode,
  mayHoldRecipes,
  openImport,
  problemOf,
  sourceOfBytes,
} from '@cooking/core/exchange';
import type { RecipeContent } from '@cooking/core/recipe';

export type FileRecipe = {
  /** The file's own identifier, or else a digest of the recipe. */
  id: string;
  content: RecipeContent;
  authorName: string;
  keywords: string[];
  /** Absolute, and null unless the file names a path within its own folder. It may not exist. */
  imagePath: string | null;
  videoPath: string | null;
};

export type RecipeFile = {
  recipes: FileRecipe[];
  /** Names each recipe or file that could not be read, or says why none could. */
  error: string | null;
  /** Names what else was in it, such as a README. */
  leftOut?: string[];
};

const PROBLEMS: Record<ImportProblemCode, string> = {
  'archive-too-large': 'is over the limit of 1 GB for an archive, or 2 GB unpacked',
  'too-many-recipes': 'is over the limit of 10,000 recipes',
  'entry-too-large': 'unpacks past the limit of 50 MB',
  'nested-too-deep': 'is nested too deeply',
  damaged: 'is damaged or cut short',
  encrypted: 'is protected by a password',
  'unsupported-compression': 'is compressed in a way that is not supported; zip it again',
  'not-utf8-text': 'is neither a zip archive nor text in UTF-8',
  'no-recipe': 'holds no recipe',
  'recipe-too-long': 'is too long: a recipe has at most 200 ingredients and 200 steps',
  'newer-version': 'was exported by a newer version of this app',
  'mealie-backup': "is a backup of Mealie's database; export the recipes from Mealie instead",
  'pdf-file': 'is a PDF, which cannot be read; copy its text into a text file',
  'document-file': 'is a Word or other document, which cannot be read; save it as plain text',
  'spreadsheet-file': 'is a spreadsheet, which cannot be read; save it as CSV in UTF-8',
  'database-file': "is an app's database, which cannot be read; export the recipes from that app",
  'other-archive': 'is a RAR, 7z or tar archive, which cannot be read; unpack it and make a zip',
  'picture-file': 'is a picture, whose text cannot be read',
  'unknown-data': 'is XML, JSON, YAML or other data in a layout that is not known',
  'unknown-table': 'is a table with no columns for a title and for ingredients or steps',
  template: 'is a template, not a recipe',
  'unused-photo': 'is a photo that no recipe uses',
};

function describe({ code, name }: ImportProblem): string {
  return `"${name}" ${PROBLEMS[code]}.`;
}

function pathBeside(file: string, reference = ''): string | null {
  if (!reference || /^[a-z]+:\/\//i.test(reference)) return null;
  const folder = path.dirname(path.resolve(file));
  const target = path.resolve(folder, reference);
  return path.relative(folder, target).split(path.sep)[0] === '..' ? null : target;
}

function fileRecipes(file: string, { content, fingerprint, stated }: ImportedRecipe): FileRecipe[] {
  if (!content) return [];
  return [
    {
      id: stated?.identifier || fingerprint,
      content: {
        ...content,
        description: content.description.slice(0, stated?.description.length),
      },
      authorName: stated?.authorName || (content.source?.name ?? ''),
      keywords: stated?.keywords ?? [],
      imagePath: pathBeside(file, stated?.image),
      videoPath: pathBeside(file, stated?.video),
    },
  ];
}

async function read(file: string): Promise<RecipeFile> {
  const recipes: FileRecipe[] = [];
  const problems: ImportProblem[] = [];
  const others: string[] = [];
  const handle = await open(file);
  try {
    const stats = await handle.stat();
    const readPiece = async (offset: number, length: number): Promise<Uint8Array> =>
      (await handle.read(new Uint8Array(length), 0, length, offset)).buffer;
    // A pipe has no size and can be read only once.
    const bytes = stats.isFile()
      ? { size: stats.size, read: readPiece }
      : sourceOfBytes(await handle.readFile());
    const source = await openImport([{ ...bytes, name: path.basename(file) }]);
    for await (const { recipe, problem } of source.items()) {
      if (recipe) recipes.push(...fileRecipes(file, recipe));
      else problems.push(problem);
    }
    for (const problem of source.leftOut) {
      if (mayHoldRecipes(problem)) problems.push(problem);
      else others.push(describe(problem));
    }
  } catch (error) {
    problems.push(problemOf(error, file));
  } finally {
    await handle.close();
  }
  const error = problems.map(describe).join(' ') || null;
  return { recipes, error, ...(others.length > 0 && { leftOut: others }) };
}

/** Reads any file that the app imports. */
export async function readRecipeFile(file: string): Promise<RecipeFile> {
  try {
    return await read(file);
  } catch (error) {
    if (!(error instanceof Error && 'syscall' in error)) throw error;
    return { recipes: [], error: `"${file}" cannot be read (${error.message}).` };
  }
}
