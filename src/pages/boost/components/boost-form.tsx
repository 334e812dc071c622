import { BOOST_DAYS, reachGoal } from '@cooking/core/boost';
import { BOOST_BUDGETS_MINOR, boostProductId } from '@cooking/core/wallet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { refreshBoosts, useBuyBoost } from '@/entities/boost';
import type { Shop } from '@/entities/wallet';
import { AppText, Button, ChoiceChips, ErrorText } from '@/shared/components';
import { space } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { useAmounts } from '@/shared/i18n/use-amounts';
import { useOnline } from '@/shared/query';
import { RestoreButton } from '@/widgets/checkout';

const SUGGESTED = { budgetMinor: 1000, days: 3 };

export function BoostForm({ shop, postId }: { shop: Shop; postId: string }): ReactElement {
  const t = useText();
  const { money, whole } = useAmounts();
  const online = useOnline();
  const purchase = useBuyBoost(shop);
  const [budgetMinor, setBudgetMinor] = useState(SUGGESTED.budgetMinor);
  const [days, setDays] = useState(SUGGESTED.days);

  function priceOf(budget: number): string {
    const product = shop.products.find(({ id }) => id === boostProductId(budget));
    return product ? money(product.price) : '';
  }

  return (
    <>
      <ChoiceChips
        label={t('boost.budget')}
        choices={BOOST_BUDGETS_MINOR.filter(priceOf)}
        nameOf={priceOf}
        value={budgetMinor}
        onChange={setBudgetMinor}
      />
      <ChoiceChips
        label={t('boost.duration')}
        choices={BOOST_DAYS}
        nameOf={(count) => t('boost.days', { count })}
        value={days}
        onChange={setDays}
      />
      <View style={{ gap: space.xs }}>
        <AppText variant="strong" aria-live="polite">
          {t('boost.estimate', { people: whole(reachGoal(budgetMinor)) })}
        </AppText>
        <AppText variant="small" color="secondary">
          {t('boost.terms')}
        </AppText>
      </View>
      <View style={{ gap: space.sm }}>
        {purchase.error && <ErrorText>{describeError(t, purchase.error)}</ErrorText>}
        {purchase.data === 'refunded' && <ErrorText>{t('boost.notStarted')}</ErrorText>}
        <Button
          label={t('boost.boostFor', { price: priceOf(budgetMinor) })}
          disabled={!online}
          busy={purchase.isPending}
          onPress={() => purchase.mutate({ postId, budgetMinor, days })}
        />
        <RestoreButton shop={shop} onRestored={() => refreshBoosts(postId)} />
      </View>
    </>
  );
}
