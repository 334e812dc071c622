import { blankDraft, type PostDraft } from '@cooking/core/publishing';
import { skipToken, useQuery } from '@tanstack/react-query';
import { deviceMediaStore } from '@/modules/media-store';
import type { Loadable } from '@/shared/components';
import { loadDrafts, useDraftsStore } from '../store/drafts-store';

/** The last changed comes first. Blank ones, and those on their way, are among them. */
export function useDrafts(): Loadable<PostDraft[]> {
  const data = useDraftsStore(({ drafts }) => drafts);
  return { data, error: useDraftsStore(({ error }) => error), refetch: loadDrafts };
}

/** A draft that does not exist yet is blank. */
export function useDraft(id: string): Loadable<PostDraft> {
  const { data, ...query } = useDrafts();
  return { ...query, data: data && (data.find((draft) => draft.id === id) ?? blankDraft(id)) };
}

/** From 0 to 1. */
export function useUploadedShare(draftId: string): number {
  return useDraftsStore(({ uploading }) => (uploading?.id === draftId ? uploading.share : 0));
}

/** The address of one of a draft's files. It takes a moment to find. */
export function useDraftFile(path: string | undefined): string | null {
  const { data } = useQuery({
    queryKey: ['draft-file', path],
    queryFn: path ? () => deviceMediaStore.getUrl(path) : skipToken,
    networkMode: 'always',
  });
  return data ?? null;
}
