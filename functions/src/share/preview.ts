import { Refusal } from '@cooking/core/contract';
import type { Preview, Subject } from '@cooking/core/share';
import { handleGetComment } from '../comment/lists';
import { handleGetCollection } from '../cookbook/shown';
import { loadPostCards } from '../post/cards';
import { handleGetRecipe } from '../recipe/get-recipe';
import { loadListedPeople } from '../relation/people';
import type { Caller } from '../shared/serve';

async function previewOf(subject: Subject, viewer: Caller): Promise<Preview | null | undefined> {
  switch (subject.type) {
    case 'post': {
      const [post] = await loadPostCards([subject.id], viewer);
      if (!post) return null;
      const title = post.recipe?.title ?? post.caption;
      return { title, picturePath: post.thumbPath, owner: post.author };
    }
    case 'recipe': {
      const { recipe, author, post } = await handleGetRecipe(subject, viewer);
      const picturePath = recipe.photoPath ?? post?.thumbPath ?? null;
      return { title: recipe.title, picturePath, owner: author };
    }
    case 'comment': {
      const comment = (await handleGetComment(subject, viewer)).at(-1);
      if (!comment?.author) return null;
      return { title: comment.text, picturePath: comment.photoPath, owner: comment.author };
    }
    case 'collection': {
      const { name, owner } = await handleGetCollection(subject, viewer);
      return { title: name, picturePath: null, owner };
    }
    case 'profile': {
      const [owner] = await loadListedPeople(viewer.userId, [subject.id]);
      return owner && { title: owner.displayName, picturePath: owner.avatarPath, owner };
    }
  }
}

export async function handleGetPreview(subject: Subject, viewer: Caller): Promise<Preview> {
  const preview = await previewOf(subject, viewer);
  if (!preview) throw new Refusal('unavailable');
  return preview;
}
