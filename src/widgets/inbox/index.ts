export * from './badge';
export * from './inbox-frame';
export * from './mute-row';
export * from './push-offer';
