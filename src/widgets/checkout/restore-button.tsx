import type { ReactElement } from 'react';
import { useRestorePurchases, type Shop } from '@/entities/wallet';
import { Button, showToast } from '@/shared/components';
import { describeError, useText } from '@/shared/i18n';
import { useOnline } from '@/shared/query';

type RestoreButtonProps = { shop: Shop; onRestored: () => void };

export function RestoreButton({ shop, onRestored }: RestoreButtonProps): ReactElement {
  const t = useText();
  const online = useOnline();
  const restore = useRestorePurchases(shop);

  function onSuccess(count: number): void {
    showToast(t(count > 0 ? 'wallet.restored' : 'wallet.nothingToRestore'));
    if (count > 0) onRestored();
  }
  const onError = (error: Error): void => showToast(describeError(t, error));

  return (
    <Button
      compact
      look="plain"
      label={t('wallet.restore')}
      disabled={!online}
      busy={restore.isPending}
      onPress={() => restore.mutateAsync().then(onSuccess, onError)}
    />
  );
}
