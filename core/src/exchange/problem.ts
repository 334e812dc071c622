import { isRefusal, Refusal } from '../contract';
import { MEGABYTE } from '../media';

export const IMPORT_LIMITS = {
  archiveBytes: 1024 * MEGABYTE,
  /** All of an archive's entries together, nested ones included. */
  unpackedBytes: 2048 * MEGABYTE,
  entryBytes: 50 * MEGABYTE,
  recipes: 10_000,
  /** Tandoor's zips within a zip, zipped again, make three. */
  nesting: 4,
  plainTextCharacters: 200_000,
  noteCharacters: 20_000,
} as const;

export const IMPORT_PROBLEM_CODES = [
  'archive-too-large',
  'too-many-recipes',
  'entry-too-large',
  'nested-too-deep',
  'damaged',
  'encrypted',
  'unsupported-compression',
  'not-utf8-text',
  'no-recipe',
  'recipe-too-long',
  'newer-version',
  'mealie-backup',
  'pdf-file',
  'document-file',
  'spreadsheet-file',
  'database-file',
  'other-archive',
  'picture-file',
  'unknown-data',
  'unknown-table',
  'template',
  'unused-photo',
] as const;
export type ImportProblemCode = (typeof IMPORT_PROBLEM_CODES)[number];

/** `name` is the recipe's title where that could be read, and otherwise its file's name. */
export type ImportProblem = { code: ImportProblemCode; name: string };

/** Whether a file that was left out for this reason may have held recipes. */
export function mayHoldRecipes({ code }: ImportProblem): boolean {
  return !['no-recipe', 'template', 'unused-photo'].includes(code);
}

export function refusal(code: ImportProblemCode, name = ''): Refusal<ImportProblemCode> {
  return new Refusal<ImportProblemCode>(code, { name });
}

/** Only a refusal is the file's fault. Anything else, such as a failed disk read, is thrown on. */
export function problemOf(error: unknown, name: string): ImportProblem {
  if (!isRefusal(error)) throw error;
  const code = IMPORT_PROBLEM_CODES.find((known) => known === error.code);
  if (!code) throw error;
  return { code, name: String(error.values.name || name) };
}

/** Runs a library's parser, whose own errors mean that the input is at fault. */
export function orRefuse<T>(code: ImportProblemCode, parse: () => T): T {
  try {
    return parse();
  } catch (error) {
    throw isRefusal(error) ? error : refusal(code);
  }
}

export function requireImportableSize({ name, size }: { name: string; size: number }): void {
  if (size > IMPORT_LIMITS.archiveBytes) throw refusal('archive-too-large', name);
}
