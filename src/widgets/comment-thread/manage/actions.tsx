import type { ReactElement } from 'react';
import { wishAction, type ShownComment } from '@/entities/comment';
import { ConfirmSheet, showToast } from '@/shared/components';
import { translate, useText } from '@/shared/i18n';

export function hideWithUndo(comments: readonly ShownComment[]): void {
  wishAction('hide', comments);
  // Undoing must not publish a comment that was held for review.
  const wereShown = comments.filter(({ state }) => state === 'shown');
  const undo = { label: translate('common.undo'), onPress: () => wishAction('show', wereShown) };
  const message = translate('comment.hiddenCount', { count: comments.length });
  showToast(message, ...(wereShown.length > 0 ? [undo] : []));
}

type DeleteSheetProps = {
  comments: readonly ShownComment[];
  onDeleted?: () => void;
  onClose: () => void;
};

export function DeleteSheet({ comments, onDeleted, onClose }: DeleteSheetProps): ReactElement {
  const t = useText();
  return (
    <ConfirmSheet
      title={t('comment.deleteTitle', { count: comments.length })}
      hint={t('comment.deleteHint')}
      confirmLabel={t('common.delete')}
      onConfirm={() => {
        wishAction('delete', comments);
        onDeleted?.();
      }}
      onClose={onClose}
    />
  );
}
