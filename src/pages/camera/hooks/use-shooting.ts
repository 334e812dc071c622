import { isRefusal } from '@cooking/core/contract';
import { hasSourceLeft, roomSec, type Speed } from '@cooking/core/editing';
import { POST_LIMITS } from '@cooking/core/post';
import type { PostDraft } from '@cooking/core/publishing';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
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
  const [phase, setPhase] = useState(IDLE);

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
      if (phase.name === 'recording') camera.current?.stop();
      else if (phase.name === 'counting' || phase.name === 'cueing') setPhase(IDLE);
      else countFrom(countdownSec);
    },
    onSourceStart() {
      if (phase.name === 'cueing') void shoot();
    },
    onSourceEnd() {
      if (phase.name === 'recording') camera.current?.stop();
      else if (phase.name === 'cueing') void shoot();
    },
    pick() {
      const picking = filming
        ? pickFromGallery('videos', POST_LIMITS.clips - project.clips.length)
        : pickFromGallery('images', POST_LIMITS.photos - project.photos.length);
      picking.then(keep, explain);
    },
  };
}
