import type { KeyColour, Look } from '@cooking/core/editing';
import type { Ref } from 'react';

export type Facing = 'back' | 'front';
export type CameraStatus = 'starting' | 'ready' | 'denied' | 'missing';

/** Each answers with the address of a spare file. */
export type CameraHandle = {
  /** Answers once it is stopped, or the time is up. */
  record: (longestSec: number) => Promise<string>;
  stop: () => void;
  photograph: () => Promise<string>;
};

/** A viewfinder asks for permission, and holds the camera for as long as it is mounted. */
export type ViewfinderProps = {
  ref: Ref<CameraHandle>;
  facing: Facing;
  /** False for photos, which need no microphone. */
  filming: boolean;
  look: Look;
  /** A viewfinder that can key shows what lies behind it in place of this colour. */
  keyColour: KeyColour | null;
  onStatus: (status: CameraStatus) => void;
};
