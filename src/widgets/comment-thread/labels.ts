import type { CommentKind, Line } from '@cooking/core/comment';
import truncate from 'lodash/truncate';
import type { IconName } from '@/shared/components';
import type { Translate } from '@/shared/i18n';

export const KIND_ICONS: Record<CommentKind, IconName> = {
  question: 'help-circle-outline',
  tip: 'bulb-outline',
  made: 'restaurant-outline',
};

export const LINE_ICON: IconName = 'list-outline';

const LONGEST_NAME = 28;

/** "Step 2", or as much of an ingredient's line as fits a chip. */
export function lineName(t: Translate, { stepNumber, text }: Line): string {
  if (stepNumber !== null) return t('comment.step', { number: stepNumber });
  return truncate(text, { length: LONGEST_NAME, omission: '…' });
}
