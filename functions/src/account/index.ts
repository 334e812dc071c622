import * as contracts from '@cooking/core/account';
import { checkAppVersion as versionCheck } from '@cooking/core/contract';
import { everyMinute } from '../shared/jobs';
import { serve } from '../shared/serve';
import { handleCreateAccount } from './create-account';
import { handleDeleteAccount } from './delete-account';
import { eraseDueAccounts } from './erasing/job';
import { handleGetMyData } from './my-data';

export const createAccount = serve(contracts.createAccount, handleCreateAccount);
export const getMyData = serve(contracts.getMyData, handleGetMyData);
export const deleteAccount = serve(contracts.deleteAccount, handleDeleteAccount);
// The gateway has already turned away an app that is too old.
export const checkAppVersion = serve(versionCheck, async () => null);
export const eraseDeletedAccounts = everyMinute(eraseDueAccounts);
