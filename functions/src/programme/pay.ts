import { firstDayJudged, periodAt, PROGRAMME, programmeProgress } from '@cooking/core/programme';
import type { Period } from '@cooking/core/programme';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import { loadRollUps } from '../analytics/roll-ups';
import { notify } from '../notification/notify';
import { inGroupsOf, versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import { book, loadEntry, transactFor } from '../wallet/ledger';

const PAID_AT_ONCE = 50;

async function payCreator(profile: DocumentSnapshot, period: Period, now: number): Promise<void> {
  const { lastDay, name } = period;
  const userId = profile.id;
  const days = await loadRollUps(userId, firstDayJudged(period, lastDay), lastDay);
  const { diamonds } = programmeProgress(profile.get('followerCount'), days, period, lastDay);
  if (diamonds === 0) return;
  const id = `programme_${userId}_${name}`;
  await transactFor(userId, async (transaction) => {
    if (await loadEntry(id, transaction)) return;
    const pay = { kind: 'program_payout', currency: 'diamond', amount: diamonds } as const;
    book(transaction, { id, userId, ...pay, createdAt: now });
  });
  await notify({ kind: 'programme-paid', recipientId: userId, actorId: null, subjectId: name });
}

/** Pays for the month that has ended. Once that is done, a run costs one read. */
export async function payLastPeriod(now: number): Promise<void> {
  const period = periodAt(now, 1);
  const run = db.doc(`programmeRuns/${period.name}`);
  if ((await run.get()).exists) return;
  const followed = db.collection('profiles').where('followerCount', '>=', PROGRAMME.minFollowers);
  const { docs } = await followed.select('followerCount').get();
  for (const group of inGroupsOf(PAID_AT_ONCE, docs)) {
    await Promise.all(group.map((profile) => payCreator(profile, period, now)));
  }
  await run.set(versioned({ finishedAt: Timestamp.fromMillis(now) }));
}
