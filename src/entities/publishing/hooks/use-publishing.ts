import type { Post } from '@cooking/core/post';
import { detailsOf, type PostDetails } from '@cooking/core/publishing';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useProfile } from '@/entities/profile';
import { useMyId } from '@/entities/session';
import { useWish } from '@/modules/outbox';
import { translate } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import type { Fetched } from '@/shared/query';
import { showToast } from '@/shared/store/toast-store';
import { POST_WISH, wishCreator } from '../api/post-api';
import { startUploader } from '../api/uploader';
import { openDrafts } from '../store/drafts-store';

function announce(postId: string): void {
  const onPress = (): void => router.push(routes.post(postId));
  showToast(translate('create.published'), { label: translate('create.view'), onPress });
}

/** Opens my drafts, and sends those that are queued, for as long as I am signed in. */
export function useUploads(): void {
  const myId = useMyId();
  useEffect(() => {
    const stops = [startUploader(announce), openDrafts(myId)];
    return () => stops.forEach((stop) => stop());
  }, [myId]);
}

/** Opening a screen that makes posts makes me a creator. */
export function useBecomeCreator(): void {
  const isCreator = useProfile(useMyId()).data?.profile.isCreator;
  useEffect(() => {
    if (isCreator === false) wishCreator();
  }, [isCreator]);
}

/** A post's details, with my edit that is still on its way. */
export function usePostDetails(post: Fetched<Post>): PostDetails {
  return useWish<PostDetails | null>(POST_WISH + post.id, post.fetchedAt)?.value ?? detailsOf(post);
}
