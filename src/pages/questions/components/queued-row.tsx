import type { QueuedComment } from '@cooking/core/comment';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { wishAction } from '@/entities/comment';
import { AppText, Button, Icon, Tappable } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import type { Fetched } from '@/shared/query';
import { CommentContent } from '@/widgets/comment-thread';
import { Picture } from '@/widgets/picture';

type QueuedRowProps = { comment: Fetched<QueuedComment>; onAnswer: () => void };

export function QueuedRow({ comment, onAnswer }: QueuedRowProps): ReactElement {
  const t = useText();
  const { border } = useColors();
  const { id, post, author } = comment;
  const title = post.recipe?.title ?? (post.caption || t('profile.post'));
  const isHeld = comment.state === 'held';
  return (
    <View
      role="group"
      aria-label={author?.displayName}
      style={[styles.row, { borderColor: border }]}
    >
      <Tappable
        role="link"
        label={t('comment.openInPost', { title })}
        style={styles.line}
        onPress={() => router.push(routes.post(post.id, { comment: id }))}
      >
        <Picture
          path={post.thumbPath}
          fallback={<Icon name="restaurant-outline" size={16} color="accent" />}
          style={styles.thumb}
        />
        <AppText variant="small" color="secondary" numberOfLines={1} style={{ flexShrink: 1 }}>
          {title}
        </AppText>
        <Icon name="chevron-forward" size={14} color="secondary" />
      </Tappable>
      <CommentContent comment={comment} post={post} />
      <View style={[styles.line, styles.buttons]}>
        <Button
          compact
          look="tinted"
          label={t(isHeld ? 'comment.approve' : 'comment.answer')}
          onPress={isHeld ? () => wishAction('show', [comment]) : onAnswer}
        />
        <Button
          compact
          look="plain"
          label={t(isHeld ? 'comment.do-hide' : 'comment.do-dismiss')}
          onPress={() => wishAction(isHeld ? 'hide' : 'dismiss', [comment])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    borderBottomWidth: 1,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.touch },
  buttons: { flexWrap: 'wrap', marginTop: space.sm },
  thumb: { width: 28, height: 28, borderRadius: corners.small },
});
