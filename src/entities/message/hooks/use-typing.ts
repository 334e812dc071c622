import { DOCUMENT_VERSION, pairId } from '@cooking/core/contract';
import { TYPING_EVERY_MS } from '@cooking/core/message';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import noop from 'lodash/noop';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { useMyId } from '@/entities/session';
import { firestore, watchDocument } from '@/modules/firebase';

const typingSchema = z.object({ token: z.string() });

/** It goes by the changes of a random token, so neither device's clock matters. */
export function useIsTyping(friendId: string): boolean {
  const path = `typing/${pairId(friendId, useMyId())}`;
  const [typing, setTyping] = useState(false);
  useEffect(() => {
    let lastToken: string | undefined;
    let fading: ReturnType<typeof setTimeout> | undefined;
    function hear(sign: z.infer<typeof typingSchema> | null): void {
      setTyping(sign !== null && lastToken !== undefined && sign.token !== lastToken);
      lastToken = sign?.token ?? '';
      clearTimeout(fading);
      fading = setTimeout(() => setTyping(false), 2 * TYPING_EVERY_MS);
    }
    const stop = watchDocument(path, typingSchema, hear, noop);
    return () => {
      stop();
      clearTimeout(fading);
    };
  }, [path]);
  return typing;
}

/** A sign of typing that is late or lost is worth nothing, so none is queued or reported. */
export function useSayTyping(toId: string): (typing: boolean) => void {
  const fromId = useMyId();
  const saidAt = useRef(0);
  return (typing) => {
    const isNews = typing ? Date.now() - saidAt.current >= TYPING_EVERY_MS : saidAt.current > 0;
    if (!isNews || !onlineManager.isOnline()) return;
    saidAt.current = typing ? Date.now() : 0;
    const reference = doc(firestore, `typing/${pairId(fromId, toId)}`);
    const sign = { v: DOCUMENT_VERSION, fromId, toId, token: randomUUID() };
    (typing ? setDoc(reference, sign) : deleteDoc(reference)).catch(noop);
  };
}
