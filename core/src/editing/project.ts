import { POST_LIMITS, type PostText, type RemixMode } from '../post';

export const SPEEDS = [0.5, 1, 2] as const;
export type Speed = (typeof SPEEDS)[number];

export const COUNTDOWNS_SEC = [0, 3, 10] as const;

export const FILTERS = ['warm', 'vivid', 'mono'] as const;
export type Filter = (typeof FILTERS)[number];

/** Each filter as CSS's `sepia()` and then `saturate()` would apply it. */
export const GRADES: Record<Filter, { sepia: number; saturation: number }> = {
  warm: { sepia: 0.35, saturation: 1.3 },
  vivid: { sepia: 0, saturation: 1.6 },
  mono: { sepia: 0, saturation: 0 },
};

export const EFFECTS = ['mirror', 'close-up', 'vignette'] as const;
export type Effect = (typeof EFFECTS)[number];
export const CLOSE_UP_ZOOM = 1.4;

export const TRACKS = ['simmer', 'whisk', 'market'] as const;
export type Track = (typeof TRACKS)[number];

export const KEY_COLOURS = ['green', 'blue'] as const;
export type KeyColour = (typeof KEY_COLOURS)[number];

export const PHOTO_SHAPES = ['whole', 'square', 'portrait', 'tall'] as const;
export type PhotoShape = (typeof PHOTO_SHAPES)[number];

export const SHORTEST_CLIP_SEC = 0.3;
export const LARGEST_SOURCE_MB = 2000;
const CAPTION_SEC = 2;
const SHORTEST_CUE_SEC = 1;

export type EditingRefusalCode =
  'video-unreadable' | 'video-too-large' | 'clip-too-short' | 'post-full' | 'render-failed';

export type Size = { width: number; height: number };

/** A video file, measured as it is shown: upright. */
export type Measures = Size & { lengthSec: number; hasSound: boolean };

/** `path` is in the device's media store. */
export type Footage = Measures & { path: string };

export type Span = { fromSec: number; toSec: number };

/** The stretch of some footage that is kept. */
export type Clip = Footage & Span & { speed: Speed };

export type Photo = Size & {
  path: string;
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
  shape: PhotoShape;
  /** Which part a crop keeps, from 0 (top or left) to 1. */
  focus: number;
};

export type Look = { filter: Filter | null; effect: Effect | null };

export type Remix = { postId: string; mode: RemixMode; keyColour: KeyColour; source: Footage };

/** What is rendered into a post's files. It has clips or photos, never both. */
export type Project = Look & {
  clips: Clip[];
  photos: Photo[];
  music: Track | null;
  remix: Remix | null;
  coverSec: number;
};

export function playedSec({ fromSec, toSec, speed }: Clip): number {
  return (toSec - fromSec) / speed;
}

export function totalSec(clips: readonly Clip[]): number {
  return clips.reduce((sum, clip) => sum + playedSec(clip), 0);
}

/** Trimming less, or slowing a clip, can take a video past the limit. */
export function isTooLong(clips: readonly Clip[]): boolean {
  return totalSec(clips) > POST_LIMITS.seconds + 0.001;
}

/** How many more seconds of footage fit at this speed. */
export function roomSec(clips: readonly Clip[], speed: Speed): number {
  const room = (POST_LIMITS.seconds - totalSec(clips)) * speed;
  return clips.length < POST_LIMITS.clips && room >= SHORTEST_CLIP_SEC ? room : 0;
}

/** Whether enough of a remix's source remains to play along with the next clip. */
export function hasSourceLeft({ remix, clips }: Project): boolean {
  return remix !== null && remix.source.lengthSec - totalSec(clips) >= SHORTEST_CUE_SEC;
}

/** Moves one end, keeping it inside the video and short of the other end. */
export function trimmed(
  { fromSec, toSec }: Span,
  lengthSec: number,
  end: keyof Span,
  sec: number,
): Span {
  return end === 'fromSec'
    ? { fromSec: Math.max(0, Math.min(sec, toSec - SHORTEST_CLIP_SEC)), toSec }
    : { fromSec, toSec: Math.min(lengthSec, Math.max(sec, fromSec + SHORTEST_CLIP_SEC)) };
}

/** A new caption follows the last one, or takes the video's end if that one reaches it. */
export function nextCaptionSpan(texts: readonly PostText[], lengthSec: number): Span {
  const lastSec = Math.max(0, ...texts.map(({ span }) => span?.toSec ?? 0));
  const fromSec =
    lastSec + SHORTEST_CLIP_SEC <= lengthSec ? lastSec : Math.max(0, lengthSec - CAPTION_SEC);
  return { fromSec, toSec: Math.min(lengthSec, fromSec + CAPTION_SEC) };
}

/** Trimming or speeding up a video can leave a caption after its end. */
export function isPastTheEnd({ span }: PostText, lengthSec: number): boolean {
  return span !== null && span.fromSec >= lengthSec;
}

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** Equal for two projects that render to the same files. */
export function renderKey({ clips, photos, filter, effect, music, remix }: Project): string {
  return JSON.stringify([clips, photos, filter, effect, music, remix]);
}
