import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Button, Icon, type ButtonProps, type IconName } from '@/shared/components';
import { Card } from '@/shared/components/card';
import { space } from '@/shared/design';
import { useAmounts } from '@/shared/i18n/use-amounts';
import { useOnline } from '@/shared/query';

type BalanceCardProps = {
  icon: IconName;
  name: string;
  balance: number;
  hint: string;
  action: ButtonProps;
  children?: ReactNode;
};

export function BalanceCard({
  icon,
  name,
  balance,
  hint,
  action,
  children,
}: BalanceCardProps): ReactElement {
  const { whole } = useAmounts();
  const online = useOnline();
  return (
    <Card role="group" aria-label={name}>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md }}>
        <View style={{ flexGrow: 1000, flexShrink: 1, flexBasis: 140 }}>
          <View style={{ flexDirection: 'row', alignItems: 'center', gap: space.xs }}>
            <Icon name={icon} size={16} color="accent" />
            <AppText variant="label">{name}</AppText>
          </View>
          <AppText variant="title">{whole(balance)}</AppText>
          <AppText variant="small" color="secondary">
            {hint}
          </AppText>
        </View>
        <Button compact disabled={!online} {...action} style={{ flexGrow: 1, minWidth: 112 }} />
      </View>
      {children}
    </Card>
  );
}
