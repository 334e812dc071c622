import type { ReactElement } from 'react';
import { Button } from '@/shared/components';
import { useText } from '@/shared/i18n';
import type { AppleButtonProps } from './types';

export function AppleButton(props: AppleButtonProps): ReactElement {
  const t = useText();
  return <Button look="outlined" icon="logo-apple" label={t('account.withApple')} {...props} />;
}
