import {
  advanceStay,
  isWorthRecording,
  NEW_STAY,
  recordView,
  stillStay,
  type Stay,
} from '@cooking/core/feed';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { callStep, wish } from '@/modules/outbox';
import { deviceCountry } from '@/shared/platform/country';

function report(postId: string, stay: Stay, boostId: string | null): void {
  if (!isWorthRecording(stay)) return;
  const id = randomUUID();
  const steps = [callStep(recordView, { id, postId, ...stay, boostId, country: deviceCountry() })];
  void wish({ key: `view/${id}`, lane: 'views', value: null, steps });
}

/** Records each stay on a video as it ends. Give the answer to the player as `onAdvance`. */
export function useVideoView(
  postId: string,
  lengthSec: number,
  inView: boolean,
  boostId: string | null = null,
): (fromSec: number, toSec: number) => void {
  const stay = useRef(NEW_STAY);
  useEffect(() => {
    if (!inView) return undefined;
    return () => {
      report(postId, stay.current, boostId);
      stay.current = NEW_STAY;
    };
  }, [postId, boostId, inView]);
  return (fromSec, toSec) => {
    stay.current = advanceStay(stay.current, fromSec, toSec, lengthSec);
  };
}

/** Records each stay on photos or a text card as it ends. */
export function useStillView(postId: string, inView: boolean, boostId: string | null = null): void {
  useEffect(() => {
    if (!inView) return undefined;
    const arrivedAt = performance.now();
    return () => report(postId, stillStay((performance.now() - arrivedAt) / 1000), boostId);
  }, [postId, boostId, inView]);
}
