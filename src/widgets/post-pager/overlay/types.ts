import type { LivePost } from '@/entities/post';

/** For what is drawn on a post. The pages on either side are built too, but are not `active`. */
export type PostPartProps = { post: LivePost; active: boolean };
