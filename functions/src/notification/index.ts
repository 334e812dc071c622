import * as contracts from '@cooking/core/notification';
import { serve } from '../shared/serve';
import { handleListNotifications, handleListUnreadNotifications } from './lists';

export const listNotifications = serve(contracts.listNotifications, handleListNotifications);
export const listUnreadNotifications = serve(
  contracts.listUnreadNotifications,
  handleListUnreadNotifications,
);
