import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Notice } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { goBack } from '@/shared/navigation';
import { CookedOffer } from '@/widgets/mine';
import type { Cooking } from '@/widgets/recipe';
import { WriteButton } from '@/widgets/recipe-comments';

type CookEndProps = { cooking: Cooking; onPrevious: () => void };

export function CookEnd({ cooking: { view }, onPrevious }: CookEndProps): ReactElement {
  const t = useText();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, gap: space.md, padding: space.lg }}>
      <Notice icon="restaurant-outline" title={t('recipe.enjoy')} hint={view.recipe.title} />
      <CookedOffer view={view} />
      <WriteButton post={view.post} kind="made" />
      <View style={{ flexDirection: 'row', gap: space.md }}>
        <Button
          look="outlined"
          label={t('recipe.previous')}
          style={{ flex: 1 }}
          onPress={onPrevious}
        />
        <Button look="outlined" label={t('common.done')} style={{ flex: 1 }} onPress={goBack} />
      </View>
    </ScrollView>
  );
}
