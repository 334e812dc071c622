import * as contracts from '@cooking/core/moderation';
import { handleListLog, handleListOpenReports, handleListRunningBoosts } from './lists';
import { handleModerate } from './moderate';
import { serveModerators } from './role';

export const listOpenReports = serveModerators(contracts.listOpenReports, handleListOpenReports);
export const listRunningBoosts = serveModerators(
  contracts.listRunningBoosts,
  handleListRunningBoosts,
);
export const listModerationLog = serveModerators(contracts.listModerationLog, handleListLog);
export const moderate = serveModerators(contracts.moderate, handleModerate);
