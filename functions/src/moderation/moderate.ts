import { Refusal } from '@cooking/core/contract';
import { mediaOwnerId } from '@cooking/core/media';
import type { ModerationRefusalCode, Order } from '@cooking/core/moderation';
import { reportSchema } from '@cooking/core/report';
import { requireOwnerOf } from '../account/accounts';
import { boosts } from '../boost/store';
import { loadLive } from '../live/store';
import { mediaStore } from '../media/configured-store';
import { idOfPostShowing } from '../media/remove';
import { reports } from '../report/reports';
import { loadOne } from '../shared/documents';
import { drain } from '../shared/drain';
import { lockouts } from '../shared/lockouts';
import type { Caller } from '../shared/serve';
import { addToLog } from './log';
import { setSuspension, takeDown, type Case } from './measures';

function found<Value>(value: Value | null | undefined): Value {
  if (!value) throw new Refusal('unavailable');
  return value;
}

/** The post that shows the file or, without one, its owner. */
async function caseOfFile(path: string, reason: Case['reason']): Promise<Case> {
  const ownerId = mediaOwnerId(path);
  const postId = await idOfPostShowing(path);
  if (!postId) found(await mediaStore().sizeOf(path));
  const lockout = await lockouts.doc(ownerId).get();
  if (!lockout.exists) throw new Refusal<ModerationRefusalCode>('not-suspended');
  return { targetType: postId ? 'post' : 'user', targetId: postId ?? ownerId, ownerId, reason };
}

async function caseOf(order: Order): Promise<Case> {
  const { target } = order;
  const reason = 'reason' in order ? (order.reason ?? null) : null;
  switch (order.action) {
    case 'dismiss':
    case 'remove': {
      const report = found(await loadOne(reports.id, reportSchema, target));
      if (report.status === 'actioned') throw new Refusal<ModerationRefusalCode>('report-closed');
      const { targetType, targetId, ownerId } = report;
      return { targetType, targetId, ownerId, reason: reason ?? report.reason };
    }
    case 'end-live': {
      const ownerId = found(await loadLive(target)).hostId;
      return { targetType: 'live', targetId: target, ownerId, reason };
    }
    case 'reject-boost': {
      const ownerId = found<string>((await boosts.doc(target).get()).get('buyerId'));
      return { targetType: 'boost', targetId: target, ownerId, reason };
    }
    case 'remove-file':
      return caseOfFile(target, reason);
    case 'suspend':
    case 'reinstate': {
      const ownerId = await requireOwnerOf(target);
      return { targetType: 'user', targetId: ownerId, ownerId, reason };
    }
  }
}

function closeReportsOn({ targetType, targetId }: Case): Promise<void> {
  const open = reports
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId)
    .where('status', '==', 'open');
  return drain(open, async (rows) => {
    await Promise.all(rows.map(({ ref }) => ref.update({ status: 'actioned' })));
  });
}

/** Logs first and closes reports last, so a fault leaves nothing unlogged and the order repeatable. */
export async function handleModerate(order: Order, { userId, now }: Caller): Promise<null> {
  const { action } = order;
  const matter = await caseOf(order);
  await addToLog({ ...matter, action, moderatorId: userId, createdAt: now });
  if (action === 'dismiss') await reports.doc(order.target).update({ status: 'dismissed' });
  else if (action === 'reinstate') await setSuspension(matter.ownerId, null, now);
  else if (action !== 'remove-file' || matter.targetType === 'post') {
    if (action === 'suspend') await setSuspension(matter.ownerId, matter.reason, now);
    else await takeDown(matter, now);
    await closeReportsOn(matter);
  }
  if (action === 'remove-file') await mediaStore().remove(order.target);
  return null;
}
