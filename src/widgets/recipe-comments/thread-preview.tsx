import type { Post } from '@cooking/core/post';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThread, WHOLE_THREAD } from '@/entities/comment';
import { AppText, Button, Skeleton, Tappable } from '@/shared/components';
import { corners, sizes, space } from '@/shared/design';
import { describeError, formatCount, useText } from '@/shared/i18n';
import { CommentText } from '@/widgets/comment-text';
import { openComments } from '@/widgets/comments';
import { Avatar, Picture } from '@/widgets/picture';
import { WriteButton } from './write-buttons';

const COMMENTS_SHOWN = 3;

/** The start of a post's thread, on its recipe. */
export function ThreadPreview({ post }: { post: Post }): ReactElement {
  const t = useText();
  const { rows, list, commentCount, closure } = useThread(post, WHOLE_THREAD);
  const comments = rows
    .flatMap((row) => (row.type === 'comment' && !row.comment.deleted ? row.comment : []))
    .slice(0, COMMENTS_SHOWN);
  const isStuck = !list.data && (list.isError || list.isPaused);

  return (
    <>
      {comments.map(({ id, author, text, mentions, photoPath, pending }) => (
        <Tappable
          key={id}
          label={`${author?.displayName}: ${text}`}
          style={styles.comment}
          onPress={() => openComments({ post, linkedId: pending ? undefined : id })}
        >
          {author && <Avatar person={author} size={36} />}
          <View style={{ flex: 1 }}>
            <AppText variant="label" numberOfLines={1}>
              {author?.displayName}
            </AppText>
            <CommentText brief variant="small" text={text} mentions={mentions} />
          </View>
          {photoPath && <Picture path={photoPath} style={styles.photo} />}
        </Tappable>
      ))}
      {list.isLoading && <Skeleton height={sizes.touch} />}
      {(isStuck || (list.data && comments.length === 0)) && (
        <AppText variant="small" color="secondary">
          {isStuck
            ? describeError(t, list.error)
            : t(closure ? `comment.closed-${closure}` : 'comment.noneHint')}
        </AppText>
      )}
      {commentCount > 0 && (
        <Button
          compact
          look="outlined"
          icon="chatbubble-outline"
          label={`${t('comment.seeAll')} · ${formatCount(t, commentCount)}`}
          onPress={() => openComments({ post })}
        />
      )}
      {closure === null && (
        <View style={styles.buttons}>
          <WriteButton compact post={post} kind="question" />
          <WriteButton compact post={post} kind="made" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  comment: { flexDirection: 'row', gap: space.md, minHeight: sizes.touch },
  photo: { width: 56, height: 56, borderRadius: corners.field },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
