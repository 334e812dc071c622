import type { LiveStream } from './types';

export function setAudible(stream: LiveStream, isAudible: boolean): void {
  for (const track of stream.getAudioTracks()) track.enabled = isAudible;
}
