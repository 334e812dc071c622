import type { ComponentProps, ReactElement } from 'react';
import { AppText, Button, Sheet } from '@/shared/components';
import { Callout } from '@/shared/components/callout';
import { useLanguage, useText } from '@/shared/i18n';
import { useAmounts } from '@/shared/i18n/use-amounts';
import { ShopView as Original } from '@/widgets/checkout/shop-view';
import { useTestPurchase } from './billing';
import { phrases } from './phrases';

export function ShopView(props: ComponentProps<typeof Original>): ReactElement {
  return (
    <>
      <Callout icon="flask-outline" text={phrases.testPurchases[useLanguage()]} />
      <Original {...props} />
      <PaymentSheet />
    </>
  );
}

function PaymentSheet(): ReactElement | null {
  const t = useText();
  const language = useLanguage();
  const { money } = useAmounts();
  const question = useTestPurchase((state) => state.question);
  if (!question) return null;
  const { product, answer } = question;
  return (
    <Sheet title={phrases.testPurchase[language]} onClose={() => answer('cancelled')}>
      <AppText color="secondary">{phrases.testPurchaseHint[language]}</AppText>
      <Button
        label={`${phrases.pay[language]} ${money(product.price)}`}
        onPress={() => answer('paid')}
      />
      <Button look="outlined" label={t('common.cancel')} onPress={() => answer('cancelled')} />
      <Button
        look="danger"
        label={phrases.failPayment[language]}
        onPress={() => answer('failed')}
      />
    </Sheet>
  );
}
