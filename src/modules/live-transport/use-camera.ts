import { LIVE_PICTURE } from '@cooking/core/live';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { capture, release } from './rtc';
import { setAudible } from './sound';
import type { Facing, LiveStream } from './types';

type Fault = 'denied' | 'failed';

export type Camera = {
  stream: LiveStream | null;
  fault: Fault | null;
  facing: Facing;
  isHeard: boolean;
  setIsHeard: (isHeard: boolean) => void;
  flip: () => void;
  retry: () => void;
};

/** Shared, so that the live starts with the camera that its preview had. */
const useFacing = create<Facing>(() => 'user');

const denialSchema = z.object({ name: z.enum(['NotAllowedError', 'SecurityError']) });

async function open(facingMode: Facing): Promise<LiveStream | Fault> {
  try {
    const stream = await capture({ ...LIVE_PICTURE, facingMode });
    if (stream.getAudioTracks().length > 0 && stream.getVideoTracks().length > 0) return stream;
    // A phone that was allowed only one of the two gives that one.
    release(stream);
    return 'denied';
  } catch (error) {
    return denialSchema.safeParse(error).success ? 'denied' : 'failed';
  }
}

/** Holds the camera and the microphone while `wanted`, and releases both afterwards. */
export function useCamera(wanted: boolean): Camera {
  const facing = useFacing();
  const [opened, setOpened] = useState<LiveStream | Fault | null>(null);
  const [attempt, setAttempt] = useState(0);
  const [isHeard, setIsHeard] = useState(true);
  const stream = typeof opened === 'string' ? null : opened;

  useEffect(() => {
    if (!wanted) return undefined;
    let isCurrent = true;
    const opening = open(facing);
    void opening.then((outcome) => {
      if (!isCurrent) return;
      setOpened(outcome);
      if (typeof outcome === 'string') return;
      for (const track of outcome.getTracks()) {
        track.addEventListener('ended', () => isCurrent && setOpened('failed'));
      }
    });
    return () => {
      isCurrent = false;
      setOpened(null);
      void opening.then((outcome) => typeof outcome !== 'string' && release(outcome));
    };
  }, [wanted, facing, attempt]);

  useEffect(() => {
    if (stream) setAudible(stream, isHeard);
  }, [stream, isHeard]);

  return {
    stream,
    isHeard,
    setIsHeard,
    fault: typeof opened === 'string' ? opened : null,
    facing,
    flip: () => useFacing.setState(facing === 'user' ? 'environment' : 'user'),
    retry: () => setAttempt(attempt + 1),
  };
}
