import * as contracts from '@cooking/core/media';
import { everyMinute } from '../shared/jobs';
import { serve } from '../shared/serve';
import { clearAbandoned } from './loose-files';
import { handleRemoveMedia } from './remove';
import { handleRequestUpload, handleRequestUploads } from './request-upload';

export const requestUpload = serve(contracts.requestUpload, handleRequestUpload);
export const requestUploads = serve(contracts.requestUploads, handleRequestUploads);
export const removeMedia = serve(contracts.removeMedia, handleRemoveMedia);
export const clearAbandonedUploads = everyMinute(clearAbandoned);
