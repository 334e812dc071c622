import { blankRecipe } from '@cooking/core/recipe-edit';
import { randomUUID } from 'expo-crypto';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useSaveRecipe } from '@/entities/recipe';
import { IconButton, ScreenHeader } from '@/shared/components';
import { useLanguage, useText } from '@/shared/i18n';
import { RecipeForm } from '@/widgets/recipe-form';

type RecipeWriterProps = { onWritten: (recipeId: string) => void; onClose: () => void };

/** The recipe form in place of the post's. Going back returns to the post. */
export function RecipeWriter({ onWritten, onClose }: RecipeWriterProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const saveRecipe = useSaveRecipe();
  const [{ id, blank }] = useState(() => ({ id: randomUUID(), blank: blankRecipe(language) }));
  usePreventRemove(true, onClose);
  return (
    <>
      <ScreenHeader
        title={t('recipe.new')}
        back={false}
        actions={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      />
      <RecipeForm
        draftKey="for-post"
        content={blank}
        onSave={(content) => saveRecipe({ id, content }).then(() => onWritten(id))}
        onSaved={onClose}
      />
    </>
  );
}
