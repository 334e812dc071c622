import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useFromCookbook } from '@/entities/cookbook';
import { Screen } from '@/shared/components';
import { MyCookbook } from '../components/my-cookbook';
import { SharedCollection } from '../components/shared-collection';

/** One of my collections opens as my cookbook; anyone else's, as they show it to me. */
export function CollectionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isMine = useFromCookbook(({ collections }) => collections.has(id));
  const reading = useFromCookbook(({ loaded, error }) => !loaded && !error);
  if (reading) return <Screen>{null}</Screen>;
  return isMine ? <MyCookbook key={id} firstShelfId={id} /> : <SharedCollection id={id} />;
}
