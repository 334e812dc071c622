import { videosAhead } from '@cooking/core/feed';
import type { Post } from '@cooking/core/post';
import { useEffect } from 'react';
import { sharedMediaUrl } from '@/modules/media-store';
import { storeAhead, useInView } from '@/modules/video';
import { useOnline } from '@/shared/query';

/** Stores the short videos that follow the post at `index`. */
export function useVideosAhead(posts: readonly Post[], index: number | null): void {
  const online = useOnline();
  const wanted = useInView() && online;
  useEffect(() => {
    if (!wanted || index === null) return undefined;
    const stop = new AbortController();
    void storeAhead(videosAhead(posts, index).map(sharedMediaUrl), stop.signal);
    return () => stop.abort();
  }, [wanted, posts, index]);
}
