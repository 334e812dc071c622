import type { CommentDraft, CommentFilter, CommentOrder } from '@cooking/core/comment';
import type { Post } from '@cooking/core/post';
import { EventEmitter } from 'eventemitter3';
import { create } from 'zustand';

/** How much of the window the sheet covers. */
export const SHEET_SHARE = 0.7;

export type CommentsRequest = {
  post: Post;
  /** A comment to show first, marked. */
  linkedId?: string;
  order?: CommentOrder;
  filter?: CommentFilter;
  /** Starts writing, with these choices made. */
  writing?: Partial<CommentDraft>;
};

type Opened = CommentsRequest & { serial: number };

let lastSerial = 0;

/** There is one sheet, above all screens, so that it outlives a page that is laid out again. */
export const useCommentsRequest = create<{ request: Opened | null }>(() => ({
  request: null,
}));

export function openComments(request: CommentsRequest): void {
  useCommentsRequest.setState({ request: { ...request, serial: ++lastSerial } });
}

export function closeComments(): void {
  useCommentsRequest.setState({ request: null });
}

/** By post: someone tapped a time in one of its comments. */
export const seeks = new EventEmitter<Record<string, [seconds: number]>>();
