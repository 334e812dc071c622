import { z } from 'zod';
import { callable, idSchema, timeSchema } from '../contract';
import { limitedText } from '../text';

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'hate',
  'sexual',
  'violence',
  'unsafe',
  'stolen',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportDetailsSchema = limitedText(1000);

const reportTargetSchema = z.object({
  targetType: z.enum(['post', 'comment', 'user', 'live']),
  targetId: idSchema,
  /** For a person who is reported from a live's chat: the line, which goes when the live ends. */
  chatLineId: idSchema.nullish(),
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

const newReportSchema = reportTargetSchema.extend({
  reason: z.enum(REPORT_REASONS),
  details: reportDetailsSchema,
});
export type NewReport = z.infer<typeof newReportSchema>;

/** `reports/{id}`, which only the server reads and writes. */
export const reportSchema = newReportSchema.omit({ chatLineId: true }).extend({
  id: z.string(),
  reporterId: idSchema,
  /** Whose post, comment, profile or live it is. */
  ownerId: idSchema,
  /** Its words when it was reported, since they can be edited afterwards. */
  excerpt: z.string(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: timeSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** There is one report for a person and a target. */
export function reportId(reporterId: string, { targetType, targetId }: ReportTarget): string {
  return [reporterId, targetType, targetId].join('_');
}

export const sendReport = callable('sendReport', newReportSchema, z.null());
