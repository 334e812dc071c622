import { isRefusal } from '@cooking/core/contract';
import { hasSourceLeft, roomSec, type Speed } from '@cooking/core/editing';
import { POST_LIMITS } from '@cooking/core/post';
import type { PostDraft } from '@cooking/core/publishing';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { addClip, addPhoto } from '@/entities/editing';
import { useMyId } from '@/entities/session';
import type { CameraHandle } from '@/modules/camera';
import { reportFault } from '@/modules/crash-reports';
import { pickFromGallery } from '@/modules/photos';
import { showToast } from '@/shared/components';
import { describeError, useText } from '@/shared/i18n';

export type Settings = { filming: boolean; speed: Speed; countdownSec: number };

export type Phase =
  | { name: 'idle' | 'recording' | 'keeping' }
  /** A remix's source is starting. Were it to start later, an iPhone would lose its microphone. */
  | { name: 'cueing' }
  | { name: 'counting'; secondsLeft: number }
  /** The disk is full. What was shot waits here for room. */
  | { name: 'unkept'; uris: string[] };

export type Shooting = {
  phase: Phase;
  /** Starts, or stops what is under way. */
  pressShutter: () => void;
  onSourceStart: () => void;
  onSourceEnd: () => void;
  pick: () => void;
  keep: (uris: string[]) => void;
  discard: () => void;
};

const IDLE: Phase = { name: 'idle' };

export function useShooting(
  { id, project }: PostDraft,
  { filming, speed, countdownSec }: Settings,
  camera: RefObject<CameraHandle | null>,
): Shooting {
  const t = useText();
  const myId = useMyId();
  const [phase, showPhase] = useState(IDLE);
  // A busy device can report on the source twice between two renders, and must not record twice.
  const latest = useRef(IDLE.name);

  function setPhase(next: Phase): void {
    latest.current = next.name;
    showPhase(next);
  }

  function explain(error: unknown): void {
    if (!isRefusal(error)) reportFault(error);
    showToast(isRefusal(error) ? describeError(t, error) : t('create.shotFailed'));
  }

  async function keep(uris: string[]): Promise<void> {
    setPhase({ name: 'keeping' });
    for (const [index, uri] of uris.entries()) {
      try {
        if (!filming) await addPhoto(myId, id, uri);
        else if (!(await addClip(myId, id, uri, speed)))
          showToast(t('create.trimmedToFit', POST_LIMITS));
      } catch (error) {
        if (isRefusal(error, 'storage-full'))
          return setPhase({ name: 'unkept', uris: uris.slice(index) });
        explain(error);
      }
    }
    setPhase(IDLE);
  }

  async function shoot(): Promise<void> {
    if (!camera.current) return setPhase(IDLE);
    const { record, photograph } = camera.current;
    setPhase({ name: filming ? 'recording' : 'keeping' });
    try {
      await keep([await (filming ? record(roomSec(project.clips, speed)) : photograph())]);
    } catch (error) {
      explain(error);
      setPhase(IDLE);
    }
  }

  function countFrom(secondsLeft: number): void {
    if (secondsLeft > 0) setPhase({ name: 'counting', secondsLeft });
    else if (hasSourceLeft(project)) setPhase({ name: 'cueing' });
    else void shoot();
  }

  const countOn = useEffectEvent(countFrom);
  useEffect(() => {
    if (phase.name !== 'counting') return undefined;
    const second = setTimeout(() => countOn(phase.secondsLeft - 1), 1000);
    return () => clearTimeout(second);
  }, [phase]);

  return {
    phase,
    keep,
    discard: () => setPhase(IDLE),
    pressShutter() {
      if (latest.current === 'recording') camera.current?.stop();
      else if (latest.current === 'counting' || latest.current === 'cueing') setPhase(IDLE);
      else if (latest.current === 'idle') countFrom(countdownSec);
    },
    onSourceStart() {
      if (latest.current === 'cueing') void shoot();
    },
    onSourceEnd() {
      if (latest.current === 'recording') camera.current?.stop();
      else if (latest.current === 'cueing') void shoot();
    },
    pick() {
      const picking = filming
        ? pickFromGallery('videos', POST_LIMITS.clips - project.clips.length)
        : pickFromGallery('images', POST_LIMITS.photos - project.photos.length);
      picking.then(keep, explain);
    },
  };
}
