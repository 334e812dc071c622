import type { RecipeDraft } from '@cooking/core/recipe-edit';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  DiscardGuard,
  ErrorText,
  FormField,
  ScreenBody,
  ScreenFooter,
} from '@/shared/components';
import { space } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { CuisineField } from './cuisine-field';
import { DietsField } from './diets-field';
import { DraftConflicts } from './draft-conflicts';
import { DraftNotice } from './draft-notice';
import type { DraftStore } from './draft-store';
import { LineList } from './line-list';
import { PasteButton } from './paste-button';
import { PastedSource } from './pasted-source';
import { dropPickedPhoto, PhotoField } from './photo-field';
import type { Form, RecipeFormProps } from './types';
import { useAutosave } from './use-autosave';
import { useRecipeForm } from './use-recipe-form';

type RecipeFieldsProps = Omit<RecipeFormProps, 'draftKey'> & {
  store: DraftStore;
  restored: RecipeDraft | null;
  onDraftDiscarded: () => void;
};

const CHECKED = ['title', 'description', 'yield', 'time', 'ingredients', 'steps', 'diets'] as const;

export function RecipeFields(props: RecipeFieldsProps): ReactElement {
  const { post = null, store, restored } = props;
  const t = useText();
  const { form, origin, choose } = useRecipeForm(props.content, restored);
  const { control, getValues } = form;
  const { base } = origin;
  const { errors, isSubmitting, isSubmitted } = form.formState;
  const autosave = useAutosave(form, store, origin);
  const [failure, setFailure] = useState<unknown>(null);
  const [saved, setSaved] = useState(false);

  const leave = useEffectEvent(props.onSaved);
  useEffect(() => {
    if (saved) leave();
  }, [saved]);

  const save = form.handleSubmit(async (typed) => {
    setFailure(null);
    await props.onSave(typed, origin);
    await autosave.end();
    setSaved(true);
  });

  async function discardDraft(): Promise<void> {
    await autosave.end();
    dropPickedPhoto(getValues('photoPath'), base.photoPath);
    props.onDraftDiscarded();
  }

  const faulty = CHECKED.filter((name) => errors[name]).map((name) => t(`recipe.${name}`));
  return (
    <>
      <ScreenBody>
        {restored && <DraftNotice onDiscard={() => discardDraft().catch(setFailure)} />}
        {origin.conflicts.length > 0 && (
          <DraftConflicts form={form} origin={origin} onChoose={choose} />
        )}
        <PasteButton form={form} />
        <FormField control={control} name="title" label={t('recipe.title')} />
        <View style={{ flexDirection: 'row', gap: space.md }}>
          {(['yield', 'time'] as const).map((name) => (
            <View key={name} style={{ flex: 1 }}>
              <FormField
                control={control}
                name={name}
                label={t(`recipe.${name}`)}
                hint={t(`recipe.${name}Hint`)}
              />
            </View>
          ))}
        </View>
        <LineList form={form} list="ingredients" post={null} />
        <LineList form={form} list="steps" post={post} />
        <PhotoField form={form} storedPath={base.photoPath} />
        <FormField multiline control={control} name="description" label={t('recipe.description')} />
        {base.source === null && <PastedSource form={form} />}
        <CuisineField form={form} />
        <DietsField form={form} before={base} />
      </ScreenBody>
      <ScreenFooter>
        {faulty.length > 0 && (
          <ErrorText>{t('recipe.checkFields', { fields: faulty.join(' · ') })}</ErrorText>
        )}
        {failure ? <ErrorText>{describeError(t, failure)}</ErrorText> : null}
        {autosave.failed && <ErrorText>{t('common.storageFailed')}</ErrorText>}
        <Button
          label={t('recipe.save')}
          busy={isSubmitting || saved}
          onPress={() => save().catch(setFailure)}
        />
      </ScreenFooter>
      {isSubmitted && !saved && <Recheck form={form} />}
      <DiscardGuard unsaved={autosave.failed} />
    </>
  );
}

/** One field can mend another's error, as a line does a diet's, so any change checks them all. */
function Recheck({ form: { control, trigger } }: { form: Form }): null {
  const typed = JSON.stringify(useWatch({ control }));
  useEffect(() => void trigger(), [typed, trigger]);
  return null;
}
