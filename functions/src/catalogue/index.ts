import { everyMinute } from '../shared/jobs';
import { retireOlderCatalogues } from './retire';
import { tendCatalogue } from './tend';

export const catalogueJob = everyMinute(tendCatalogue);
export const olderCataloguesJob = everyMinute(retireOlderCatalogues);
