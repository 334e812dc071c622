import { withText } from '@cooking/core/search';
import type { ReactElement } from 'react';
import { useText } from '@/shared/i18n';
import type { SearchProps } from '../model/current-search';
import { ResultsNote } from './results-note';

export function ClosestNote({
  search: { link, change },
  rewording,
}: SearchProps & { rewording: string | null }): ReactElement {
  const t = useText();
  const offer = (text: string) => ({
    label: t('search.searchFor', { text }),
    onPress: () => change({ ...withText(link, text), group: null }),
  });
  return <ResultsNote text={t('search.closest')} action={rewording ? offer(rewording) : null} />;
}
