import { titleOf } from '@cooking/core/cookbook';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useItems } from '@/entities/cookbook';
import { AppText, Button, FieldFrame, Icon, IconButton, useFieldBox } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import type { FieldsProps } from './fields';
import { RecipePicker } from './recipe-picker';

type RecipeFieldProps = FieldsProps & { fixed: boolean; onWrite: () => void };

export function RecipeField({ control, fixed, onWrite }: RecipeFieldProps): ReactElement {
  const t = useText();
  const box = useFieldBox(undefined);
  const { field, fieldState, formState } = useController({ control, name: 'recipeId' });
  const { value: recipeId, onChange } = field;
  const item = useItems().data?.get(recipeId ?? '');
  const [choosing, setChoosing] = useState(false);

  return (
    <FieldFrame
      label={t('create.type-recipe')}
      error={fieldState.error && t('create.recipeNeeded')}
    >
      {recipeId === null ? (
        <Button
          look="outlined"
          icon="restaurant-outline"
          label={t('create.attachRecipe')}
          onPress={() => setChoosing(true)}
        />
      ) : (
        <View style={[box, styles.chosen]}>
          <Icon name="restaurant-outline" color="accent" />
          <AppText numberOfLines={2} style={{ flex: 1 }}>
            {item ? titleOf(item) : t('create.recipeAttached')}
          </AppText>
          {!fixed && (
            <IconButton
              icon="close"
              label={t('create.detachRecipe')}
              onPress={() => onChange(null)}
            />
          )}
        </View>
      )}
      {choosing && (
        <RecipePicker
          ownId={formState.defaultValues?.recipeId}
          onChoose={onChange}
          onWrite={onWrite}
          onClose={() => setChoosing(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chosen: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 0,
    paddingEnd: space.xs,
  },
});
