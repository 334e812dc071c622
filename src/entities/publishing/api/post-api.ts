import { becomeCreator, deletePost, editPost, type PostDetails } from '@cooking/core/publishing';
import { callStep, waitingInputs, wish } from '@/modules/outbox';
import { translate } from '@/shared/i18n';

/** Followed by the post's id. The value is its details, or null once it is deleted. */
export const POST_WISH = 'own-post/';

/** What shows a post of mine, or counts them. */
export const POST_QUERIES = [['post'], ['story'], ['profile'], ['recipe']];

export function wishCreator(): void {
  const steps = [callStep(becomeCreator, null)];
  void wish({ key: 'creator', value: true, steps, refresh: [['profile']] });
}

export function wishPostEdited(
  id: string,
  details: PostDetails,
  before: PostDetails,
): Promise<void> {
  const edits = [...waitingInputs(POST_WISH + id, editPost), { id, details, before }];
  return wish({
    key: POST_WISH + id,
    value: details,
    what: translate('create.editPost'),
    text: details.caption,
    steps: edits.map((edit) => callStep(editPost, edit)),
    refresh: POST_QUERIES,
  });
}

export function wishPostDeleted(id: string): Promise<void> {
  return wish({
    key: POST_WISH + id,
    value: null,
    what: translate('create.deletePost'),
    steps: [callStep(deletePost, { id })],
    refresh: POST_QUERIES,
  });
}
