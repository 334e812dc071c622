import type { Closure } from '@cooking/core/comment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, type IconName } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';

export function ClosedLine({ closure }: { closure: Closure }): ReactElement {
  const t = useText();
  return (
    <AppText variant="small" color="secondary" align="center" style={{ padding: space.lg }}>
      {t(`comment.closed-${closure}`)}
    </AppText>
  );
}

type PurposeLineProps = { icon: IconName; text: string; onCancel: () => void };

/** Says that the field below holds a reply or an edit. */
export function PurposeLine({ icon, text, onCancel }: PurposeLineProps): ReactElement {
  const t = useText();
  return (
    <View style={styles.purpose}>
      <Icon name={icon} size={16} color="secondary" />
      <AppText variant="small" color="secondary" numberOfLines={2} style={{ flex: 1 }}>
        {text}
      </AppText>
      <IconButton
        icon="close"
        size={18}
        color="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  purpose: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.md,
  },
});
