import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { RepliesStatus } from '@/entities/comment';
import { AppText, Icon, Tappable } from '@/shared/components';
import { sizes, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';

type MoreRepliesProps = { count: number; status: RepliesStatus; onPress: () => void };

export function MoreReplies({ count, status, onPress }: MoreRepliesProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const labels: Partial<Record<RepliesStatus, string>> = {
    complete: t('comment.hideReplies'),
    failed: t('comment.repliesFailed'),
  };
  const label = labels[status] ?? t('comment.viewReplies', { count });
  return (
    <Tappable label={label} aria-busy={status === 'loading'} style={styles.row} onPress={onPress}>
      <View style={{ width: space.xxl, height: 1, backgroundColor: colors.fieldBorder }} />
      <AppText
        variant="caption"
        weight="SemiBold"
        color={status === 'failed' ? 'error' : 'secondary'}
        style={{ flexShrink: 1 }}
      >
        {label}
      </AppText>
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden size="small" color={colors.accent} />
      ) : (
        <Icon
          name={status === 'complete' ? 'chevron-up' : 'chevron-down'}
          size={14}
          color="secondary"
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingBottom: space.md,
    paddingStart: space.lg + sizes.touch,
    paddingEnd: space.lg,
  },
});
