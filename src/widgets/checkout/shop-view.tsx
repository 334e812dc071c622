import { isRefusal } from '@cooking/core/contract';
import type { ReactElement, ReactNode } from 'react';
import { useShop, type Shop } from '@/entities/wallet';
import { QueryView, Skeleton } from '@/shared/components';
import { Callout } from '@/shared/components/callout';
import { describeError, useText } from '@/shared/i18n';
import { PaymentsOfflineNote } from './offline-note';

/** Shows what is for sale, or says why nothing is. */
export function ShopView({ children }: { children: (shop: Shop) => ReactNode }): ReactElement {
  const t = useText();
  const query = useShop();
  if (isRefusal(query.error, 'purchases-unavailable')) {
    return <Callout icon="storefront-outline" text={describeError(t, query.error)} />;
  }
  return (
    <QueryView query={query} skeleton={<Skeleton height={240} />}>
      {(shop) => (
        <>
          <PaymentsOfflineNote />
          {children(shop)}
        </>
      )}
    </QueryView>
  );
}
