import { newAccountSchema, type NewAccount } from '@cooking/core/account';
import { isRefusal } from '@cooking/core/contract';
import { LANGUAGE_NAMES, LANGUAGES } from '@cooking/core/language';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useCreateAccount } from '@/entities/account';
import { signOut } from '@/entities/session';
import {
  Button,
  ChoiceChips,
  DateField,
  ErrorText,
  FormField,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '@/shared/components';
import { describeCode, describeError, useLanguage, useText } from '@/shared/i18n';
import { usePreferences } from '@/shared/store/preferences-store';

const formSchema = newAccountSchema.omit({ language: true });

const FIELD_AT_FAULT = new Map<string, Exclude<keyof NewAccount, 'language'>>([
  ['handle-taken', 'handle'],
  ['too-young', 'birthDate'],
  ['birth-date-invalid', 'birthDate'],
]);

export function CreateAccountScreen(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const { mutate, error, isPending } = useCreateAccount();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', handle: '', birthDate: '' },
  });

  function showBesideField(failure: unknown): void {
    if (!isRefusal(failure)) return;
    const field = FIELD_AT_FAULT.get(failure.code);
    if (field) setError(field, { message: failure.code });
  }

  const submit = handleSubmit((details) =>
    mutate({ ...details, language }, { onError: showBesideField }),
  );
  const shownBesideField = isRefusal(error) && FIELD_AT_FAULT.has(error.code);

  return (
    <Screen>
      <ScreenHeader title={t('account.createTitle')} back={false} />
      <ScreenBody>
        <ChoiceChips
          label={t('settings.language')}
          choices={LANGUAGES}
          nameOf={(choice) => LANGUAGE_NAMES[choice]}
          value={language}
          onChange={(choice) => usePreferences.setState({ language: choice })}
        />
        <FormField
          control={control}
          name="displayName"
          label={t('profile.name')}
          autoComplete="name"
        />
        <FormField
          control={control}
          name="handle"
          label={t('account.handle')}
          hint={t('account.handleHint')}
          tidy={(text) => text.trim().replace(/^@/, '').toLowerCase()}
          direction="ltr"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="birthDate"
          render={({ field, fieldState }) => (
            <DateField
              label={t('account.birthDate')}
              hint={t('account.birthDateHint')}
              placeholder={t('account.chooseDate')}
              error={fieldState.error?.message && describeCode(t, fieldState.error.message)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {error && !shownBesideField ? <ErrorText>{describeError(t, error)}</ErrorText> : null}
        <Button label={t('common.continue')} busy={isPending} onPress={() => submit()} />
        <Button compact look="plain" label={t('settings.signOut')} onPress={signOut} />
      </ScreenBody>
    </Screen>
  );
}
