export { renderer } from './renderer';
export type { Job, Renderer } from './types';
