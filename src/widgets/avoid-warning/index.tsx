import type { Post } from '@cooking/core/post';
import { avoidsAnything } from '@cooking/core/search-lists';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useAvoidList, useRecipeToCheck, useSearchLists } from '@/entities/search-lists';
import { deferred } from '@/shared/deferred';
import type { FindingsProps } from './findings';
import { NotChecked } from './warning-line';

// It brings the food vocabulary, which someone with no avoid list never needs.
const Findings = deferred('Findings');

/** What a post or a recipe has, or may have, of my avoid list. */
export function AvoidWarning(props: Omit<FindingsProps, 'avoid'>): ReactElement | null {
  const avoid = useAvoidList();
  if (!avoidsAnything(avoid)) return <UnreadList brief={props.brief} />;
  return (
    <ErrorBoundary fallback={<NotChecked brief={props.brief} />}>
      <Findings {...props} avoid={avoid} />
    </ErrorBoundary>
  );
}

/** The same in brief, over a video. The recipe is read only if there is something to avoid. */
export function PostAvoidWarning({ post }: { post: Post }): ReactElement | null {
  const avoid = useAvoidList();
  if (!avoidsAnything(avoid)) return <UnreadList brief />;
  if (post.recipe) return <CheckedPost post={post} recipeId={post.recipe.id} />;
  return <AvoidWarning brief post={post} recipe={null} />;
}

function CheckedPost({ post, recipeId }: { post: Post; recipeId: string }): ReactElement | null {
  const { data: recipe, isError, isPaused } = useRecipeToCheck(recipeId);
  if (recipe) return <AvoidWarning brief post={post} recipe={recipe} />;
  return isError || isPaused ? <NotChecked brief /> : null;
}

/** A list that failed to load must not pass for an empty one. */
function UnreadList({ brief }: { brief?: boolean }): ReactElement | null {
  const { data, error } = useSearchLists();
  return error && !data ? <NotChecked brief={brief} /> : null;
}
