import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/shared/components';
import { ProgressBar } from '@/shared/components/progress-bar';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';

type ProgressProps = { label: string; done: number; total: number };

export function Progress({ label, done, total }: ProgressProps): ReactElement {
  const t = useText();
  return (
    <View style={{ gap: space.sm }}>
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: space.md }}>
        <AppText variant="strong" aria-live="polite" style={{ flex: 1 }}>
          {label}
        </AppText>
        {total > 0 && (
          <AppText variant="small" color="secondary">
            {t('exchange.progress', { done, total })}
          </AppText>
        )}
      </View>
      <ProgressBar label={label} done={done} total={total} />
    </View>
  );
}
