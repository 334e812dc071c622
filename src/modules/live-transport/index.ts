export { liveTransport } from './transport';
export { StreamView } from './stream-view';
export type { Link, LiveStream, SendingLink, StillTaker } from './types';
export * from './use-camera';
