import { commentSettingsSchema, saveCommentSettings } from '@cooking/core/comment';
import { STARTING_COMMENT_SETTINGS, type CommentSettings } from '@cooking/core/comment';
import { useQuery } from '@tanstack/react-query';
import { useMyId } from '@/entities/session';
import { readDocument } from '@/modules/firebase';
import { callStep, useWish, wish } from '@/modules/outbox';
import type { Loadable } from '@/shared/components';
import { translate } from '@/shared/i18n';
import { fetched, keptOnDevice } from '@/shared/query';
import { commentKeys } from '../api/comment-api';

const SETTING_WISH = 'comment/setting/';

type Changes = Partial<CommentSettings>;

async function fetchSettings(myId: string): Promise<CommentSettings> {
  const chosen = await readDocument(`commentSettings/${myId}`, commentSettingsSchema.partial());
  return { ...STARTING_COMMENT_SETTINGS, ...chosen };
}

export function useCommentSettings(): Loadable<CommentSettings> {
  const myId = useMyId();
  const { data, error, refetch } = useQuery({
    queryKey: commentKeys.settings,
    queryFn: () => fetched(fetchSettings(myId)),
    staleTime: 0,
    ...keptOnDevice,
  });
  const audience = useWish<Changes>(`${SETTING_WISH}audience`, data?.fetchedAt ?? 0);
  const words = useWish<Changes>(`${SETTING_WISH}filteredWords`, data?.fetchedAt ?? 0);
  return { data: data && { ...data, ...audience?.value, ...words?.value }, error, refetch };
}

export function wishCommentSetting<Name extends keyof CommentSettings>(
  name: Name,
  setting: CommentSettings[Name],
): void {
  const value: Changes = { [name]: setting };
  void wish({
    key: SETTING_WISH + name,
    value,
    what: translate('comment.settings'),
    steps: [callStep(saveCommentSettings, value)],
  });
}
