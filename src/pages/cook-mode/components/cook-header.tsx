import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, IconButton, Sheet } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { goBack } from '@/shared/navigation';
import { IngredientList, type Cooking } from '@/widgets/recipe';
import { showTimers } from '@/widgets/timers';

export function CookHeader({ cooking }: { cooking?: Cooking }): ReactElement {
  const t = useText();
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', padding: space.xs }}>
      <IconButton icon="close" label={t('recipe.leaveCookMode')} onPress={goBack} />
      {cooking && <RecipeTools cooking={cooking} />}
    </View>
  );
}

function RecipeTools({ cooking }: { cooking: Cooking }): ReactElement {
  const t = useText();
  const [listing, setListing] = useState(false);
  const { id, title, ingredients } = cooking.view.recipe;
  return (
    <>
      <AppText role="heading" variant="strong" numberOfLines={1} style={{ flex: 1 }}>
        {title}
      </AppText>
      {ingredients.length > 0 && (
        <IconButton icon="list" label={t('recipe.ingredients')} onPress={() => setListing(true)} />
      )}
      <IconButton
        icon="timer-outline"
        label={t('recipe.timers')}
        onPress={() => showTimers({ id, title })}
      />
      {listing && (
        <Sheet title={t('recipe.ingredients')} onClose={() => setListing(false)}>
          <IngredientList cooking={cooking} />
        </Sheet>
      )}
    </>
  );
}
