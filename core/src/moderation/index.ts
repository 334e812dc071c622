import { z } from 'zod';
import { deleteAccount, getMyData } from '../account';
import { boostSchema } from '../boost';
import { callable, cursorSchema, idSchema, pageOf, timeSchema } from '../contract';
import { mediaPathSchema } from '../media';
import { handleSchema } from '../profile';
import { REPORT_REASONS, reportSchema } from '../report';
import { stateRegion, verifyIdentity } from '../wallet';

/** Why `lockouts/{uid}` exists. Each is also the code with which that person is refused. */
export type LockoutCause = 'suspended' | 'account-deleted';

const STILL_OPEN: Record<LockoutCause, { name: string }[]> = {
  // They may still take their data and their earnings, and leave.
  suspended: [getMyData, stateRegion, verifyIdentity, deleteAccount],
  'account-deleted': [deleteAccount],
};

export function isOpenDespite(cause: LockoutCause, callableName: string): boolean {
  return STILL_OPEN[cause].some(({ name }) => name === callableName);
}

const reason = z.enum(REPORT_REASONS);
const reportId = z.string().regex(/^[A-Za-z0-9-]{1,128}_[a-z]+_[A-Za-z0-9-]{1,128}$/);

const orderSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('dismiss'), target: reportId }),
  /** Without a reason of the moderator's, the author is told the reporter's. */
  z.object({ action: z.literal('remove'), target: reportId, reason: reason.nullish() }),
  z.object({ action: z.literal('end-live'), target: idSchema, reason }),
  z.object({ action: z.literal('reject-boost'), target: idSchema, reason }),
  z.object({ action: z.literal('suspend'), target: handleSchema, reason }),
  z.object({ action: z.literal('reinstate'), target: handleSchema }),
  /** A suspension hides a file but leaves its address working. This deletes it, and its post. */
  z.object({ action: z.literal('remove-file'), target: mediaPathSchema, reason }),
]);
export type Order = z.infer<typeof orderSchema>;

export type ModerationRefusalCode = 'report-closed' | 'not-suspended';

/** `moderationLog/{id}`. It holds ids only, so that a deleted person can be taken out of it. */
export const logEntrySchema = z.object({
  moderatorId: idSchema,
  action: z.string(),
  targetType: z.enum([...reportSchema.shape.targetType.options, 'boost']),
  targetId: idSchema,
  ownerId: idSchema,
  reason: reason.nullable(),
  createdAt: timeSchema,
});
export type LogEntry = z.infer<typeof logEntrySchema>;

/** A target as it stands now, whatever its audience. */
const contentSchema = z.object({ lines: z.array(z.string()), mediaPaths: z.array(z.string()) });
export type Content = z.infer<typeof contentSchema>;

/** Null for someone who has gone. */
const handle = z.string().nullable();
const paged = z.object({ cursor: cursorSchema });
const shown = { ownerHandle: handle, content: contentSchema.nullable() };

const openReportSchema = reportSchema.extend({ ...shown, reporterHandle: handle });
export type OpenReport = z.infer<typeof openReportSchema>;

const runningBoostSchema = boostSchema.extend(shown);
export type RunningBoost = z.infer<typeof runningBoostSchema>;

const shownLogEntrySchema = logEntrySchema.extend({ moderatorHandle: handle, ownerHandle: handle });
export type ShownLogEntry = z.infer<typeof shownLogEntrySchema>;

export const listOpenReports = callable('listOpenReports', paged, pageOf(openReportSchema));
export const listRunningBoosts = callable(
  'listRunningBoosts',
  z.null(),
  z.array(runningBoostSchema),
);
export const listModerationLog = callable('listModerationLog', paged, pageOf(shownLogEntrySchema));
export const moderate = callable('moderate', orderSchema, z.null());
