import * as contracts from '@cooking/core/report';
import { serve } from '../shared/serve';
import { handleSendReport } from './reports';

export const sendReport = serve(contracts.sendReport, handleSendReport);
