import {
  chosenFilters,
  removeFilter,
  withoutFilters,
  withText,
  type SearchAnswer,
} from '@cooking/core/search';
import { avoidsAnything } from '@cooking/core/search-lists';
import type { ReactElement } from 'react';
import { Notice, type NoticeProps } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { useFilterLabels } from '@/widgets/search-filters';
import type { SearchProps } from '../model/current-search';

type NoResultsProps = SearchProps & { title: string; answer?: SearchAnswer };

export function NoResults({ search, title, answer }: NoResultsProps): ReactElement {
  const t = useText();
  const { link, query, change } = search;
  const { drop, elsewhere, rewording } = answer ?? {};
  const [name = ''] = useFilterLabels(drop ? [drop.filter] : []);

  function wayOn(): Pick<NoticeProps, 'hint' | 'action'> {
    if (drop) {
      const looser = removeFilter({ ...query, text: drop.text }, drop.filter);
      return {
        hint: t('search.dropHint', { name }),
        action: {
          label: t('search.drop', { name }),
          onPress: () => change({ query: looser, group: null }),
        },
      };
    }
    if (elsewhere) {
      return {
        hint: t('search.elsewhereHint'),
        action: {
          label: t(`search.see-${elsewhere}`),
          onPress: () => change({ group: elsewhere }),
        },
      };
    }
    if (rewording) {
      return {
        hint: t('search.rewordingHint'),
        action: {
          label: t('search.searchFor', { text: rewording }),
          onPress: () => change({ ...withText(link, rewording), group: null }),
        },
      };
    }
    if (chosenFilters(query).length === 0 && !link.fromPantry)
      return { hint: t('search.fewerWords') };
    return {
      hint: t('search.fewerFilters'),
      action: {
        label: t('search.dropAll'),
        onPress: () => change({ query: withoutFilters(query), fromPantry: false }),
      },
    };
  }

  const { hint, action } = wayOn();
  const reminder = avoidsAnything(query.avoid) ? ` ${t('search.avoidApplies')}` : '';
  return <Notice icon="search-outline" title={title} hint={hint + reminder} action={action} />;
}
