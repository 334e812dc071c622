export type { PostPartProps } from './overlay/types';
export * from './pager/more-posts';
export * from './pager/post-pager';
export * from './pager/post-skeleton';
export * from './pager/stage';
