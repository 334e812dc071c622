import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, ConfirmSheet } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';

export function DraftNotice({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const t = useText();
  const colors = useColors();
  const [asking, setAsking] = useState(false);
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        paddingStart: space.lg,
        borderRadius: corners.field,
        backgroundColor: colors.surface,
      }}
    >
      <AppText variant="small" style={{ flex: 1 }}>
        {t('recipe.draftRestored')}
      </AppText>
      <Button compact look="plain" label={t('common.discard')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          hint={t('common.discardHint')}
          confirmLabel={t('common.discard')}
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
