import { everyMinute } from '../shared/jobs';
import { payLastPeriod } from './pay';

export const payCreatorProgramme = everyMinute(payLastPeriod);
