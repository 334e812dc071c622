import { createElement, type ComponentType } from 'react';
import { QueryState, RowsSkeleton, Screen, ScreenHeader } from '@/shared/components';
import { useDeferredCode, type DeferredName } from '@/shared/deferred';
import { useText } from '@/shared/i18n';

/** The route for a screen of `src/deferred.ts`, with its loading, failed and offline states. */
export function deferredScreen(name: DeferredName<object>): ComponentType {
  return function DeferredScreen() {
    const t = useText();
    const code = useDeferredCode();
    if (code.data) return createElement(code.data[name]);
    return (
      <Screen>
        <ScreenHeader title={t('common.appName')} />
        <QueryState query={code} skeleton={<RowsSkeleton />} />
      </Screen>
    );
  };
}
