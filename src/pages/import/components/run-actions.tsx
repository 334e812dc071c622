import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useImport } from '@/entities/exchange';
import { Button, ScreenFooter } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';

export function RunActions(): ReactElement {
  const t = useText();
  const { state, start, cancel, reset } = useImport();
  if (state.phase === 'running' || state.phase === 'paused') {
    return (
      <ScreenFooter>
        {state.phase === 'paused' && <Button label={t('exchange.resume')} onPress={start} />}
        <Button look="outlined" label={t('exchange.cancelImport')} onPress={cancel} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <Button
        label={t('shopping.openCookbook')}
        onPress={() => router.dismissTo(routes.cookbook)}
      />
      <Button compact look="plain" label={t('exchange.importMore')} onPress={reset} />
    </ScreenFooter>
  );
}
