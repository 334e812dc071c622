import { removeIfUnused } from '../media/remove';
import type { Written } from '../shared/trigger';

export async function removeReplacedAvatar({ before, after }: Written): Promise<void> {
  const path: string | null | undefined = before.get('avatarPath');
  if (path && path !== after.get('avatarPath')) await removeIfUnused(path);
}
