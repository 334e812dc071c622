import type { Ice } from '@cooking/core/live';
import { randomUUID } from 'expo-crypto';
import {
  liveTransport,
  type Link,
  type LiveStream,
  type SendingLink,
} from '@/modules/live-transport';
import { sendSignal, watchSignals, type Ends } from './signals';

const REDIAL_MS = 1000;

/** Feeds one viewer, calling again whenever the link drops, until the returned function is called. */
export function feed(ends: Ends, stream: LiveStream, iceNow: () => Ice): () => void {
  let call: { callId: string; link: SendingLink };
  let redial: ReturnType<typeof setTimeout> | undefined;
  function dial(): void {
    const callId = randomUUID();
    const link = liveTransport.send(stream, iceNow(), {
      onSignal: (sdp) => sendSignal(ends, { callId, sdp }),
      onDrop: () => (redial = setTimeout(dial, REDIAL_MS)),
    });
    call = { callId, link };
  }
  dial();
  const stopWatching = watchSignals(ends, ({ callId, sdp }) => {
    if (callId === call.callId) call.link.takeAnswer(sdp);
  });
  return () => {
    stopWatching();
    clearTimeout(redial);
    call.link.close();
  };
}

/** Answers each of the host's calls, until the returned function is called. */
export function answerCalls(
  ends: Ends,
  iceNow: () => Ice,
  onStream: (stream: LiveStream | null) => void,
): () => void {
  let call: { callId: string; link: Link } | undefined;
  function hangUp(): void {
    onStream(null);
    call?.link.close();
  }
  const stopWatching = watchSignals(ends, ({ callId, sdp: offer }) => {
    if (callId === call?.callId) return;
    hangUp();
    const link = liveTransport.receive(offer, iceNow(), {
      onSignal: (sdp) => sendSignal(ends, { callId, sdp }),
      onStream,
      onDrop: hangUp,
    });
    call = { callId, link };
  });
  return () => {
    stopWatching();
    hangUp();
  };
}
