export { type ByteSource, sourceOfBytes } from './archive/byte-source';
export type { CookbookItem, ImportedRecipe, Shelves } from './cookbook-item';
export { fingerprintOfId } from './fingerprint';
export { ENGLISH_IMPORT_LABELS, type ImportLabels } from './labels';
export { type ImportItem, openImport, type RecipeImport } from './open-import';
export { type ImportedPhoto, type Photo, photoOf, storableType } from './photo';
export { webAddressIn } from './plain-text';
export {
  IMPORT_LIMITS,
  type ImportProblem,
  type ImportProblemCode,
  mayHoldRecipes,
  problemOf,
  requireImportableSize,
} from './problem';
export { type ImportResult, type ReadyBatch, type ReportLine, runImport } from './run-import';
export { startArchive } from './write-archive';
