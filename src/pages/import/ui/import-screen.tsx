import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useImport } from '@/entities/exchange';
import {
  AppText,
  Button,
  DiscardGuard,
  RowsSkeleton,
  Screen,
  ScreenFooter,
  ScreenHeader,
} from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { LeftOut } from '../components/left-out';
import { Preview } from '../components/preview';
import { Report } from '../components/report';
import { RunActions } from '../components/run-actions';
import { SourceForm, type Typed } from '../components/source-form';

export function ImportScreen(): ReactElement {
  const t = useText();
  const { state, read, start, reset, leave } = useImport();
  const [typed, setTyped] = useState<Typed>({ way: 'file', address: '', text: '' });
  useEffect(() => leave, [leave]);

  return (
    <Screen>
      <ScreenHeader title={t('exchange.importTitle')} />
      {state.phase === 'opening' && <RowsSkeleton />}
      {state.phase === 'choosing' && (
        <SourceForm
          typed={typed}
          error={state.error}
          onChange={(changes) => {
            if (state.error) reset();
            setTyped({ ...typed, ...changes });
          }}
          onRead={read}
        />
      )}
      {state.phase === 'reading' && (
        <>
          <View
            role="progressbar"
            aria-label={t('exchange.reading')}
            style={{ flex: 1, overflow: 'hidden' }}
          >
            <AppText variant="heading" style={{ padding: space.xl, paddingBottom: 0 }}>
              {t('exchange.reading')}
            </AppText>
            <RowsSkeleton />
          </View>
          <ScreenFooter>
            <Button look="outlined" label={t('common.cancel')} onPress={reset} />
          </ScreenFooter>
        </>
      )}
      {'job' in state && <LeftOut problems={state.job.leftOut} />}
      {state.phase === 'preview' && (
        <Preview
          preview={state}
          onStart={() => {
            if (typed.way !== 'file') setTyped({ ...typed, [typed.way]: '' });
            start();
          }}
          onCancel={reset}
        />
      )}
      {'report' in state && (
        <>
          <Report run={state} />
          <RunActions />
        </>
      )}
      <DiscardGuard unsaved={typed.text.trim() !== ''} />
    </Screen>
  );
}
