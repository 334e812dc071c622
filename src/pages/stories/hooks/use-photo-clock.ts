import { STORY_PHOTO_SEC } from '@cooking/core/story';
import { useEffect, useEffectEvent, useState } from 'react';

const TICK_MS = 100;
const TICKS = (STORY_PHOTO_SEC * 1000) / TICK_MS;

/** How much of a photo's time has passed, from 0 to 1. */
export function usePhotoClock(running: boolean, onEnd: () => void): number {
  const [ticks, setTicks] = useState(0);
  const tick = useEffectEvent(() => {
    setTicks(ticks + 1);
    if (ticks === TICKS) onEnd();
  });
  useEffect(() => {
    if (!running) return undefined;
    const clock = setInterval(() => tick(), TICK_MS);
    return () => clearInterval(clock);
  }, [running]);
  return Math.min(1, ticks / TICKS);
}
