/** An answer with the time it was asked for, to tell whether a later change outdates it. */
export type Fetched<Value> = Value & { fetchedAt: number };

export async function fetched<Value extends object>(
  request: Promise<Value>,
): Promise<Fetched<Value>> {
  const fetchedAt = Date.now();
  return { ...(await request), fetchedAt };
}
