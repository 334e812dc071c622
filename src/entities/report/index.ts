export { wishReport } from './api/report-api';
export * from './hooks/use-reported';
