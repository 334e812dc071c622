// The app without its screens: its own session, storage, outbox, uploader and importer, in a browser.
import { BLANK_DRAFT } from '@cooking/core/comment';
import { mediaPath } from '@cooking/core/media';
import { startingDetails } from '@cooking/core/publishing';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createRoot } from 'react-dom/client';
import { useSendComment } from '@/entities/comment';
import { useCookbookActions, useItems } from '@/entities/cookbook';
import { useImport } from '@/entities/exchange';
import { useSendGift } from '@/entities/gift';
import { wishMessage } from '@/entities/message';
import { queueDraft, useDrafts, useUploads } from '@/entities/publishing';
import { MyIdContext, useMyId, useSession, watchSession } from '@/entities/session';
import { deviceTable } from '@/modules/device-store';
import { deviceMediaStore } from '@/modules/media-store';
import { useEntries } from '@/modules/outbox';
import { queryClient } from '@/shared/query';

const app = { onPost: {} };
Object.assign(window, { app });

function OnPost({ id }) {
  const comment = useSendComment(id);
  const { mutateAsync } = useSendGift({ type: 'post', id });
  useEffect(() => {
    app.onPost[id] = {
      comment: (text) => comment({ ...BLANK_DRAFT, text }),
      // What the person was told outlasts the app, as their memory does.
      gift: (type) => mutateAsync(type).then(() => localStorage.setItem(`${id}/${type}`, 'sent')),
    };
  });
  return null;
}

function SignedIn() {
  const myId = useMyId();
  useUploads();
  const cookbook = useItems();
  const { save } = useCookbookActions();
  const importer = useImport();
  const drafts = useDrafts().data;
  const unsent = useEntries(({ outcome }) => outcome.state !== 'sent');

  async function keep(name) {
    const path = mediaPath(myId, crypto.randomUUID(), name.split('.')[1]);
    await deviceMediaStore.put(path, { uri: `/${name}` });
    return path;
  }

  async function publish(caption) {
    const [clip, thumbPath] = [await keep('counting.mp4'), await keep('feed-poster.jpg')];
    const media = { mediaPaths: [clip], thumbPath, durationSec: 4, aspectRatio: 9 / 16 };
    queueDraft(crypto.randomUUID(), {
      type: 'video',
      details: { ...startingDetails({ defaultVisibility: 'friends' }), caption },
      output: { key: '', coverSec: 0, media },
    });
  }

  /** What a waiting person does: comes back to the app, and taps Retry wherever it is offered. */
  function retry() {
    focusManager.onFocus();
    if (importer.state.phase === 'paused') importer.start();
    for (const { id, sending } of drafts) if (sending.state !== 'queued') queueDraft(id);
  }

  useEffect(() => {
    Object.assign(app, {
      isReady: Boolean(drafts) && cookbook.loaded && importer.state.phase !== 'opening',
      unsent: [...unsent.map(({ key, outcome }) => ({ key, ...outcome })), ...(drafts ?? [])],
      message: (friend, text) =>
        wishMessage(myId, friend, { text, photoPath: null, subject: null }),
      // The device's store answers in order, so whatever was written before is safe by then.
      untilStored: () => deviceTable(myId, 'outbox.v1').read(''),
      ...{ save, publish, importer, retry },
    });
  });
  const postIds = new URLSearchParams(location.search).getAll('post');
  return postIds.map((id) => <OnPost key={id} id={id} />);
}

function Root() {
  const { uid } = useSession();
  return (
    <QueryClientProvider client={queryClient}>
      <MyIdContext value={uid}>{uid && <SignedIn />}</MyIdContext>
    </QueryClientProvider>
  );
}

watchSession();
createRoot(document.body).render(<Root />);
