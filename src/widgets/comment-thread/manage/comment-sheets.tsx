import type { ReactElement } from 'react';
import { Sheet } from '@/shared/components';
import { corners } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { Picture } from '@/widgets/picture';
import { ReactionSheet } from '@/widgets/reaction';
import type { CommentSheetName } from '../thread-context';
import { useCommentReacting } from '../use-comment-reacting';
import { CommentMenu, type CommentMenuProps } from './comment-menu';

/** The sheets of one comment. They live outside the list, whose rows are recycled. */
export function CommentSheets({
  sheet,
  ...props
}: CommentMenuProps & { sheet: CommentSheetName }): ReactElement {
  const t = useText();
  const { comment, onClose } = props;
  const reacting = useCommentReacting(comment);
  if (sheet === 'menu') return <CommentMenu {...props} />;
  if (sheet === 'reactions') return <ReactionSheet reacting={reacting} onClose={onClose} />;
  return (
    <Sheet
      title={t('comment.photoBy', { name: comment.author?.displayName ?? '' })}
      onClose={onClose}
    >
      <Picture
        path={comment.photoPath}
        fit="contain"
        style={{ aspectRatio: 4 / 5, borderRadius: corners.card }}
      />
    </Sheet>
  );
}
