import { linesOf, type CommentKind, type Line } from '@cooking/core/comment';
import type { Post } from '@cooking/core/post';
import type { RecipeView } from '@cooking/core/recipe';
import type { ReactElement } from 'react';
import { Button, Chip } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { openComments } from '@/widgets/comments';

function startWriting(post: Post, kind: CommentKind, line?: Line): void {
  openComments({ post, writing: { kind, line: line ?? null, replyTo: null } });
}

type WriteButtonProps = { post: Post | null; kind: 'question' | 'made'; compact?: boolean };

export function WriteButton({ post, kind, compact }: WriteButtonProps): ReactElement | null {
  const t = useText();
  if (!post?.commentsOn) return null;
  return (
    <Button
      compact={compact}
      look="tinted"
      icon={kind === 'made' ? 'camera-outline' : 'help-circle-outline'}
      label={t(kind === 'made' ? 'comment.showYours' : 'comment.ask')}
      style={compact && { flexGrow: 1 }}
      onPress={() => startWriting(post, kind)}
    />
  );
}

type AskAboutStepProps = { view: RecipeView; stepId: string };

export function AskAboutStep({
  view: { post, recipe },
  stepId,
}: AskAboutStepProps): ReactElement | null {
  const t = useText();
  if (!post?.commentsOn) return null;
  const step = (): Line | undefined => linesOf(recipe).find(({ id }) => id === stepId);
  return (
    <Chip
      icon="help-circle-outline"
      label={t('comment.askAboutStep')}
      onPress={() => startWriting(post, 'question', step())}
    />
  );
}
