import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSearchLists } from '@/entities/search-lists';
import { AppText, Icon, Tappable } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import type { SearchProps } from '../model/current-search';

export function PantryCard({ search }: SearchProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const count = useSearchLists().data?.pantry.length ?? 0;
  return (
    <Tappable
      label={t('search.whatCanICook')}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: space.lg,
        borderRadius: corners.card,
        backgroundColor: colors.tint,
      }}
      onPress={() =>
        count > 0 ? search.change({ fromPantry: true, group: null }) : router.push(routes.pantry)
      }
    >
      <Icon name="basket" size={32} color="accent" />
      <View style={{ flex: 1 }}>
        <AppText variant="strong">{t('search.whatCanICook')}</AppText>
        <AppText variant="small" color="secondary">
          {count > 0 ? t('search.pantryCount', { count }) : t('search.fillPantry')}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Tappable>
  );
}
