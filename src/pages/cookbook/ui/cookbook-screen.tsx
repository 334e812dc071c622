import { SHELVES } from '@cooking/core/cookbook';
import type { ReactElement } from 'react';
import { MyCookbook } from '../components/my-cookbook';

export function CookbookScreen(): ReactElement {
  return <MyCookbook firstShelfId={SHELVES.all} />;
}
