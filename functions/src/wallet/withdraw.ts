import { pairId, Refusal } from '@cooking/core/contract';
import { withdrawalFault, worthOf } from '@cooking/core/wallet';
import type {
  LedgerEntry,
  PayoutRefusalCode,
  PayoutStatus,
  Wallet,
  WithdrawalFault,
  withdrawDiamonds,
} from '@cooking/core/wallet';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { requireAccount } from '../account/accounts';
import type { Caller, InputOf } from '../shared/serve';
import { book, ledger, loadEntry, loadWallet, transactFor, walletOf } from './ledger';
import { requirePayouts } from './providers';
import { fixRegion } from './region';

type Request = InputOf<typeof withdrawDiamonds>;

/** Asks for a pending withdrawal's payout, and records the answer. Safe to repeat. */
export async function sendPayout(entry: LedgerEntry): Promise<LedgerEntry['status']> {
  const { id, userId, amount, money, createdAt } = entry;
  if (entry.status !== 'pending') return entry.status;
  const { payee } = await loadWallet(userId);
  if (!payee || !money) throw new Error(`The withdrawal ${id} has no payee or no sum.`);
  const paid = await requirePayouts().pay({ key: id, payee, money });

  return transactFor(userId, async (transaction) => {
    const latest = await loadEntry(id, transaction);
    if (latest && latest.status !== 'pending') return latest.status;
    const status = paid ? 'succeeded' : 'failed';
    transaction.update(ledger.doc(id), { status, externalRef: paid?.reference ?? null });
    transaction.update(walletOf(userId), {
      pendingWithdrawal: FieldValue.increment(amount),
      ...(paid
        ? { lastWithdrawalAt: Timestamp.fromMillis(createdAt) }
        : { diamonds: FieldValue.increment(-amount) }),
    });
    return status;
  });
}

/** Sets the diamonds aside before it asks for the payout, so that they cannot be paid twice. */
export async function payOut(
  { id: requestId, diamonds }: Request,
  { userId, now }: Pick<Caller, 'userId' | 'now'>,
  faultOf: (wallet: Wallet, diamonds: number, now: number) => WithdrawalFault | null,
): Promise<PayoutStatus> {
  requirePayouts();
  const { currency } = await fixRegion(userId);
  const id = `withdrawal_${pairId(userId, requestId)}`;
  const entry = await transactFor(userId, async (transaction) => {
    const earlier = await loadEntry(id, transaction);
    if (earlier) return earlier;
    const fault = faultOf(await loadWallet(userId, transaction), diamonds, now);
    if (fault) throw new Refusal<PayoutRefusalCode>(fault);
    transaction.update(walletOf(userId), { pendingWithdrawal: FieldValue.increment(diamonds) });
    return book(transaction, {
      id,
      userId,
      kind: 'withdrawal',
      currency: 'diamond',
      amount: -diamonds,
      money: worthOf(diamonds, currency),
      status: 'pending',
      createdAt: now,
    });
  });

  const status = await sendPayout(entry).catch((fault: unknown) => {
    // The money may have left, so the entry stays pending and the job asks again.
    logError(fault);
    return 'pending' as const;
  });
  if (status === 'failed') throw new Refusal<PayoutRefusalCode>('payout-failed');
  return status;
}

export async function handleWithdraw(request: Request, caller: Caller): Promise<PayoutStatus> {
  await requireAccount(caller.userId);
  return payOut(request, caller, withdrawalFault);
}
