import { headingText } from '@cooking/core/recipe-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/shared/components';
import { space } from '@/shared/design';
import { LineNotes } from '@/widgets/recipe-comments';
import { IngredientRow } from './ingredient-row';
import { Scaler } from './scaler';
import type { Cooking } from './use-cooking';

/** The scaler, and under it the ingredients to tick off. */
export function IngredientList({ cooking }: { cooking: Cooking }): ReactElement {
  const { post } = cooking.view;
  return (
    <View style={{ gap: space.sm }}>
      <Scaler cooking={cooking} />
      <View>
        {cooking.view.recipe.ingredients.map((line) =>
          line.heading ? (
            <GroupHeading key={line.id} text={line.text} />
          ) : (
            <View key={line.id}>
              <IngredientRow cooking={cooking} line={line} />
              {post && <LineNotes post={post} lineId={line.id} />}
            </View>
          ),
        )}
      </View>
    </View>
  );
}

export function GroupHeading({ text }: { text: string }): ReactElement {
  return (
    <AppText role="heading" variant="strong" color="action" style={{ marginTop: space.md }}>
      {headingText(text)}
    </AppText>
  );
}
