export { wishPostDeleted, wishPostEdited } from './api/post-api';
export * from './hooks/use-drafts';
export * from './hooks/use-publishing';
export { changeDraft, draftOf, queueDraft, removeDraft } from './store/drafts-store';
