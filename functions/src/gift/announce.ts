import { dayOf } from '@cooking/core/day';
import { notify } from '../notification/notify';
import type { Written } from '../shared/trigger';

/** Once a day for each fan and post. A gift in a live has an alert there instead. */
export async function announceTip({ before, after: gift }: Written): Promise<void> {
  if (before.exists || !gift.get('postId')) return;
  await notify({
    kind: 'tip',
    recipientId: gift.get('receiverId'),
    actorId: gift.get('senderId'),
    postId: gift.get('postId'),
    subjectId: String(dayOf(gift.get('createdAt').toMillis())),
  });
}
