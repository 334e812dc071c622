import type { ReactElement } from 'react';
import { Notice, Screen } from '@/shared/components';
import { useText } from '@/shared/i18n';

export function CrashNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useText();
  return (
    <Screen>
      <Notice
        icon="flame-outline"
        title={t('common.crashed')}
        hint={t('common.crashedHint')}
        action={{ label: t('common.retry'), onPress: () => onRetry() }}
      />
    </Screen>
  );
}
