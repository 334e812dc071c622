export * from './comment-text';
export * from './note-card';
