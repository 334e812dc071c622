import { playedSec } from '../editing';
import type { Clip, Look, Photo, PhotoShape, Project, Size } from '../editing';
import { MEDIA_TYPES } from '../media';

export const FRAME_RATE = 30;
export const SAMPLE_RATE = 48_000;
export const SOUND_BIT_RATE = 96_000;
export const KEY_FRAME_SEC = 2;
export const PHOTO_QUALITY = 0.85;

const BEST_BIT_RATE = 5_000_000;
/** Below this, a smaller picture looks better than a blocky large one. */
const LEAST_FULL_HD_BIT_RATE = 3_000_000;
/** Encoders overshoot, so they aim at this share of the largest file. */
const SIZE_MARGIN = 0.8;

const FULL_HD = { short: 1080, long: 1920 };
const HD = { short: 720, long: 1280 };
const DUET_FRAME = { width: 1080, height: 960 };

const SHAPE_RATIOS: Record<PhotoShape, number | null> = {
  whole: null,
  square: 1,
  portrait: 4 / 5,
  tall: 9 / 16,
};

export type Cut = Clip & { frames: number };

/** Everything that a renderer must do, so that phones and browsers make the same video. */
export type VideoPlan = Look &
  Pick<Project, 'music' | 'remix'> & {
    frame: Size;
    /** The author's own picture: the whole frame, or a duet's left half. */
    pane: Size;
    fit: 'cover' | 'contain';
    cuts: Cut[];
    frames: number;
    bitRate: number;
  };

export type PhotoPlan = Look &
  Pick<Photo, 'path' | 'quarterTurns'> & {
    /** In the turned photo. */
    crop: Size & { left: number; top: number };
    frame: Size;
  };

/** Never larger than it was, and even, as H.264 needs. */
function within({ width, height }: Size, { short, long }: typeof HD): Size {
  const scale = Math.min(1, short / Math.min(width, height), long / Math.max(width, height));
  const even = (side: number): number => Math.max(2, 2 * Math.floor(Math.round(side * scale) / 2));
  return { width: even(width), height: even(height) };
}

export function planVideo({ clips, filter, effect, music, remix }: Project): VideoPlan {
  const [first] = clips;
  if (!first) throw new Error('A video needs a clip.');
  const cuts = clips.map((clip) => ({
    ...clip,
    frames: Math.max(1, Math.floor(playedSec(clip) * FRAME_RATE + 0.001)),
  }));
  const frames = cuts.reduce((sum, cut) => sum + cut.frames, 0);
  const affordable = (MEDIA_TYPES.mp4.maxBytes * 8 * SIZE_MARGIN * FRAME_RATE) / frames;
  const bitRate = Math.min(BEST_BIT_RATE, Math.floor(affordable - SOUND_BIT_RATE));
  const shared = { cuts, frames, bitRate, filter, effect, music, remix };
  if (remix?.mode === 'duet') {
    const pane = { ...DUET_FRAME, width: DUET_FRAME.width / 2 };
    return { ...shared, frame: DUET_FRAME, pane, fit: 'cover' };
  }
  const frame = within(first, bitRate >= LEAST_FULL_HD_BIT_RATE ? FULL_HD : HD);
  return { ...shared, frame, pane: frame, fit: remix ? 'cover' : 'contain' };
}

/** For a plan whose file came out too large, at so many bytes. */
export function leanerPlan(plan: VideoPlan, bytes: number): VideoPlan {
  const share = (MEDIA_TYPES.mp4.maxBytes * SIZE_MARGIN) / bytes;
  return { ...plan, bitRate: Math.floor(plan.bitRate * share) };
}

export function planPhoto(photo: Photo, { filter, effect }: Look): PhotoPlan {
  const { path, quarterTurns, shape, focus } = photo;
  const sideways = quarterTurns % 2 === 1;
  const turned = sideways ? { width: photo.height, height: photo.width } : photo;
  const ratio = SHAPE_RATIOS[shape] ?? turned.width / turned.height;
  const width = Math.min(turned.width, Math.round(turned.height * ratio));
  const height = Math.min(turned.height, Math.round(turned.width / ratio));
  const left = Math.round((turned.width - width) * focus);
  const crop = { width, height, left, top: Math.round((turned.height - height) * focus) };
  return { path, quarterTurns, crop, frame: within(crop, FULL_HD), filter, effect };
}

export function samplesIn(frames: number): number {
  return (frames * SAMPLE_RATE) / FRAME_RATE;
}
