import { hasMedia, type PostDraft } from '@cooking/core/publishing';
import { router } from 'expo-router';
import { changeDraft } from '@/entities/publishing';
import { routes } from '@/shared/navigation';

export function openDraft({ id, project, sending }: PostDraft): void {
  if (sending) changeDraft(id, { sending: null });
  router.push(hasMedia(project) ? routes.editor(id) : routes.publish(id));
}
