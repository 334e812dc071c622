import * as contracts from '@cooking/core/account';
import { everyMinute } from '../shared/jobs';
import { serve } from '../shared/serve';
import { handleCreateAccount } from './create-account';
import { handleDeleteAccount } from './delete-account';
import { eraseDueAccounts } from './erasing/job';
import { handleGetMyData } from './my-data';

export const createAccount = serve(contracts.createAccount, handleCreateAccount);
export const getMyData = serve(contracts.getMyData, handleGetMyData);
export const deleteAccount = serve(contracts.deleteAccount, handleDeleteAccount);
export const eraseDeletedAccounts = everyMinute(eraseDueAccounts);
