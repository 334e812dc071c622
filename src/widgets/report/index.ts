export * from './report-row';
export * from './report-sheet';
