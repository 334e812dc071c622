import type { Post } from '@cooking/core/post';
import { useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { RailButton } from '@/widgets/video-controls';
import { openComments } from './sheet-store';

export function CommentsButton({ post }: { post: Post }): ReactElement {
  const t = useText();
  return (
    <RailButton
      icon="chatbubble-outline"
      count={post.commentCount}
      label={t('comment.count', { count: post.commentCount })}
      onPress={() => openComments({ post })}
    />
  );
}

/** Opens the comment that a post's address names, once the post has loaded. */
export function useCommentLink(post: Post | undefined): void {
  const linkedId = useLocalSearchParams<{ comment?: string }>().comment;
  const isHere = usePathname() === routes.post(post?.id ?? '');
  const openedId = useRef<string>(undefined);
  // A notification links to the latest of its comments, and the others should follow it.
  const open = useEffectEvent(() => post && openComments({ post, linkedId, order: 'newest' }));
  useEffect(() => {
    if (!isHere || !linkedId || openedId.current === linkedId) return;
    openedId.current = linkedId;
    open();
  }, [isHere, linkedId]);
}
