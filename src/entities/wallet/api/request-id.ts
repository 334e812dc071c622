import { isRefusal, Refusal } from '@cooking/core/contract';
import { randomUUID } from 'expo-crypto';
import { reportFault } from '@/modules/crash-reports';
import { deviceTable } from '@/modules/device-store';
import { auth } from '@/modules/firebase';

/** After this long, the same payment is meant as a new one. */
const RETRY_WINDOW_MS = 10 * 60_000;

type Unanswered = { id: string; triedAt: number };

const underWay = new Set<string>();

/** Trying a payment again after a lost answer or a restart reuses its id, so that it happens once. */
export async function withRequestId<Answer>(
  payment: string,
  send: (id: string) => Promise<Answer>,
): Promise<Answer> {
  if (!auth.currentUser) throw new Refusal('signed-out');
  const unanswered = deviceTable<Unanswered>(auth.currentUser.uid, 'payments.v1');
  const earlier = await unanswered.read(payment);
  const isRetry =
    earlier && !underWay.has(earlier.id) && Date.now() - earlier.triedAt < RETRY_WINDOW_MS;
  const id = isRetry ? earlier.id : randomUUID();
  const remember = (): Promise<void> => unanswered.write([[payment, { id, triedAt: Date.now() }]]);
  const forget = (): Promise<void> => unanswered.write([[payment, null]]);

  underWay.add(id);
  try {
    await remember();
    const answer = await send(id);
    forget().catch(reportFault);
    return answer;
  } catch (error) {
    (isRefusal(error) ? forget() : remember()).catch(reportFault);
    throw error;
  } finally {
    underWay.delete(id);
  }
}
