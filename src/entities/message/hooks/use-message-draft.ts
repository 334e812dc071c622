import type { Person } from '@cooking/core/profile';
import { useEffect, useState } from 'react';
import { useMyId } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { deviceDraft } from '@/modules/device-store';
import { wishMessage } from '../api/message-api';
import { useSayTyping } from './use-typing';

export type MessageDraft = {
  text: string;
  type: (text: string) => void;
  /** A photo must be in the device's media store. */
  send: (photoPath: string | null) => void;
};

/** What is typed survives leaving the thread, and a restart. */
export function useMessageDraft(friend: Person): MessageDraft {
  const myId = useMyId();
  const sayTyping = useSayTyping(friend.id);
  const [store] = useState(() => deviceDraft<string>(myId, `message/${friend.id}.v1`));
  const [text, setText] = useState('');
  useEffect(() => {
    store.read().then((kept) => setText((typed) => typed || (kept ?? '')), reportFault);
  }, [store]);

  function type(typed: string): void {
    setText(typed);
    sayTyping(typed !== '');
    store.write(typed.trim() === '' ? null : typed).catch(reportFault);
  }

  function send(photoPath: string | null): void {
    void wishMessage(myId, friend, { text: text.trim(), photoPath, subject: null });
    type('');
  }
  return { text, type, send };
}
