import type { ReactElement } from 'react';
import { useConfirmSignIn } from '@/entities/session';
import { AppText, Button, ErrorText } from '@/shared/components';
import { Callout } from '@/shared/components/callout';
import { describeError, useText } from '@/shared/i18n';
import { SignInLinkField } from '@/widgets/sign-in-link';

export function ConfirmSignIn({ onConfirmed }: { onConfirmed: () => void }): ReactElement {
  const t = useText();
  const signIn = useConfirmSignIn(onConfirmed);
  const { myWay, awaitedEmail: email } = signIn;
  return (
    <>
      <Callout icon="lock-closed-outline" text={t('settings.error-sign-in-again')} />
      {signIn.error ? <ErrorText>{describeError(t, signIn.error)}</ErrorText> : null}
      {email ? (
        <>
          <AppText color="secondary">{t('settings.pasteLink', { email })}</AppText>
          <SignInLinkField signIn={signIn} email={email} />
        </>
      ) : (
        <Button
          label={t(myWay.way === 'send-link' ? 'account.sendLink' : 'settings.signInAgain')}
          busy={signIn.busyWith !== null}
          onPress={() => signIn.attempt(myWay)}
        />
      )}
    </>
  );
}
