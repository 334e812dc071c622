import { kindOfDraft, type Comment, type CommentDraft } from '@cooking/core/comment';
import type { Post } from '@cooking/core/post';
import { memo, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { useCommentDraft, useSendComment, useSimilarAnswers } from '@/entities/comment';
import { space } from '@/shared/design';
import { formatHandle, useText } from '@/shared/i18n';
import { NoteCard } from '@/widgets/comment-text';
import { KindChips } from './kind-chips';
import { PurposeLine } from './parts';
import { QuickEmoji } from './quick-emoji';
import { WordsField } from './words-field';

export type ComposerHandle = { replyTo: (comment: Comment) => void };

type ComposerProps = {
  ref?: Ref<ComposerHandle>;
  post: Post;
  draftName: string;
  writing?: Partial<CommentDraft>;
  others: readonly Comment[];
  hidden?: boolean;
  /** The reply cannot be turned into a comment of its own. */
  replyOnly?: boolean;
  onSent: (draft: CommentDraft) => void;
};

export const Composer = memo(function Composer({ ref, ...props }: ComposerProps): ReactElement {
  const { post, draftName, writing, others, hidden, replyOnly, onSent } = props;
  const t = useText();
  const input = useRef<TextInput>(null);
  const { draft, change, clear } = useCommentDraft(draftName, writing);
  const sendComment = useSendComment(post.id);
  const [wasFocused, setWasFocused] = useState(writing !== undefined);
  const { text, replyTo, photoPath } = draft;
  const kind = kindOfDraft(draft);
  const answers = useSimilarAnswers(post.id, kind === 'question' ? text : '');

  useImperativeHandle(ref, () => ({
    replyTo: ({ id, parentId, author }) => {
      change({ replyTo: { id, parentId, author } });
      input.current?.focus();
    },
  }));

  function send(): void {
    sendComment(draft);
    clear();
    onSent(draft);
  }

  const purpose = replyTo ? 'reply' : kind;
  const offersKinds = wasFocused || kind !== null || draft.line !== null;
  return (
    <View style={{ flexShrink: 1, display: hidden ? 'none' : 'flex' }}>
      <WordsField
        inputRef={input}
        text={text}
        placeholder={t(purpose ? `comment.write-${purpose}` : 'comment.write')}
        autoFocus={writing !== undefined}
        optional={kind === 'made' && photoPath !== null}
        others={others}
        submit={{ icon: 'arrow-up', label: t('comment.send'), onPress: send }}
        onChange={(typed) => change({ text: typed })}
        onFocus={() => setWasFocused(true)}
      >
        {answers.length > 0 && (
          <ScrollView
            tabIndex={0}
            aria-live="polite"
            keyboardShouldPersistTaps="always"
            style={{ maxHeight: 190 }}
            contentContainerStyle={{
              gap: space.sm,
              paddingHorizontal: space.md,
              paddingTop: space.sm,
            }}
          >
            {answers.map((note) => (
              <NoteCard key={note.id} title={t('comment.alreadyAnswered')} note={note} />
            ))}
          </ScrollView>
        )}
        {replyTo && !replyOnly && (
          <PurposeLine
            icon="arrow-undo-outline"
            text={t('comment.replyingTo', { handle: formatHandle(replyTo.author?.handle ?? '') })}
            onCancel={() => change({ replyTo: null })}
          />
        )}
        {!replyTo && !offersKinds && (
          <QuickEmoji onPick={(emoji) => change({ text: text + emoji })} />
        )}
        {!replyTo && offersKinds && (
          <KindChips
            recipeId={post.recipe?.id}
            chosen={kind}
            line={draft.line}
            photoPath={photoPath}
            change={change}
          />
        )}
      </WordsField>
    </View>
  );
});
