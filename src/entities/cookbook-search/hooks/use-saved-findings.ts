import type { Item } from '@cooking/core/cookbook';
import { itemDish, madeFrom } from '@cooking/core/cookbook-search';
import type { Exclusion } from '@cooking/core/diet-check';
import { findingsOf, type ExclusionFinding } from '@cooking/core/search';
import { useQuery } from '@tanstack/react-query';
import { readContent, useFromCookbook } from '@/entities/cookbook';
import { useMyId } from '@/entities/session';

/** Why a saved dish is doubtful or held back. The index keeps no lines, so it reads the dish. */
export function useSavedFindings(
  item: Item,
  exclusions: Exclusion[],
): ExclusionFinding[] | undefined {
  const uid = useMyId();
  const collections = useFromCookbook((cookbook) => cookbook.collections);
  return useQuery({
    queryKey: ['saved-findings', item.id, madeFrom(item, collections), exclusions],
    queryFn: async () =>
      findingsOf(itemDish(item, await readContent(uid, item), collections), exclusions),
    networkMode: 'always',
  }).data;
}
