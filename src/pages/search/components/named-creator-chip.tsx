import { SEARCH_LIMITS } from '@cooking/core/search';
import type { ReactElement } from 'react';
import { useShownAnswer } from '@/entities/search';
import { showToast } from '@/shared/components';
import { formatHandle, useText } from '@/shared/i18n';
import { RemovableChip } from '@/widgets/search-filters';
import type { SearchProps } from '../model/current-search';

/** Only the server knows who is who, so this chip comes with its answer. */
export function NamedCreatorChip({ search }: SearchProps): ReactElement | null {
  const t = useText();
  const { link, query, change } = search;
  const named = useShownAnswer(query, link.group)?.named;
  if (!named || !query.text.includes(named.text) || query.literals.includes(named.text))
    return null;

  function remove(text: string): void {
    const rest = query.text.replace(text, '').replace(/\s+/g, ' ').trim();
    const literals = [...query.literals, text].slice(-SEARCH_LIMITS.literals);
    change({ query: { ...query, text: rest } });
    showToast(t('search.removed', { text }), {
      label: t('search.keepAsWords'),
      onPress: () => change({ query: { ...query, literals } }),
    });
  }

  const label = named.handles.map(formatHandle).join(`${t('search.comma')} `);
  return <RemovableChip label={label} onRemove={() => remove(named.text)} />;
}
