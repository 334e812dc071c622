import type { ReactElement } from 'react';
import { CommentsButton } from '@/widgets/comments';
import { RailReactions } from '@/widgets/reaction';
import { RemixButton } from '@/widgets/remix';
import { SaveRailButton } from '@/widgets/save';
import { ShareRailButton } from '@/widgets/share';
import { AuthorButton } from './author-button';
import { MoreButton } from './more-button';
import type { PostPartProps } from './types';

/** The buttons beside a post, from top to bottom. Eight fit on the smallest phone. */
export function SideRail({ post }: PostPartProps): ReactElement {
  return (
    <>
      <AuthorButton author={post.author} />
      <RailReactions post={post} />
      <CommentsButton post={post} />
      <SaveRailButton post={post} />
      <ShareRailButton post={post} />
      <RemixButton post={post} />
      <MoreButton post={post} />
    </>
  );
}
