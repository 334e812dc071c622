import type { Comment } from '@cooking/core/comment';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useCommentDraft, wishEdit } from '@/entities/comment';
import { useText } from '@/shared/i18n';
import { PurposeLine } from './parts';
import { WordsField } from './words-field';

type EditBoxProps = { comment: Comment; others: readonly Comment[]; onDone: () => void };

export function EditBox({ comment, others, onDone }: EditBoxProps): ReactElement {
  const t = useText();
  const input = useRef<TextInput>(null);
  const { draft, change, clear } = useCommentDraft(`edit/${comment.id}`, { text: comment.text });
  const isMarked = comment.hearted || comment.pinnedAt > 0;

  function finish(text: string): void {
    if (text !== comment.text) wishEdit(comment, text);
    clear();
    onDone();
  }

  return (
    <WordsField
      autoFocus
      inputRef={input}
      text={draft.text}
      placeholder={t('comment.write')}
      optional={comment.photoPath !== null}
      others={others}
      submit={{
        icon: 'checkmark',
        label: t('common.save'),
        onPress: () => finish(draft.text.trim()),
      }}
      onChange={(text) => change({ text })}
    >
      <PurposeLine
        icon="create-outline"
        text={t(isMarked ? 'comment.editingMarked' : 'comment.editing')}
        onCancel={() => finish(comment.text)}
      />
    </WordsField>
  );
}
