import { appliesTo, COMMENT_LIMITS, type CommentAction } from '@cooking/core/comment';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { wishAction, type ShownComment } from '@/entities/comment';
import { useMyId } from '@/entities/session';
import { copyLink } from '@/entities/share';
import { Divider, MenuRow, Sheet, showToast, type IconName } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { CommentText } from '@/widgets/comment-text';
import { BlockSheet } from '@/widgets/person';
import { ReportRow, ReportSheet } from '@/widgets/report';
import { ShareSheet } from '@/widgets/share';
import { useThreadActions } from '../thread-context';
import { DeleteSheet, hideWithUndo } from './actions';

const CREATOR_ACTIONS: [CommentAction, IconName][] = [
  ['heart', 'heart-outline'],
  ['unheart', 'heart-dislike-outline'],
  ['pin', 'pin-outline'],
  ['unpin', 'pin'],
  ['show', 'eye-outline'],
  ['hide', 'eye-off-outline'],
];

export type CommentMenuProps = {
  comment: ShownComment;
  /** All that the thread shows. */
  comments: readonly ShownComment[];
  onEdit: () => void;
  onClose: () => void;
};

export function CommentMenu({
  comment,
  comments,
  onEdit,
  onClose,
}: CommentMenuProps): ReactElement {
  const t = useText();
  const myId = useMyId();
  const { post } = useThreadActions();
  const [asking, setAsking] = useState<'delete' | 'block' | 'report' | 'share' | null>(null);
  const { id, author, text, pending } = comment;
  const isMine = author?.id === myId;
  const isCreator = post.authorId === myId;
  if (asking === 'delete') return <DeleteSheet comments={[comment]} onClose={onClose} />;
  if (asking === 'block' && author) return <BlockSheet person={author} onClose={onClose} />;
  if (asking === 'report')
    return <ReportSheet targetType="comment" targetId={id} onClose={onClose} />;
  const subject = { type: 'comment', id, postId: post.id } as const;
  if (asking === 'share') {
    return <ShareSheet subject={subject} audience={post.visibility} onClose={onClose} />;
  }

  const closingAfter = (act: () => unknown) => (): void => {
    act();
    onClose();
  };

  function perform(action: CommentAction): void {
    const limit = COMMENT_LIMITS.pins;
    const pins = comments.filter(({ pinnedAt }) => pinnedAt > 0);
    if (action === 'hide') return hideWithUndo([comment]);
    if (action === 'pin' && pins.length >= limit) {
      return showToast(t('comment.error-too-many-pins', { limit }));
    }
    wishAction(action, [comment]);
    // It moves to the top, which may be out of sight.
    if (action === 'pin') showToast(t('comment.pinned'));
  }

  const offered = isCreator && !pending ? CREATOR_ACTIONS : [];
  return (
    <Sheet title={author?.displayName || t('comment.you')} onClose={onClose}>
      <View>
        <CommentText brief variant="small" text={text} />
      </View>
      <Divider />
      <View>
        {offered
          .filter(([action]) => appliesTo(action, comment))
          .map(([action, icon]) => (
            <MenuRow
              key={action}
              icon={icon}
              label={t(`comment.do-${action}`)}
              onPress={closingAfter(() => perform(action))}
            />
          ))}
        {isMine && (
          <MenuRow icon="create-outline" label={t('common.edit')} onPress={closingAfter(onEdit)} />
        )}
        {text !== '' && (
          <MenuRow
            icon="copy-outline"
            label={t('comment.copyText')}
            onPress={closingAfter(() =>
              setStringAsync(text).then(() => showToast(t('common.copied'))),
            )}
          />
        )}
        {!pending && (
          <MenuRow
            icon="link-outline"
            label={t('share.copyLink')}
            onPress={closingAfter(() => copyLink(subject))}
          />
        )}
        {!pending && (
          <MenuRow
            icon="arrow-redo-outline"
            label={t('share.share')}
            onPress={() => setAsking('share')}
          />
        )}
        {!isMine && <ReportRow onPress={() => setAsking('report')} />}
        {!isMine && (
          <MenuRow
            danger
            icon="ban-outline"
            label={t('profile.block')}
            onPress={() => setAsking('block')}
          />
        )}
        {(isMine || isCreator) && (
          <MenuRow
            danger
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => setAsking('delete')}
          />
        )}
      </View>
    </Sheet>
  );
}
