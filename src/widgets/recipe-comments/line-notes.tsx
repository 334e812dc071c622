import { NOTES_BESIDE_A_LINE } from '@cooking/core/comment';
import type { Post } from '@cooking/core/post';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLineNotes } from '@/entities/comment';
import { Button, Tappable } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { NoteCard } from '@/widgets/comment-text';
import { openComments } from '@/widgets/comments';

/** The creator's answers about one step or ingredient. */
export function LineNotes({ post, lineId }: { post: Post; lineId: string }): ReactElement | null {
  const t = useText();
  const notes = useLineNotes(post.id, lineId);
  const title = t('comment.fromCreator');
  if (notes.length === 0) return null;
  return (
    <View style={{ gap: space.sm, paddingVertical: space.xs }}>
      {notes.slice(0, NOTES_BESIDE_A_LINE).map((note) => (
        <Tappable
          key={note.id}
          label={`${title}: ${note.question ?? ''} ${note.answer}`}
          onPress={() => openComments({ post, linkedId: note.id })}
        >
          <NoteCard title={title} note={note} />
        </Tappable>
      ))}
      {notes.length > NOTES_BESIDE_A_LINE && (
        <Button
          compact
          look="plain"
          label={t('comment.moreNotes')}
          onPress={() => openComments({ post, filter: `line:${lineId}` })}
        />
      )}
    </View>
  );
}
