import type { Measures, Size, Track } from '@cooking/core/editing';
import type { PhotoPlan, VideoPlan } from '@cooking/core/rendering';

export type Job = {
  /** The address of a file that the plan names. */
  uriOf: (path: string) => string;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
  signal: AbortSignal;
};

/** What makes a file answers with the address of a spare one. */
export type Renderer = {
  /** Throws unless this device can play the file. */
  measureVideo: (uri: string) => Promise<Measures>;
  measurePhoto: (uri: string) => Promise<Size>;
  renderVideo: (plan: VideoPlan, job: Job) => Promise<string>;
  renderPhoto: (plan: PhotoPlan, job: Job) => Promise<string>;
  frameAt: (uri: string, sec: number) => Promise<string>;
  /** Plays until the returned function is called. */
  playTrack: (track: Track) => () => void;
};
