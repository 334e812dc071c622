import { gathersComments, KINDS } from '@cooking/core/notification';
import type { Destination, Notification } from '@cooking/core/notification';
import { directionOf } from '@cooking/core/text';
import type { Translate } from '@/shared/i18n';
import { routes } from '@/shared/navigation';

const ROUTES: Record<Destination, (notification: Notification, myId: string) => string> = {
  post: ({ postId, commentId }) => routes.post(postId ?? '', { comment: commentId ?? undefined }),
  people: ({ actors: [actor], count }, myId) =>
    actor && count === 1 ? routes.person(actor.id) : routes.follows(myId, 'followers'),
  live: ({ subjectId }) => routes.live(subjectId ?? ''),
  wallet: () => routes.wallet,
  inbox: () => routes.inbox,
};

export function routeOfNotification(notification: Notification, myId: string): string {
  return ROUTES[KINDS[notification.kind].opens](notification, myId);
}

export function namesOf(t: Translate, { kind, actors, count }: Notification): string {
  const sentence = directionOf(t('notification.title'));
  // A name that runs against the sentence is set apart, so that it cannot reorder its neighbours.
  const [first = '', second] = actors.map(({ displayName }) =>
    directionOf(displayName) === sentence ? displayName : `\u2068${displayName}\u2069`,
  );
  if (count === 1 || gathersComments(kind)) return first;
  if (count === 2 && second) return t('notification.two', { first, second });
  return t('notification.many', { first, count: count - 1 });
}

/** "Ana and 3 others liked your post", or "4 questions for you, the latest from Ana". */
export function sentenceOf(t: Translate, notification: Notification): string {
  const { kind, commentKind, values, count } = notification;
  const parts = { ...values, count, who: namesOf(t, notification) };
  if (kind === 'comment' && commentKind) return t(`notification.wrote-${commentKind}`, parts);
  return t(`notification.did-${kind}`, parts);
}
