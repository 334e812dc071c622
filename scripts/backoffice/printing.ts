import type { Content, OpenReport, RunningBoost, ShownLogEntry } from '@cooking/core/moderation';

/** Who the log says changed a role. */
export const OPERATOR_ID = 'operator';

/** Spells out each character that could move the cursor, start a line or reorder one. */
export function inert(text: string): string {
  return text.replace(
    /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

const who = (handle: string | null): string => (handle === null ? '(deleted)' : `@${handle}`);
const when = (time: number): string => `${new Date(time).toISOString().slice(0, 16)}Z`;
const quoted = (label: string, text: string): string[] =>
  text === '' ? [] : [`  ${label}: ${JSON.stringify(text)}`];

function contentLines(content: Content | null, mediaUrl: string): string[] {
  if (!content) return ['  now: (gone)'];
  return [
    ...content.lines.flatMap((line) => quoted('now', line)),
    ...content.mediaPaths.map((path) => `  media: ${mediaUrl}/${path}`),
  ];
}

export function reportLines(report: OpenReport, mediaUrl: string): string[] {
  return [
    `report ${report.id}`,
    `  ${report.targetType} ${report.targetId} of ${who(report.ownerHandle)}`,
    `  ${report.reason}, from ${who(report.reporterHandle)} at ${when(report.createdAt)}`,
    ...quoted('details', report.details),
    ...quoted('as reported', report.excerpt),
    ...contentLines(report.content, mediaUrl),
    '',
  ];
}

export function boostLines(boost: RunningBoost, mediaUrl: string): string[] {
  return [
    `boost ${boost.id}`,
    `  post ${boost.postId} of ${who(boost.ownerHandle)}, reach ${boost.reach}`,
    ...contentLines(boost.content, mediaUrl),
    '',
  ];
}

export function logLine(entry: ShownLogEntry): string {
  const { createdAt, moderatorHandle, action, targetType, targetId, ownerHandle, reason } = entry;
  const doer = entry.moderatorId === OPERATOR_ID ? '(operator)' : who(moderatorHandle);
  const deed = `${doer} ${action} ${targetType} ${targetId} of ${who(ownerHandle)}`;
  return `${when(createdAt)} ${deed}${reason ? ` (${reason})` : ''}`;
}
