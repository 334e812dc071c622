import type { Content } from '@cooking/core/moderation';
import { postSchema } from '@cooking/core/post';
import { profileSchema } from '@cooking/core/profile';
import { pathsOf } from '@cooking/core/publishing';
import { photoPathsOf, recipeSchema } from '@cooking/core/recipe';
import type { ReportTarget } from '@cooking/core/report';
import { loadComments } from '../comment/store';
import { loadLive } from '../live/store';
import { loadOne } from '../shared/documents';

type Parts = (string | null | undefined)[];

function contentOf(lines: Parts, mediaPaths: Parts): Content {
  const filled = (parts: Parts): string[] => [...new Set(parts)].flatMap((part) => part || []);
  return { lines: filled(lines), mediaPaths: filled(mediaPaths) };
}

const LOADERS: Record<ReportTarget['targetType'], (id: string) => Promise<Content | null>> = {
  async post(id) {
    const post = await loadOne('posts', postSchema, id);
    if (!post) return null;
    const recipe = post.recipe && (await loadOne('recipes', recipeSchema, post.recipe.id));
    const written = [post.decor?.texts, recipe?.ingredients, recipe?.steps].flatMap(
      (lines) => lines?.map(({ text }) => text) ?? [],
    );
    return contentOf(
      [post.caption, post.hashtags.join(' '), recipe?.title, recipe?.description, ...written],
      [...pathsOf(post), ...(recipe ? photoPathsOf(recipe) : [])],
    );
  },
  async comment(id) {
    const [comment] = await loadComments([id]);
    return !comment || comment.deleted ? null : contentOf([comment.text], [comment.photoPath]);
  },
  async user(id) {
    const profile = await loadOne('profiles', profileSchema, id);
    return profile && contentOf([profile.displayName, profile.bio], [profile.avatarPath]);
  },
  async live(id) {
    const live = await loadLive(id);
    return !live || live.state === 'ended' ? null : contentOf([live.title, ...live.tags], []);
  },
};

/** Null if it is gone. */
export function loadContent({ targetType, targetId }: ReportTarget): Promise<Content | null> {
  return LOADERS[targetType](targetId);
}
