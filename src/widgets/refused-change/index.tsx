import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { discardWish, useEntries, wish } from '@/modules/outbox';
import { AppText, Button, showToast } from '@/shared/components';
import { corners, space, useColors, useTabBarClearance } from '@/shared/design';
import { describeCode, useText } from '@/shared/i18n';

/** A change that the server refused stays here, with its text and the reason, until dealt with. */
export function RefusedChangeCard(): ReactElement | null {
  const t = useText();
  const colors = useColors();
  const clearance = useTabBarClearance();
  const [entry] = useEntries(({ outcome }) => outcome.state === 'refused');
  if (entry?.outcome.state !== 'refused') return null;
  const { text, what = '', outcome } = entry;

  return (
    <View
      role="alert"
      style={{
        position: 'absolute',
        start: space.lg,
        end: space.lg,
        bottom: clearance,
        gap: space.xs,
        padding: space.lg,
        paddingBottom: space.xs,
        borderRadius: corners.card,
        borderWidth: 1,
        borderColor: colors.error,
        backgroundColor: colors.raised,
      }}
    >
      <AppText variant="strong">{t('common.notSent', { what })}</AppText>
      <AppText variant="small" color="error">
        {describeCode(t, outcome.code, outcome.values)}
      </AppText>
      {text ? (
        <AppText variant="small" color="secondary" numberOfLines={4}>
          {text}
        </AppText>
      ) : null}
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' }}>
        {text ? (
          <Button
            compact
            look="plain"
            label={t('common.copy')}
            onPress={() => setStringAsync(text).then(() => showToast(t('common.copied')))}
          />
        ) : null}
        <Button compact look="plain" label={t('common.retry')} onPress={() => wish(entry)} />
        <Button
          compact
          look="plain"
          label={t('common.discard')}
          onPress={() => discardWish(entry.key)}
        />
      </View>
    </View>
  );
}
