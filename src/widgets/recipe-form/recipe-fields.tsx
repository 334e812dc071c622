import { recipeFormSchema, valuesOf, type RecipeValues } from '@cooking/core/recipe-edit';
import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { Draft } from '@/modules/device-store';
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
import { DraftNotice } from './draft-notice';
import { LineList } from './line-list';
import { PasteButton } from './paste-button';
import { PastedSource } from './pasted-source';
import { dropPickedPhoto, PhotoField } from './photo-field';
import type { Form, RecipeFormProps } from './types';
import { useAutosave } from './use-autosave';

type RecipeFieldsProps = Omit<RecipeFormProps, 'draftKey'> & {
  draft: Draft<RecipeValues>;
  restored: RecipeValues | null;
  onDraftDiscarded: () => void;
};

const CHECKED = ['title', 'description', 'yield', 'time', 'ingredients', 'steps', 'diets'] as const;

export function RecipeFields(props: RecipeFieldsProps): ReactElement {
  const { content, post = null, draft, restored } = props;
  const t = useText();
  const stored = useMemo(() => valuesOf(content), [content]);
  const form = useForm({
    resolver: zodResolver(recipeFormSchema(content)),
    defaultValues: restored ?? stored,
  });
  const { control, getValues, reset } = form;
  const { errors, isSubmitting, isSubmitted } = form.formState;
  const autosave = useAutosave(form, draft, stored);
  const [failure, setFailure] = useState<unknown>(null);
  const [saved, setSaved] = useState(false);

  // The device's copy opens first. A newer one from the server replaces it until typing starts.
  const opened = useRef(stored);
  useEffect(() => {
    if (!isEqual(stored, opened.current) && isEqual(getValues(), opened.current)) reset(stored);
    opened.current = stored;
  }, [stored, getValues, reset]);

  const leave = useEffectEvent(props.onSaved);
  useEffect(() => {
    if (saved) leave();
  }, [saved]);

  const save = form.handleSubmit(async (typed) => {
    setFailure(null);
    await props.onSave(typed);
    await autosave.end();
    setSaved(true);
  });

  async function discardDraft(): Promise<void> {
    await autosave.end();
    dropPickedPhoto(getValues('photoPath'), content.photoPath);
    props.onDraftDiscarded();
  }

  const faulty = CHECKED.filter((name) => errors[name]).map((name) => t(`recipe.${name}`));
  return (
    <>
      <ScreenBody>
        {restored && <DraftNotice onDiscard={() => discardDraft().catch(setFailure)} />}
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
        <PhotoField form={form} storedPath={content.photoPath} />
        <FormField multiline control={control} name="description" label={t('recipe.description')} />
        {content.source === null && <PastedSource form={form} />}
        <CuisineField form={form} />
        <DietsField form={form} before={content} />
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
