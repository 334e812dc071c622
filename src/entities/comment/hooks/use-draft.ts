import { BLANK_DRAFT, commentFrom, type CommentDraft } from '@cooking/core/comment';
import { personSchema } from '@cooking/core/profile';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState } from 'react';
import { useProfile } from '@/entities/profile';
import { useMyId } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { deviceDraft } from '@/modules/device-store';
import { deviceMediaStore } from '@/modules/media-store';
import { wishComment } from '../api/comment-api';

export type Drafting = {
  draft: CommentDraft;
  change: (changes: Partial<CommentDraft>) => void;
  clear: () => void;
};

/** A draft that survives a restart. `wanted` is set on top of whatever was kept under the name. */
export function useCommentDraft(name: string, wanted: Partial<CommentDraft> = {}): Drafting {
  const myId = useMyId();
  const [store] = useState(() => deviceDraft<CommentDraft>(myId, `comment/${name}.v1`));
  const [{ text: startingText = '', ...choices }] = useState(wanted);
  const [kept, setKept] = useState<CommentDraft | null>();
  const [changes, setChanges] = useState<Partial<CommentDraft>>(choices);

  useEffect(() => {
    store.read().then(setKept, () => setKept(null));
  }, [store]);
  useEffect(() => {
    if (kept === undefined) return;
    const draft = { ...BLANK_DRAFT, text: startingText, ...kept, ...changes };
    const isWorthKeeping = draft.text !== startingText || draft.photoPath !== null;
    store.write(isWorthKeeping ? draft : null).catch(reportFault);
  }, [store, startingText, kept, changes]);

  return {
    draft: { ...BLANK_DRAFT, text: startingText, ...kept, ...changes },
    change: useCallback((more) => setChanges((earlier) => ({ ...earlier, ...more })), []),
    clear: () => {
      setKept(null);
      setChanges({});
      store.write(null).catch(reportFault);
    },
  };
}

export function useSendComment(postId: string): (draft: CommentDraft) => void {
  const id = useMyId();
  const author = personSchema.safeParse(useProfile(id).data?.profile).data ?? {
    id,
    handle: '',
    displayName: '',
    avatarPath: null,
  };
  return (draft) => {
    const comment = commentFrom(draft, { id: randomUUID(), postId, author, createdAt: Date.now() });
    void wishComment(comment, draft.replyTo?.id ?? null);
    if (draft.photoPath && !comment.photoPath)
      deviceMediaStore.remove(draft.photoPath).catch(reportFault);
  };
}
