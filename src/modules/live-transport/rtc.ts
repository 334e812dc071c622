import type { Ice, LIVE_PICTURE } from '@cooking/core/live';
import * as native from 'react-native-webrtc';
import type { Facing } from './types';

// The library copies the browser's interface under types of its own. The rest of this module is
// written against the browser's, and uses only what both have.

export function asNative(stream: MediaStream): native.MediaStream {
  return stream as unknown as native.MediaStream;
}

export function createPeer(ice: Ice): RTCPeerConnection {
  const peer = new native.RTCPeerConnection({ ...ice, bundlePolicy: 'max-bundle' });
  return peer as unknown as RTCPeerConnection;
}

export async function capture(
  video: typeof LIVE_PICTURE & { facingMode: Facing },
): Promise<MediaStream> {
  return (await native.mediaDevices.getUserMedia({ audio: true, video })) as unknown as MediaStream;
}

/** Stopping the tracks alone would leave the camera claimed. */
export function release(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
  asNative(stream).release();
}
