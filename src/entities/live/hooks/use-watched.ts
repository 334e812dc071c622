import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { watchDocument } from '@/modules/firebase';

/** `value` is undefined until the server answers, and null if there is no such document. */
type Watched<Value> = { value?: Value | null; error?: unknown };

export function useWatched<Schema extends z.ZodType>(
  path: string | null,
  schema: Schema,
): Watched<z.output<Schema>> {
  const [heard, setHeard] = useState<Watched<z.output<Schema>> & { path: string }>();
  useEffect(() => {
    if (path === null) return undefined;
    return watchDocument(
      path,
      schema,
      (value) => setHeard({ path, value }),
      (error) => setHeard({ path, error }),
    );
  }, [path, schema]);
  return heard?.path === path ? heard : {};
}
