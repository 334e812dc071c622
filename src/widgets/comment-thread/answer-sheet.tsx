import type { QueuedComment } from '@cooking/core/comment';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText, Divider } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { Composer } from './composer/composer';
import { ClosedLine } from './composer/parts';
import { KeyboardSheet, SheetCloseButton, SheetTop } from './keyboard-sheet';
import { CommentContent } from './row/comment-content';

type AnswerSheetProps = { question: QueuedComment; onClose: () => void };

/** One question with a field to answer it, away from its thread. */
export function AnswerSheet({ question, onClose }: AnswerSheetProps): ReactElement {
  const t = useText();
  const { id, parentId, author, post } = question;
  return (
    <KeyboardSheet label={t('comment.answer')} onClose={onClose}>
      <SheetTop>
        <AppText role="heading" variant="heading" style={{ flex: 1 }}>
          {t('comment.answer')}
        </AppText>
        <SheetCloseButton />
      </SheetTop>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: space.lg, paddingTop: space.xs }}
      >
        <CommentContent comment={question} post={post} />
      </ScrollView>
      <Divider />
      {!post.commentsOn && <ClosedLine closure="off" />}
      <Composer
        replyOnly
        hidden={!post.commentsOn}
        post={post}
        draftName={`answer/${id}`}
        writing={{ replyTo: { id, parentId, author } }}
        others={[question]}
        onSent={onClose}
      />
    </KeyboardSheet>
  );
}
