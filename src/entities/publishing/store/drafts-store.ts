import { blankDraft, filesOf, isWorthKeeping, type PostDraft } from '@cooking/core/publishing';
import { create } from 'zustand';
import { reportFault } from '@/modules/crash-reports';
import { deviceDraft, type Draft } from '@/modules/device-store';
import { deviceMediaStore } from '@/modules/media-store';

type DraftsState = {
  /** Undefined until they have been read. */
  drafts: PostDraft[] | undefined;
  error: unknown;
  uploading: { id: string; share: number } | null;
};

export const useDraftsStore = create<DraftsState>(() => ({
  drafts: undefined,
  error: null,
  uploading: null,
}));

let shelf: Draft<PostDraft[]> | null = null;

/** Shows at once. A file is removed only when no stored draft needs it any more. */
async function replaceDrafts(change: (drafts: PostDraft[]) => PostDraft[]): Promise<void> {
  const before = useDraftsStore.getState().drafts;
  if (!shelf || !before) return;
  const drafts = change(before);
  useDraftsStore.setState({ drafts });
  try {
    await shelf.write(drafts.length > 0 ? drafts : null);
  } catch (error) {
    return reportFault(error);
  }
  const needed = new Set(drafts.flatMap(filesOf));
  for (const path of before.flatMap(filesOf)) {
    if (!needed.has(path)) await deviceMediaStore.remove(path).catch(reportFault);
  }
}

export async function loadDrafts(): Promise<void> {
  const reading = shelf;
  try {
    const drafts = (await reading?.read()) ?? [];
    if (shelf !== reading) return;
    useDraftsStore.setState({ drafts, error: null });
    if (!drafts.every(isWorthKeeping)) await replaceDrafts((all) => all.filter(isWorthKeeping));
  } catch (error) {
    useDraftsStore.setState({ error });
  }
}

/** Holds an account's drafts until the returned function is called. */
export function openDrafts(uid: string): () => void {
  shelf = deviceDraft(uid, 'posts.v1');
  void loadDrafts();
  return () => {
    shelf = null;
    useDraftsStore.setState(useDraftsStore.getInitialState());
  };
}

/** A draft that does not exist yet is blank. */
export function draftOf(id: string): PostDraft {
  return useDraftsStore.getState().drafts?.find((draft) => draft.id === id) ?? blankDraft(id);
}

export function changeDraft(id: string, changes: Partial<PostDraft>): void {
  const changed = { ...draftOf(id), ...changes, updatedAt: Date.now() };
  void replaceDrafts((drafts) => [changed, ...drafts.filter((draft) => draft.id !== id)]);
}

export function removeDraft(id: string): void {
  void replaceDrafts((drafts) => drafts.filter((draft) => draft.id !== id));
}

/** A retry goes on counting the failures in a row. */
export function queueDraft(id: string, changes: Partial<PostDraft> = {}): void {
  const { sending } = draftOf(id);
  const failures = sending?.state === 'failed' ? sending.failures : 0;
  changeDraft(id, { ...changes, sending: { state: 'queued', failures } });
}
