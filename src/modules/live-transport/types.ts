import type { Ice } from '@cooking/core/live';
import type { Ref } from 'react';

export type LiveStream = MediaStream;
export type Facing = 'user' | 'environment';

export type LinkEvents = {
  /** Called once, with what the other end must be told. */
  onSignal: (sdp: string) => void;
  /** The link broke or never connected, and has closed itself. */
  onDrop: () => void;
};

export type Link = { close: () => void };
export type SendingLink = Link & { takeAnswer: (sdp: string) => void };

/** Carries picture and sound one way between two devices. The caller carries the signals. */
export type LiveTransport = {
  send: (stream: LiveStream, ice: Ice, events: LinkEvents) => SendingLink;
  receive: (
    offer: string,
    ice: Ice,
    events: LinkEvents & { onStream: (stream: LiveStream) => void },
  ) => Link;
};

/** Gives the frame on screen as a small JPEG in base64, or null if there is none yet. */
export type StillTaker = { takeStill: () => Promise<string | null> };

export const STILL = { longSide: 480, quality: 0.6 };

export type StreamViewProps = {
  stream: LiveStream;
  label: string;
  /** This device's own camera, whose sound is never played back. */
  own?: boolean;
  mirrored?: boolean;
  muted?: boolean;
  /** A browser plays no sound before the first tap. */
  onSoundRefused?: () => void;
  ref?: Ref<StillTaker>;
};
