import type { Playhead, VideoStatus } from './playhead';

export type VideoPart = { fromSec: number; toSec: number | null };

export type VideoOptions = {
  /** A shared video or a file on this device. With null, only the poster shows. */
  url: string | null;
  /** A wish: nothing plays on a covered screen or in the background. */
  playing: boolean;
  /** True unless said otherwise. */
  loop?: boolean;
  /** Plays only this stretch. A new `fromSec` jumps there; a null `toSec` is the video's end. */
  part?: VideoPart | null;
  startSec?: number;
  rate?: number;
  /** From 0 to 1. At 0 it leaves the sound to other videos. */
  volume?: number;
  /** The length, where it is known before the video loads. */
  lengthSec?: number | null;
  /** It is likely to be played next, so it loads once the video on screen has what it needs. */
  upcoming?: boolean;
  /** The end of the video or part was reached, and it does not loop. */
  onEnd?: () => void;
  /** The clock moved on by playing. It runs backwards where the video loops. */
  onAdvance?: (fromSec: number, toSec: number) => void;
};

export type Video = {
  status: VideoStatus;
  /** The wish to play, where it is granted. */
  playing: boolean;
  seek: (positionSec: number) => void;
  retry: () => void;
  /** Starts or stops at once, ahead of the render in which `playing` must say the same. */
  anticipate: (playing: boolean) => void;
  /** These two are for `VideoSurface`. */
  options: VideoOptions;
  playhead: Playhead;
};
