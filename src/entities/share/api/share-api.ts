import { countShare, isCounted, type Subject } from '@cooking/core/share';
import { setStringAsync } from 'expo-clipboard';
import { callStep, wish } from '@/modules/outbox';
import { config } from '@/shared/config';
import { translate } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { showToast } from '@/shared/store/toast-store';

export const shareKeys = {
  all: ['share'],
  preview: ({ type, id }: Subject): string[] => ['share', type, id],
};

export function routeTo(subject: Subject): string {
  if (subject.type === 'comment') return routes.post(subject.postId, { comment: subject.id });
  return routes[subject.type === 'profile' ? 'person' : subject.type](subject.id);
}

export function linkTo(subject: Subject): string {
  return config.webUrl.replace(/\/$/, '') + routeTo(subject);
}

export function wishShareCounted(subject: Subject): void {
  if (!isCounted(subject)) return;
  const key = `share/${subject.type}/${subject.id}`;
  void wish({ key, value: true, steps: [callStep(countShare, subject)] });
}

export async function copyLink(subject: Subject): Promise<void> {
  const copied = await setStringAsync(linkTo(subject)).catch(() => false);
  showToast(translate(copied ? 'share.linkCopied' : 'share.failed'));
  if (copied) wishShareCounted(subject);
}
