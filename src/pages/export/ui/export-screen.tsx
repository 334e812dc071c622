import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useExport } from '@/entities/exchange';
import {
  AppText,
  Button,
  ErrorText,
  Icon,
  Notice,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
} from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { Progress } from '@/widgets/exchange-progress';
import { SaveActions } from '../components/save-actions';

const CONTENTS = [
  ['restaurant-outline', 'exchange.holdsRecipes'],
  ['albums-outline', 'exchange.holdsCollections'],
  ['create-outline', 'exchange.holdsNotes'],
] as const;

export function ExportScreen(): ReactElement {
  const t = useText();
  const colors = useColors();
  const { progress, result, error, start, cancel } = useExport();
  return (
    <Screen>
      <ScreenHeader title={t('exchange.exportTitle')} />
      <ScreenBody>
        <View style={{ marginHorizontal: -space.xl }}>
          <Notice
            icon="archive-outline"
            title={t('exchange.exportHeading')}
            hint={t('exchange.exportHint')}
          />
        </View>
        <View
          style={{
            gap: space.lg,
            padding: space.lg,
            borderRadius: corners.card,
            backgroundColor: colors.surface,
          }}
        >
          {CONTENTS.map(([icon, key]) => (
            <View key={key} style={{ flexDirection: 'row', alignItems: 'center', gap: space.md }}>
              <Icon name={icon} color="accent" />
              <AppText style={{ flex: 1 }}>{t(key)}</AppText>
            </View>
          ))}
        </View>
      </ScreenBody>
      <ScreenFooter>
        {error ? <ErrorText>{describeError(t, error)}</ErrorText> : null}
        {progress && (
          <>
            <Progress label={t('exchange.exporting')} {...progress} />
            <Button look="outlined" label={t('common.cancel')} onPress={cancel} />
          </>
        )}
        {result && <SaveActions exported={result} onRetry={start} />}
        {!progress && !result && <Button label={t('exchange.export')} onPress={start} />}
      </ScreenFooter>
    </Screen>
  );
}
