import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { wishAction, type ShownComment } from '@/entities/comment';
import type { Reacting } from '@/entities/reaction';
import { useMyId } from '@/entities/session';
import { AppText, Icon, IconButton, Tappable } from '@/shared/components';
import { sizes, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { selfContained } from '@/shared/platform/self-contained';
import type { Link } from '@/widgets/comment-text';
import { Avatar } from '@/widgets/picture';
import { InlineReactions } from '@/widgets/reaction';
import { useThreadActions } from '../thread-context';
import { useCommentReacting } from '../use-comment-reacting';
import { CommentContent } from './comment-content';

type CommentRowProps = {
  comment: ShownComment;
  nested: boolean;
  /** A link led to it. */
  marked: boolean;
  /** Undefined unless comments are being selected. */
  selected: boolean | undefined;
};

type RowBodyProps = CommentRowProps & { reacting: Reacting };

export const CommentRow = memo(function CommentRow(props: CommentRowProps): ReactElement {
  return <UnlessUnchanged {...props} reacting={useCommentReacting(props.comment)} />;
});

/** A busy thread's news repeats recent comments every second, with only `fetchedAt` changed. */
function lookOf({ comment, reacting, ...rest }: RowBodyProps): unknown {
  return [rest, { ...comment, fetchedAt: 0 }, reacting.tally];
}

const UnlessUnchanged = memo(RowBody, (before, after) => isEqual(lookOf(before), lookOf(after)));

function RowBody({ comment, nested, marked, selected, reacting }: RowBodyProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const { post, open, follow, seek, toggleSelected } = useThreadActions();
  const { id, author } = comment;
  const style = [
    styles.row,
    nested && styles.nested,
    (selected ?? marked) && { backgroundColor: colors.tint },
  ];

  if (comment.deleted || !author) {
    return (
      <View style={[style, { alignItems: 'center' }]}>
        <View style={styles.side}>
          <Icon name="trash-outline" size={18} color="secondary" />
        </View>
        <AppText variant="small" color="secondary" style={styles.body}>
          {t('comment.deleted')}
        </AppText>
      </View>
    );
  }

  if (selected !== undefined) {
    return (
      <Pressable
        role="checkbox"
        aria-checked={selected}
        style={[style, { paddingVertical: space.sm, paddingEnd: space.lg }]}
        onPress={() => toggleSelected(comment)}
      >
        <View style={styles.side}>
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={selected ? 'accent' : 'fieldBorder'}
          />
        </View>
        <View style={styles.body}>
          <CommentContent comment={comment} post={post} />
        </View>
      </Pressable>
    );
  }

  function openLink(link: Link): void {
    if (link.type === 'time') seek(link.seconds);
    else if (link.type === 'mention') follow(routes.person(link.personId), id);
    else follow(routes.search({ text: link.text }), id);
  }

  return (
    <View role="group" aria-label={author.displayName} style={style}>
      <Tappable
        role="link"
        label={author.displayName}
        style={styles.side}
        onPress={() => follow(routes.person(author.id), id)}
      >
        <Avatar person={author} size={nested ? 28 : 36} />
      </Tappable>
      <View style={styles.body}>
        {/* The buttons below do the same for a screen reader and a keyboard. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.words}
          onLongPress={() => open(takesReactions(comment) ? 'reactions' : 'menu', comment)}
        >
          <CommentContent
            comment={comment}
            post={post}
            onLink={openLink}
            onPhoto={() => open('photo', comment)}
          />
        </Pressable>
        <CommentButtons comment={comment} reacting={reacting} />
      </View>
    </View>
  );
}

function takesReactions({ pending, state }: ShownComment): boolean {
  return !pending && state === 'shown';
}

function CommentButtons({
  comment,
  reacting,
}: Pick<RowBodyProps, 'comment' | 'reacting'>): ReactElement {
  const t = useText();
  const { post, open, reply } = useThreadActions();
  const awaitsMe = useMyId() === post.authorId && comment.state !== 'shown';
  const toShow = comment.state === 'held' ? 'comment.approve' : 'comment.do-show';
  const label = t(awaitsMe ? toShow : 'comment.reply');
  return (
    <View style={styles.buttons}>
      <Tappable
        label={label}
        style={styles.reply}
        onPress={() => (awaitsMe ? wishAction('show', [comment]) : reply(comment))}
      >
        <AppText variant="caption" weight="SemiBold" color={awaitsMe ? 'action' : 'secondary'}>
          {label}
        </AppText>
      </Tappable>
      <IconButton
        icon="ellipsis-horizontal"
        size={16}
        color="secondary"
        label={t('common.moreOptions')}
        style={{ marginEnd: 'auto' }}
        onPress={() => open('menu', comment)}
      />
      {takesReactions(comment) && (
        <InlineReactions small reacting={reacting} onChoose={() => open('reactions', comment)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...selfContained,
    flexDirection: 'row',
    gap: space.xs,
    paddingStart: space.md,
    paddingEnd: space.sm,
  },
  nested: { paddingStart: space.sm + sizes.touch },
  side: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, paddingTop: space.xs },
  words: { paddingEnd: space.sm, cursor: 'auto', outlineWidth: 0 },
  // The targets keep their 44 points, and lend their empty top to the words above.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: -space.xs },
  reply: { minWidth: sizes.touch, minHeight: sizes.touch, justifyContent: 'center' },
});
