import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignIn } from '@/entities/session';
import { AppText, BrandMark, ErrorText, Screen, ScreenBody } from '@/shared/components';
import { space } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { EmailForm } from '../components/email-form';
import { LanguageChoice } from '../components/language-choice';
import { LinkForm } from '../components/link-form';
import { OtherWays } from '../components/other-ways';
import { useArrivingLink } from '../hooks/use-arriving-link';

export function SignInScreen(): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  const signIn = useSignIn();
  const arriving = useArrivingLink(signIn);

  return (
    <Screen>
      <ScreenBody>
        <View
          style={{
            flexGrow: 1,
            alignItems: 'center',
            justifyContent: 'center',
            gap: space.xs,
            marginTop: insets.top,
          }}
        >
          <BrandMark size={128} />
          <AppText role="heading" variant="title" align="center">
            {t('common.appName')}
          </AppText>
          <AppText color="secondary" align="center">
            {t('account.tagline')}
          </AppText>
        </View>
        {signIn.error ? <ErrorText>{describeError(t, signIn.error)}</ErrorText> : null}
        {signIn.awaitedEmail === null && <EmailForm signIn={signIn} arriving={arriving} />}
        {signIn.awaitedEmail ? (
          <LinkForm signIn={signIn} email={signIn.awaitedEmail} />
        ) : (
          <OtherWays signIn={signIn} />
        )}
        <LanguageChoice />
      </ScreenBody>
    </Screen>
  );
}
