import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '@/shared/components';
import { corners, space, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { useOnline } from '@/shared/query';

export type Medium = 'video' | 'photo';

type MediaFailureProps = { medium: Medium; onRetry: () => void };

export function MediaFailure({ medium, onRetry }: MediaFailureProps): ReactElement {
  const t = useText();
  const online = useOnline();
  return (
    <View style={styles.card}>
      <AppText variant="label" align="center">
        {t(online ? `feed.${medium}Failed` : `feed.${medium}NotKept`)}
      </AppText>
      {online && <Button compact icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 200,
    gap: space.md,
    padding: space.lg,
    borderRadius: corners.card,
    backgroundColor: stage.scrim,
  },
});
