import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import type { SignIn } from '@/entities/session';
import { Button, FormField } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import type { ArrivingLink } from '../hooks/use-arriving-link';

const formSchema = z.object({
  email: z.string().trim().toLowerCase().max(254, 'email-invalid').pipe(z.email('email-invalid')),
});

type EmailFormProps = { signIn: SignIn; arriving: ArrivingLink | null };

export function EmailForm({ signIn, arriving }: EmailFormProps): ReactElement {
  const t = useText();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: signIn.earlierEmail },
  });
  const submit = handleSubmit(({ email }) =>
    signIn.attempt(
      arriving ? { way: 'link', email, link: arriving.link } : { way: 'send-link', email },
    ),
  );
  const sendAnother = handleSubmit(({ email }) => {
    arriving?.dismiss();
    signIn.attempt({ way: 'send-link', email });
  });

  return (
    <View style={{ gap: space.md }}>
      <FormField
        control={control}
        name="email"
        label={t('account.email')}
        hint={arriving ? t('account.confirmEmail') : undefined}
        direction="ltr"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t(arriving ? 'account.signIn' : 'account.sendLink')}
        busy={signIn.busyWith === (arriving ? 'link' : 'send-link')}
        disabled={signIn.busyWith !== null}
        onPress={() => submit()}
      />
      {arriving && (
        <Button look="plain" label={t('account.sendAgain')} onPress={() => sendAnother()} />
      )}
    </View>
  );
}
