import type { Firestore } from 'firebase-admin/firestore';

const MOST_TRIES = 5;

/**
 * The SDK runs a transaction again when Firestore says that it "has expired". The emulator has other
 * words for that, so a transaction that lost a race for a lock would fail only here.
 */
export function retryClosedTransactions(db: Firestore): void {
  const run = db.runTransaction.bind(db);
  db.runTransaction = async (work, options) => {
    for (let tries = 1; ; tries += 1) {
      try {
        return await run(work, options);
      } catch (error) {
        const wasClosed = String(error).includes('Transaction is invalid or closed');
        if (!wasClosed || tries === MOST_TRIES) throw error;
      }
    }
  };
}
