export * from './answer-sheet';
export * from './chip-strip';
export * from './row/comment-content';
export * from './thread-sheet';
