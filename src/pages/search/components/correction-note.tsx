import type { Correction } from '@cooking/core/search';
import type { ReactElement } from 'react';
import { useText } from '@/shared/i18n';
import { correctionText } from '@/widgets/search-filters';
import type { SearchProps } from '../model/current-search';
import { ResultsNote } from './results-note';

export function CorrectionNote({
  search: { query, change },
  correction,
}: SearchProps & { correction: Correction }): ReactElement {
  const t = useText();
  const action = {
    label: t('search.searchInstead'),
    onPress: () => change({ query: { ...query, correctTypos: false } }),
  };
  return <ResultsNote text={correctionText(t, correction)} action={action} />;
}
