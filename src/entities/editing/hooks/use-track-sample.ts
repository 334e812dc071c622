import type { Track } from '@cooking/core/editing';
import { useEffect } from 'react';
import { reportFault } from '@/modules/crash-reports';
import { loadRenderer } from '../api/load-renderer';

/** Plays a track for as long as it is given. */
export function useTrackSample(track: Track | null): void {
  useEffect(() => {
    if (track === null) return undefined;
    const playing = loadRenderer()
      .then((renderer) => renderer.playTrack(track))
      .catch(reportFault);
    return () => void playing.then((stop) => stop?.());
  }, [track]);
}
