import type { Post, RemixMode } from '@cooking/core/post';
import { mayRemix } from '@cooking/core/publishing';
import type { ReactElement } from 'react';
import { useRemixSource } from '@/entities/editing';
import { usePost } from '@/entities/post';
import { Notice, QueryState, shownData, Skeleton } from '@/shared/components';
import { corners, space } from '@/shared/design';
import { useText } from '@/shared/i18n';

type RemixProps = { draftId: string; mode: RemixMode };

const WAITING = <Skeleton flex={1} margin={space.lg} borderRadius={corners.card} />;

/** Stands in for the camera until the source's video is on this device. */
export function RemixStart({
  sourceId,
  ...remix
}: RemixProps & { sourceId: string }): ReactElement {
  const t = useText();
  const query = usePost(sourceId);
  const post = shownData(query);
  if (!post) return <QueryState query={query} skeleton={WAITING} />;
  if (mayRemix(post)) return <Download post={post} {...remix} />;
  return (
    <Notice
      icon="lock-closed-outline"
      title={t('create.error-remix-disabled')}
      hint={t('create.remixOffHint')}
    />
  );
}

function Download({ draftId, post, mode }: RemixProps & { post: Post }): ReactElement {
  return <QueryState query={useRemixSource(draftId, post, mode)} skeleton={WAITING} />;
}
