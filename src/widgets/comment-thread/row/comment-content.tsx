import type { Comment } from '@cooking/core/comment';
import type { Post } from '@cooking/core/post';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Tappable, type IconName } from '@/shared/components';
import { corners, space, useColors, type ColorName } from '@/shared/design';
import { formatHandle, useLanguage, useText } from '@/shared/i18n';
import { formatAge } from '@/shared/i18n/format-age';
import { useOnline } from '@/shared/query';
import { CommentText, type Link } from '@/widgets/comment-text';
import { Picture } from '@/widgets/picture';
import { KIND_ICONS, LINE_ICON, lineName } from '../labels';

type CommentContentProps = {
  comment: Comment & { pending?: boolean };
  post: Pick<Post, 'authorId' | 'durationSec'>;
  onLink?: (link: Link) => void;
  onPhoto?: () => void;
};

/** Who wrote a comment and when, what it is about, its words and its photo. */
export function CommentContent({
  comment,
  post,
  onLink,
  onPhoto,
}: CommentContentProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const online = useOnline();
  const { author, kind, line, state, replyTo, photoPath } = comment;
  const name = author?.displayName || t('comment.you');
  const when = comment.pending
    ? t(online ? 'comment.sending' : 'comment.waiting')
    : formatAge(t, language, comment.createdAt);
  const isAnswered = kind === 'question' && comment.answerIds.length > 0;
  const tags = [
    comment.pinnedAt > 0 && <Tag key="pin" icon="pin" text={t('comment.pinned')} />,
    state !== 'shown' && (
      <Tag key="state" icon="eye-off-outline" tone="caution" text={t(`comment.state-${state}`)} />
    ),
    isAnswered && (
      <Tag key="answered" icon="checkmark-circle" tone="good" text={t('comment.answered')} />
    ),
    kind && !isAnswered && (
      <Tag key="kind" icon={KIND_ICONS[kind]} tone="action" text={t(`comment.${kind}`)} />
    ),
    line && (
      <Tag
        key="line"
        icon={LINE_ICON}
        text={
          line.removed || line.stepNumber === null
            ? line.text
            : `${lineName(t, line)} · ${isolate(line.text)}`
        }
      />
    ),
    line?.removed && <Tag key="removed" text={t('comment.lineRemoved')} />,
  ].filter(Boolean);
  const photo = photoPath && <Picture path={photoPath} style={styles.photo} />;

  return (
    <View style={{ gap: 2 }}>
      <View style={styles.line}>
        <AppText variant="label" numberOfLines={1} style={{ flexShrink: 1 }}>
          {name}
        </AppText>
        {author?.id === post.authorId && <Tag tone="action" text={t('comment.creator')} />}
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {comment.editedAt === null ? when : `${when} · ${t('comment.edited')}`}
        </AppText>
      </View>
      {tags.length > 0 && <View style={[styles.line, styles.tags]}>{tags}</View>}
      {replyTo && (
        <AppText variant="caption" color="secondary">
          {t('comment.replyingTo', { handle: formatHandle(replyTo.handle) })}
        </AppText>
      )}
      <CommentText
        text={comment.text}
        mentions={comment.mentions}
        durationSec={post.durationSec}
        onLink={onLink}
      />
      {photo && onPhoto ? (
        <Tappable
          label={t('comment.photoBy', { name })}
          style={{ alignSelf: 'flex-start' }}
          onPress={onPhoto}
        >
          {photo}
        </Tappable>
      ) : (
        photo
      )}
      {comment.hearted && (
        <View style={[styles.line, styles.tags]}>
          <Icon name="heart" size={12} color="accent" />
          <AppText variant="caption" color="action">
            {t('comment.hearted')}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** Lets a recipe's words run their own way after a label in the app's language. */
function isolate(text: string): string {
  return `\u2068${text}\u2069`;
}

const TINTS = {
  secondary: 'chip',
  action: 'tint',
  good: 'goodTint',
  caution: 'cautionTint',
} satisfies Partial<Record<ColorName, ColorName>>;

type TagProps = { text: string; icon?: IconName; tone?: keyof typeof TINTS };

function Tag({ text, icon, tone = 'secondary' }: TagProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors[TINTS[tone]] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText
        variant="caption"
        weight="SemiBold"
        color={tone}
        numberOfLines={1}
        style={{ flexShrink: 1 }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  tags: { columnGap: space.xs, rowGap: space.xs, paddingVertical: 2 },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corners.pill,
  },
  photo: { width: 160, height: 160, marginTop: space.xs, borderRadius: corners.field },
});
