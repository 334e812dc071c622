import { getAnalytics, type Analytics, type AnalyticsSpan } from '@cooking/core/analytics';
import { useQuery } from '@tanstack/react-query';
import { useWithCurrency, type Priced } from '@/entities/wallet';
import { call } from '@/modules/firebase';
import type { Loadable } from '@/shared/components';
import { keptOnDevice } from '@/shared/query';

export function useMyAnalytics(span: AnalyticsSpan): Loadable<Priced<Analytics>> {
  return useWithCurrency(
    useQuery({
      queryKey: ['analytics', span],
      queryFn: () => call(getAnalytics, { span }),
      ...keptOnDevice,
    }),
  );
}
