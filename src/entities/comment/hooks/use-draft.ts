import { BLANK_DRAFT, commentFrom, type CommentDraft } from '@cooking/core/comment';
import { personSchema } from '@cooking/core/profile';
import { skipToken, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState } from 'react';
import { useProfile } from '@/entities/profile';
import { useMyId } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { deviceDraft } from '@/modules/device-store';
import { deviceMediaStore } from '@/modules/media-store';
import { keepPhoto, pickPhoto } from '@/modules/photos';
import { wishComment } from '../api/comment-api';

const PHOTO_SIDE = 1280;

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

export type DraftPhoto = { uri: string | null; pick: () => Promise<void>; remove: () => void };

export function useDraftPhoto(photoPath: string | null, change: Drafting['change']): DraftPhoto {
  const myId = useMyId();
  const { data: uri = null } = useQuery({
    queryKey: ['comment', 'photo', photoPath],
    queryFn: photoPath ? () => deviceMediaStore.getUrl(photoPath) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
  });
  function replaceWith(path: string | null): void {
    if (photoPath) deviceMediaStore.remove(photoPath).catch(reportFault);
    change({ photoPath: path });
  }
  return {
    uri,
    remove: () => replaceWith(null),
    pick: async () => {
      const picked = await pickPhoto(PHOTO_SIDE);
      if (picked) replaceWith(await keepPhoto(myId, picked));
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
