import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SignIn } from '@/entities/session';
import { AppleButton, SOCIAL_PROVIDERS } from '@/modules/social-sign-in';
import { AppText, Button, Divider } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';

export function OtherWays({ signIn }: { signIn: SignIn }): ReactElement {
  const t = useText();
  const disabled = signIn.busyWith !== null;
  return (
    <View style={{ gap: space.md }}>
      <View
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: space.md,
          marginBottom: space.sm,
        }}
      >
        <Divider style={{ flex: 1 }} />
        <AppText variant="small" color="secondary">
          {t('account.or')}
        </AppText>
        <Divider style={{ flex: 1 }} />
      </View>
      <Button
        look="outlined"
        icon="logo-google"
        label={t('account.withGoogle')}
        busy={signIn.busyWith === 'google'}
        disabled={disabled}
        onPress={() => signIn.attempt({ way: 'google' })}
      />
      {SOCIAL_PROVIDERS.includes('apple') && (
        <AppleButton
          busy={signIn.busyWith === 'apple'}
          disabled={disabled}
          onPress={() => signIn.attempt({ way: 'apple' })}
        />
      )}
    </View>
  );
}
