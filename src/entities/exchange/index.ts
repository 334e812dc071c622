export type { Exported } from './api/export-api';
export type { ImportInput, ImportPreview, PreviewItem } from './api/prepare-import';
export * from './hooks/use-export';
export * from './hooks/use-import';
export type { ImportRun } from './store/import-store';
