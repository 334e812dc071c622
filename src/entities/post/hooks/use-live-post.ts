import { videoPathOf, type PostCard } from '@cooking/core/post';
import { useEffect, useMemo } from 'react';
import { sharedMediaUrl } from '@/modules/media-store';
import { forgetVideo } from '@/modules/video';
import type { Fetched } from '@/shared/query';
import { listenToPost, usePostNews, withNews, type LivePost } from '../store/post-news-store';

/** The post with its newest counts. If it is removed or hidden, `useStillShown` drops it. */
export function useLivePost(card: Fetched<PostCard>, onScreen: boolean): LivePost {
  const { id } = card;
  const videoPath = videoPathOf(card);
  useEffect(() => {
    if (!onScreen) return undefined;
    return listenToPost(id, () => videoPath && void forgetVideo(sharedMediaUrl(videoPath)));
  }, [id, videoPath, onScreen]);
  const heard = usePostNews((news) => news.heard.find((post) => post.id === id));
  return useMemo(() => withNews(card, heard), [card, heard]);
}
