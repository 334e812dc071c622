import type { Ice } from '@cooking/core/live';

export function createPeer(ice: Ice): RTCPeerConnection {
  return new RTCPeerConnection({ ...ice, bundlePolicy: 'max-bundle' });
}

export function capture(video: MediaTrackConstraints): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true, video });
}

export function release(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
