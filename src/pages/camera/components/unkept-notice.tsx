import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, DiscardGuard, ErrorText } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';

type UnkeptNoticeProps = { onRetry: () => void; onDiscard: () => void };

export function UnkeptNotice({ onRetry, onDiscard }: UnkeptNoticeProps): ReactElement {
  const t = useText();
  return (
    <View style={{ gap: space.sm, padding: space.lg }}>
      <ErrorText>{t('common.error-storage-full')}</ErrorText>
      <AppText variant="small">{t('create.unkept')}</AppText>
      <Button compact label={t('common.retry')} onPress={onRetry} />
      <Button compact look="danger" label={t('common.discard')} onPress={onDiscard} />
      <DiscardGuard unsaved />
    </View>
  );
}
