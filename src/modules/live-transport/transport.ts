import { LIVE_BITS_PER_SECOND, type Ice } from '@cooking/core/live';
import { createPeer } from './rtc';
import type { Link, LinkEvents, LiveTransport } from './types';

const CONNECT_WITHIN_MS = 15_000;
/** WebRTC often mends a short break by itself. */
const MEND_WITHIN_MS = 3000;
/** One unreachable relay address would hold up the end of gathering for many seconds. */
const MORE_ADDRESSES_MS = 300;

/** Addresses travel inside the offer and the answer, so a link costs two writes. */
function addressesGathered(peer: RTCPeerConnection): Promise<void> {
  return new Promise((resolve) =>
    peer.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate) setTimeout(resolve, MORE_ADDRESSES_MS);
      else resolve();
    }),
  );
}

type OpenLink = Link & {
  peer: RTCPeerConnection;
  drop: () => void;
  signal: (description: RTCSessionDescriptionInit) => Promise<void>;
};

function openLink(ice: Ice, { onSignal, onDrop }: LinkEvents, onConnect?: () => void): OpenLink {
  const peer = createPeer(ice);
  let isClosed = false;
  let deadline = setTimeout(drop, CONNECT_WITHIN_MS);

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    clearTimeout(deadline);
    peer.close();
  }

  function drop(): void {
    if (isClosed) return;
    close();
    onDrop();
  }

  async function signal(description: RTCSessionDescriptionInit): Promise<void> {
    await Promise.all([addressesGathered(peer), peer.setLocalDescription(description)]);
    if (!isClosed && peer.localDescription) onSignal(peer.localDescription.sdp);
  }

  peer.addEventListener('connectionstatechange', () => {
    const state = peer.connectionState;
    if (isClosed || state === 'new' || state === 'connecting') return;
    clearTimeout(deadline);
    if (state === 'connected') onConnect?.();
    else if (state === 'disconnected') deadline = setTimeout(drop, MEND_WITHIN_MS);
    else drop();
  });
  return { peer, close, drop, signal };
}

export const liveTransport: LiveTransport = {
  send(stream, ice, events) {
    const { peer, close, drop, signal } = openLink(ice, events);
    async function offer(): Promise<void> {
      for (const track of stream.getTracks()) {
        const limit = track.kind === 'video' && { maxBitrate: LIVE_BITS_PER_SECOND };
        const sendEncodings = [{ active: true, ...limit }];
        peer.addTransceiver(track, { direction: 'sendonly', streams: [stream], sendEncodings });
      }
      await signal(await peer.createOffer());
    }
    offer().catch(drop);

    let isAnswered = false;
    function takeAnswer(sdp: string): void {
      if (!isAnswered) peer.setRemoteDescription({ type: 'answer', sdp }).catch(drop);
      isAnswered = true;
    }
    return { close, takeAnswer };
  },

  receive(offer, ice, events) {
    let stream: MediaStream | undefined;
    const { peer, close, drop, signal } = openLink(ice, events, () => {
      if (stream) events.onStream(stream);
    });
    peer.addEventListener('track', ({ streams }) => {
      [stream] = streams;
    });
    async function answer(): Promise<void> {
      await peer.setRemoteDescription({ type: 'offer', sdp: offer });
      await signal(await peer.createAnswer());
    }
    answer().catch(drop);
    return { close };
  },
};
