import { useMutation } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { auth, call } from '@/modules/firebase';
import { OtherWays as Original } from '@/pages/sign-in/components/other-ways';
import { AppText, Button, ErrorText } from '@/shared/components';
import { space } from '@/shared/design';
import { describeError, useLanguage, useText } from '@/shared/i18n';
import { enterAsDemoCook } from '../contracts';
import { phrases } from './phrases';

async function enter(): Promise<void> {
  await signInWithCustomToken(auth, (await call(enterAsDemoCook, null)).token);
}

export function OtherWays({ signIn }: ComponentProps<typeof Original>): ReactElement {
  const t = useText();
  const language = useLanguage();
  const entering = useMutation({ mutationFn: enter });
  return (
    <View style={{ gap: space.md }}>
      <Original signIn={signIn} />
      <Button
        look="tinted"
        icon="restaurant-outline"
        label={phrases.asDemoCook[language]}
        busy={entering.isPending}
        disabled={signIn.busyWith !== null}
        onPress={() => entering.mutate()}
      />
      {entering.error && <ErrorText>{describeError(t, entering.error)}</ErrorText>}
      <AppText variant="caption" color="secondary" align="center">
        {phrases.localNote[language]}
      </AppText>
    </View>
  );
}
