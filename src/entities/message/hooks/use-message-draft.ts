import type { MessageContent } from '@cooking/core/message';
import type { Person } from '@cooking/core/profile';
import { useEffect, useRef, useState } from 'react';
import { useDraftPhoto, type DraftPhoto } from '@/entities/media';
import { useMyId } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { deviceDraft } from '@/modules/device-store';
import { wishMessage } from '../api/message-api';
import { useSayTyping } from './use-typing';

const PHOTO_SIDE = 1600;

type Unsent = Pick<MessageContent, 'text' | 'photoPath'>;

const BLANK: Unsent = { text: '', photoPath: null };

export type MessageDraft = Unsent & {
  isBlank: boolean;
  photo: DraftPhoto;
  type: (text: string) => void;
  send: () => void;
};

function isBlank({ text, photoPath }: Unsent): boolean {
  return text.trim() === '' && photoPath === null;
}

/** What is typed and the chosen photo survive leaving the thread, and a restart. */
export function useMessageDraft(friend: Person): MessageDraft {
  const myId = useMyId();
  const sayTyping = useSayTyping(friend.id);
  const [store] = useState(() => deviceDraft<Unsent>(myId, `message/${friend.id}.v2`));
  const [draft, setDraft] = useState(BLANK);
  // A photo may be ready only after more was typed, or after the thread was left.
  const latest = useRef(BLANK);
  useEffect(() => {
    store.read().then((kept) => {
      if (!kept) return;
      latest.current = { ...kept, text: latest.current.text || kept.text };
      setDraft(latest.current);
    }, reportFault);
  }, [store]);

  function change(changes: Partial<Unsent>): void {
    latest.current = { ...latest.current, ...changes };
    setDraft(latest.current);
    store.write(isBlank(latest.current) ? null : latest.current).catch(reportFault);
  }

  return {
    ...draft,
    isBlank: isBlank(draft),
    photo: useDraftPhoto(draft.photoPath, change, PHOTO_SIDE),
    type: (text) => {
      change({ text });
      sayTyping(text !== '');
    },
    send: () => {
      void wishMessage(myId, friend, { ...draft, text: draft.text.trim(), subject: null });
      change(BLANK);
      sayTyping(false);
    },
  };
}
