import type { CreatorNote } from '@cooking/core/comment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { CommentText } from './comment-text';

/** A question with the creator's answer. */
export function NoteCard({ title, note }: { title: string; note: CreatorNote }): ReactElement {
  const { tint } = useColors();
  return (
    <View style={[styles.card, { backgroundColor: tint }]}>
      <View style={styles.title}>
        <Icon name="chatbubble-ellipses" size={14} color="accent" />
        <AppText variant="caption" weight="SemiBold" color="action">
          {title}
        </AppText>
      </View>
      {note.question !== null && <CommentText brief variant="label" text={note.question} />}
      <CommentText variant="small" text={note.answer} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: space.md, borderRadius: corners.field },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
