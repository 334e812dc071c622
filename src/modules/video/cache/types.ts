import type { KeptVideo } from '@cooking/core/feed';
import type { VideoSource } from 'expo-video';

export type OpenVideo = {
  source: VideoSource;
  /** For when the player has all of it. */
  onWhole?: () => void;
  /** For when the player is done with it. */
  close?: () => void;
};

/** The player's own store of what it streams. */
export type StreamCache = {
  /** Its share of the cache's bound. */
  limitBytes: number;
  sourceFor: (url: string) => Promise<VideoSource>;
  bytes: () => number;
  /** Fails while any player exists. */
  clear: () => Promise<void>;
};

/** What the cache needs from the platform. A file is either whole or absent. */
export type VideoFiles = {
  /** `usedAt` is when each was stored. */
  list: () => Promise<KeptVideo[]>;
  open: (name: string) => Promise<OpenVideo | null>;
  has: (name: string) => Promise<boolean>;
  /** Answers with the file's size in bytes. */
  download: (url: string, name: string, signal: AbortSignal) => Promise<number>;
  remove: (name: string) => Promise<void>;
  removePictures: () => Promise<unknown>;
};
