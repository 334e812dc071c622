import { isListed, videoPathOf, type Post } from '../post';

/** A remix carries its source to a new audience, so only a lasting public video may be one. */
export function mayRemix(post: Post): boolean {
  const isPublicVideo = post.visibility === 'everyone' && videoPathOf(post) !== null;
  return post.allowRemix && isPublicVideo && isListed(post);
}
