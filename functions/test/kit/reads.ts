import { v1 } from 'firebase-admin/firestore';

type Answer = { document?: unknown; found?: unknown; missing?: unknown };

/** Firestore charges a query one read even when it finds nothing. */
const LEAST_READS = { batchGetDocuments: 0, runQuery: 1, runAggregationQuery: 1 };
const METHODS = Object.keys(LEAST_READS) as (keyof typeof LEAST_READS)[];

/**
 * Counts the documents that this process reads during `work`, by watching what the database
 * answers to the low-level client. Call handlers directly: the emulator's workers are not seen.
 */
export async function countReads<Result>(
  work: () => Promise<Result>,
): Promise<{ result: Result; reads: number }> {
  const client = v1.FirestoreClient.prototype;
  const originals = METHODS.map((method) => [method, client[method]] as const);
  let reads = 0;
  for (const [method, original] of originals) {
    client[method] = function (this: typeof client, ...args: unknown[]) {
      let documents = 0;
      reads += LEAST_READS[method];
      return Reflect.apply(original, this, args).on('data', (answer: Answer) => {
        const isDocument = answer.document || answer.found || answer.missing;
        if (isDocument && ++documents > LEAST_READS[method]) reads++;
      });
    };
  }
  try {
    const result = await work();
    return { result, reads };
  } finally {
    Object.assign(client, Object.fromEntries(originals));
  }
}
