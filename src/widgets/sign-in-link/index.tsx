import { useState, type ReactElement } from 'react';
import type { SignIn } from '@/entities/session';
import { Button, TextField } from '@/shared/components';
import { useText } from '@/shared/i18n';

type SignInLinkFieldProps = { signIn: Pick<SignIn, 'attempt' | 'busyWith'>; email: string };

/** Takes the link that was sent to an address. */
export function SignInLinkField({ signIn, email }: SignInLinkFieldProps): ReactElement {
  const t = useText();
  const [link, setLink] = useState('');
  const submit = (): void => signIn.attempt({ way: 'link', email, link: link.trim() });

  return (
    <>
      <TextField
        label={t('account.link')}
        value={link}
        direction="ltr"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setLink}
        onSubmitEditing={submit}
      />
      <Button
        label={t('account.signIn')}
        busy={signIn.busyWith === 'link'}
        disabled={link.trim() === ''}
        onPress={submit}
      />
    </>
  );
}
