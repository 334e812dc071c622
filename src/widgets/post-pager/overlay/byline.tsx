import type { ReactElement } from 'react';
import { PostAvoidWarning } from '@/widgets/avoid-warning';
import { RemixCredit } from '@/widgets/remix';
import { SponsoredLabel } from '@/widgets/sponsored-label';
import { AuthorLine } from './author-line';
import { Caption } from './caption';
import { RecipeChip } from './recipe-chip';
import { Tags } from './tags';
import type { PostPartProps } from './types';

/** The words at the foot of a post, from top to bottom. */
export function Byline({ post }: PostPartProps): ReactElement {
  return (
    <>
      {post.boostId ? <SponsoredLabel /> : null}
      <AuthorLine author={{ ...post.author, fetchedAt: post.fetchedAt }} />
      {post.caption ? <Caption text={post.caption} /> : null}
      {post.remixOfId !== null && <RemixCredit sourceId={post.remixOfId} />}
      <Tags kind={post.kind} hashtags={post.hashtags} />
      <PostAvoidWarning post={post} />
      {post.recipe && <RecipeChip recipe={post.recipe} />}
    </>
  );
}
