import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { seeks, SHEET_SHARE, useCommentsRequest } from './sheet-store';

/** Lets a time in a comment seek a post's video. Answers with the height that the sheet covers. */
export function useCommentedVideo(postId: string | null, seek: (seconds: number) => void): number {
  const focused = useIsFocused();
  const isOpen = useCommentsRequest(({ request }) => focused && request?.post.id === postId);
  const { height } = useWindowDimensions();
  const seekTo = useEffectEvent(seek);
  useEffect(() => {
    if (!isOpen || postId === null) return undefined;
    const listener = (seconds: number): void => seekTo(seconds);
    seeks.on(postId, listener);
    return () => void seeks.off(postId, listener);
  }, [isOpen, postId]);
  return isOpen ? height * SHEET_SHARE : 0;
}
