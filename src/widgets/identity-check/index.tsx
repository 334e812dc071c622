import { identityDetailsSchema } from '@cooking/core/wallet';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useVerifyIdentity } from '@/entities/wallet';
import { Button, ErrorText, FormField } from '@/shared/components';
import { describeError, useText } from '@/shared/i18n';
import { useOnline } from '@/shared/query';
import { PaymentsOfflineNote } from '@/widgets/checkout';
import { TypingSheet } from '@/widgets/typing-sheet';
import { IdentityNote } from './identity-note';

type IdentitySheetProps = { onVerified: () => void; onClose: () => void };

export function IdentitySheet({ onVerified, onClose }: IdentitySheetProps): ReactElement {
  const t = useText();
  const online = useOnline();
  const check = useVerifyIdentity();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(identityDetailsSchema),
    defaultValues: { legalName: '', accountNumber: '' },
  });
  const submit = handleSubmit((details) => check.mutate(details, { onSuccess: onVerified }));

  return (
    <TypingSheet title={t('wallet.verifyTitle')} unsaved={formState.isDirty} onClose={onClose}>
      <IdentityNote />
      <PaymentsOfflineNote />
      <FormField
        control={control}
        name="legalName"
        label={t('wallet.legalName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="accountNumber"
        label={t('wallet.accountNumber')}
        direction="ltr"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {check.error && <ErrorText>{describeError(t, check.error)}</ErrorText>}
      <Button
        label={t('wallet.verify')}
        disabled={!online}
        busy={check.isPending}
        onPress={() => submit()}
      />
    </TypingSheet>
  );
}
