import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SignIn } from '@/entities/session';
import { AppText, Button } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { SignInLinkField } from '@/widgets/sign-in-link';

export function LinkForm({ signIn, email }: { signIn: SignIn; email: string }): ReactElement {
  const t = useText();

  return (
    <View style={{ gap: space.md }}>
      <AppText role="heading" variant="heading">
        {t('account.checkMail')}
      </AppText>
      <AppText color="secondary">{t('account.checkMailHint', { email })}</AppText>
      <SignInLinkField signIn={signIn} email={email} />
      <Button
        look="plain"
        label={t('account.sendAgain')}
        busy={signIn.busyWith === 'send-link'}
        onPress={() => signIn.attempt({ way: 'send-link', email })}
      />
      <Button look="plain" label={t('common.back')} onPress={signIn.startOver} />
    </View>
  );
}
