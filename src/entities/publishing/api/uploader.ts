import { Refusal } from '@cooking/core/contract';
import { afterFailure, pathsOf, publishPost, type PostDraft } from '@cooking/core/publishing';
import { onlineManager } from '@tanstack/react-query';
import { RECIPE_WISH } from '@/entities/recipe';
import { call, maySend } from '@/modules/firebase';
import { bytesAt, deviceMediaStore, sharedMediaStore } from '@/modules/media-store';
import { useOutbox } from '@/modules/outbox';
import { queryClient } from '@/shared/query';
import { changeDraft, draftOf, removeDraft, useDraftsStore } from '../store/drafts-store';
import { POST_QUERIES } from './post-api';

// Posts have a queue of their own. In the outbox a video would hold up every like and message,
// and would be sent again without end.

function mayGo({ sending, details }: PostDraft): boolean {
  const recipe = useOutbox.getState().entries.get(RECIPE_WISH + details?.recipeId);
  return sending?.state === 'queued' && recipe?.outcome.state !== 'waiting';
}

/** False once its author has taken it back, or signed out. */
function isStillWanted({ id, sending }: PostDraft): boolean {
  return draftOf(id).sending === sending;
}

async function uploadFiles(draft: PostDraft, signal: AbortSignal): Promise<void> {
  const files = await Promise.all(
    pathsOf(draft.output?.media ?? null).map(async (path) => {
      const uri = await deviceMediaStore.getUrl(path);
      return { path, uri, bytes: await bytesAt(uri) };
    }),
  );
  const total = files.reduce((sum, { bytes }) => sum + bytes, 0);
  let sent = 0;
  for (const { path, uri, bytes } of files) {
    if (signal.aborted) return;
    await sharedMediaStore.put(path, { uri, forPost: true, signal }, (share) =>
      useDraftsStore.setState({
        uploading: { id: draft.id, share: (sent + share * bytes) / total },
      }),
    );
    sent += bytes;
  }
}

/** Answers whether it is now published. */
async function send(draft: PostDraft): Promise<boolean> {
  const { id, type, decor, details, output, project, sending } = draft;
  const unwanted = new AbortController();
  const stopWatching = useDraftsStore.subscribe(() => isStillWanted(draft) || unwanted.abort());
  try {
    if (!type || !details) throw new Refusal('invalid-input');
    await uploadFiles(draft, unwanted.signal);
    if (!isStillWanted(draft)) return false;
    const remix = output &&
      project.remix && { postId: project.remix.postId, mode: project.remix.mode };
    await call(publishPost, { id, type, media: output?.media ?? null, decor, details, remix });
    removeDraft(id);
    for (const queryKey of POST_QUERIES) void queryClient.invalidateQueries({ queryKey });
    return true;
  } catch (error) {
    // Losing the network is no failure, nor is needing an update: the post waits.
    if (sending?.state === 'queued' && isStillWanted(draft) && maySend()) {
      changeDraft(id, { sending: afterFailure(sending.failures, error) });
    }
    return false;
  } finally {
    stopWatching();
    useDraftsStore.setState({ uploading: null });
  }
}

/** Sends queued drafts, oldest first, until the returned function is called. */
export function startUploader(onPublished: (postId: string) => void): () => void {
  let busy = false;
  const next = (): PostDraft | undefined =>
    maySend() ? useDraftsStore.getState().drafts?.filter(mayGo).at(-1) : undefined;

  async function drain(): Promise<void> {
    if (busy) return;
    busy = true;
    for (let draft = next(); draft; draft = next()) if (await send(draft)) onPublished(draft.id);
    busy = false;
  }

  const stops = [
    useDraftsStore.subscribe(drain),
    useOutbox.subscribe(drain),
    onlineManager.subscribe(drain),
  ];
  return () => stops.forEach((stop) => stop());
}
