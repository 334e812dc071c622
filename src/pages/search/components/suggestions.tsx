import { withText, type Suggestion } from '@cooking/core/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSuggestions } from '@/entities/search';
import { AppText, MenuRow, type IconName } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import type { SearchProps } from '../model/current-search';

const ICONS: Record<Suggestion['kind'], IconName> = {
  diet: 'leaf-outline',
  cuisine: 'earth-outline',
  food: 'nutrition-outline',
  hashtag: 'pricetag-outline',
  title: 'restaurant-outline',
  creator: 'person-outline',
};

export function Suggestions({ search: { link, query, submit } }: SearchProps): ReactElement {
  const t = useText();
  return (
    <View role="group" aria-label={t('search.suggestions')} style={{ paddingHorizontal: space.xl }}>
      {useSuggestions(query).map(({ kind, id, label, text }) => (
        <MenuRow
          key={`${kind}/${id}`}
          icon={ICONS[kind]}
          label={label}
          aria-label={`${t(`search.kind-${kind}`)}: ${label}`}
          end={
            <AppText variant="caption" color="secondary">
              {t(`search.kind-${kind}`)}
            </AppText>
          }
          onPress={() => submit({ ...withText(link, text), group: null })}
        />
      ))}
    </View>
  );
}
