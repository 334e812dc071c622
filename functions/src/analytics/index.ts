import * as contracts from '@cooking/core/analytics';
import { serve } from '../shared/serve';
import { handleGetAnalytics } from './report';

export const getAnalytics = serve(contracts.getAnalytics, handleGetAnalytics);
