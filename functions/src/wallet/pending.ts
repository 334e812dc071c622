import { isRefund, ledgerEntrySchema } from '@cooking/core/wallet';
import { error as logError } from 'firebase-functions/logger';
import { parsed } from '../shared/documents';
import { ledger } from './ledger';
import { sendRefund } from './refund';
import { sendPayout } from './withdraw';

/** Until then, the request that made the entry may still be at work on it. */
const LEFT_ALONE_MS = 2 * 60_000;

/** Asks again for each payout and refund that got no answer. */
export async function resendPending(now: number): Promise<void> {
  const { docs } = await ledger.where('status', '==', 'pending').get();
  for (const entry of docs.flatMap((row) => parsed(ledgerEntrySchema, row) ?? [])) {
    if (now - entry.createdAt < LEFT_ALONE_MS) continue;
    await (isRefund(entry) ? sendRefund(entry) : sendPayout(entry)).catch(logError);
  }
}
