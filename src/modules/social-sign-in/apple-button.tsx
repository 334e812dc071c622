import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { Button } from '@/shared/components';
import { corners, sizes } from '@/shared/design';
import { useText } from '@/shared/i18n';
import type { AppleButtonProps } from './types';

/** The App Store asks for Apple's own button. It cannot show progress, so ours takes over for that. */
export function AppleButton({ busy, disabled, onPress }: AppleButtonProps): ReactElement {
  const t = useText();
  if (busy) return <Button busy look="outlined" label={t('account.withApple')} onPress={onPress} />;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE_OUTLINE}
      cornerRadius={corners.card}
      style={{ height: sizes.control, pointerEvents: disabled ? 'none' : 'auto' }}
      onPress={onPress}
    />
  );
}
