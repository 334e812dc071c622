import { postDetailsSchema, type PostDetails } from '@cooking/core/publishing';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  DiscardGuard,
  ErrorText,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
} from '@/shared/components';
import { useText } from '@/shared/i18n';
import { AudienceFields, TagFields, WordFields } from './fields';
import { RecipeField } from './recipe-field';
import { RecipeWriter } from './recipe-writer';
import { useDietObjection } from './use-diet-objection';

type PostFormProps = {
  title: string;
  submitLabel: string;
  details: PostDetails;
  /** A recipe post needs a recipe, and keeps it once published. */
  recipe: 'optional' | 'required' | 'fixed';
  /** Keeps what is typed. Without it, leaving with changes asks first. */
  onChange?: (details: PostDetails) => void;
  onSubmit: (details: PostDetails) => unknown;
  onSubmitted: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
};

/** Fills a screen, header and all, with what an author says about a post. */
export function PostForm({
  title,
  submitLabel,
  details,
  recipe,
  children,
  ...events
}: PostFormProps): ReactElement {
  const t = useText();
  const [writingRecipe, setWritingRecipe] = useState(false);
  const { control, formState, handleSubmit, setError, setValue, subscribe } = useForm({
    resolver: zodResolver(postDetailsSchema),
    defaultValues: details,
    mode: 'onChange',
  });
  const { isDirty, isSubmitted, isSubmitSuccessful, errors } = formState;
  const objection = useDietObjection(control);

  const noteChange = useEffectEvent((values: PostDetails) => events.onChange?.({ ...values }));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => noteChange(values) }),
    [subscribe],
  );
  // By now the guard has let go.
  const leave = useEffectEvent(events.onSubmitted);
  useEffect(() => {
    if (isSubmitSuccessful) leave();
  }, [isSubmitSuccessful]);

  const submit = handleSubmit((values) => {
    if (objection) return setError('diets', {});
    if (recipe === 'required' && values.recipeId === null) return setError('recipeId', {});
    return events.onSubmit(values);
  });

  if (writingRecipe) {
    return (
      <RecipeWriter
        onWritten={(id) => setValue('recipeId', id, { shouldDirty: true, shouldValidate: true })}
        onClose={() => setWritingRecipe(false)}
      />
    );
  }
  return (
    <>
      <ScreenHeader title={title} />
      <ScreenBody>
        {children}
        <WordFields control={control} />
        <RecipeField
          control={control}
          fixed={recipe === 'fixed'}
          onWrite={() => setWritingRecipe(true)}
        />
        <AudienceFields control={control} />
        <TagFields control={control} objection={objection} />
      </ScreenBody>
      <ScreenFooter>
        {isSubmitted && Object.keys(errors).length > 0 && (
          <ErrorText>{t('common.error-invalid-input')}</ErrorText>
        )}
        <Button label={submitLabel} busy={isSubmitSuccessful} onPress={() => submit()} />
      </ScreenFooter>
      <DiscardGuard unsaved={!events.onChange && isDirty && !isSubmitSuccessful} />
    </>
  );
}
