export * from './media-failure';
export * from './mute-button';
export * from './rail-button';
export * from './scrubber';
export * from './video-bar';
export * from './video-state';
