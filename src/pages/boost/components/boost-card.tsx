import { reachGoal, type Boost } from '@cooking/core/boost';
import type { Currency } from '@cooking/core/wallet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/shared/components';
import { Card } from '@/shared/components/card';
import { Meter } from '@/shared/components/meter';
import { formatDate, useLanguage, useText } from '@/shared/i18n';
import { useAmounts } from '@/shared/i18n/use-amounts';

export function BoostCard({ boost, currency }: { boost: Boost; currency: Currency }): ReactElement {
  const t = useText();
  const language = useLanguage();
  const { money, whole } = useAmounts();
  const { state, budgetMinor, reach } = boost;
  const goal = reachGoal(budgetMinor);
  const details = [
    t('boost.days', { count: boost.days }),
    money({ minor: budgetMinor, currency }),
    state === 'active'
      ? t('boost.until', { date: formatDate(language, boost.endsAt) })
      : formatDate(language, boost.createdAt),
  ];
  return (
    <Card>
      <View>
        <AppText role="heading" variant="strong" color={state === 'active' ? 'good' : 'text'}>
          {t(`boost.state-${state}`)}
        </AppText>
        <AppText variant="small" color="secondary">
          {details.join(' · ')}
        </AppText>
      </View>
      <Meter
        label={t('boost.reached')}
        figure={t('analytics.outOf', { value: whole(reach), goal: whole(goal) })}
        share={reach / goal}
      />
    </Card>
  );
}
