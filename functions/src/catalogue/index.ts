import { everyMinute } from '../shared/jobs';
import { tendCatalogue } from './tend';

export const catalogueJob = everyMinute(tendCatalogue);
