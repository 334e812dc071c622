import type { Post } from '@cooking/core/post';
import { createContext, use } from 'react';
import type { ShownComment } from '@/entities/comment';

export type CommentSheetName = 'menu' | 'reactions' | 'photo';

/** What a row can ask of the sheet around it. */
export type ThreadActions = {
  post: Post;
  reply: (comment: ShownComment) => void;
  open: (sheet: CommentSheetName, comment: ShownComment) => void;
  toggleSelected: (comment: ShownComment) => void;
  seek: (seconds: number) => void;
  follow: (route: string, commentId: string) => void;
};

export const ThreadContext = createContext<ThreadActions | null>(null);

export function useThreadActions(): ThreadActions {
  const actions = use(ThreadContext);
  if (!actions) throw new Error('A comment needs a thread around it.');
  return actions;
}
