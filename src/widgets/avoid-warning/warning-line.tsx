import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';

type WarningLineProps = { text: string; detail?: string; certain: boolean; brief?: boolean };

export function WarningLine({ text, detail, certain, brief }: WarningLineProps): ReactElement {
  const colors = useColors();
  const color = certain ? 'error' : 'caution';
  return (
    <View
      style={{
        flexDirection: 'row',
        alignSelf: brief ? 'flex-start' : 'stretch',
        maxWidth: '100%',
        marginBottom: brief ? space.sm : 0,
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: brief ? space.xs : space.md,
        borderRadius: corners.field,
        backgroundColor: colors[`${color}Tint`],
      }}
    >
      <Icon name={certain ? 'warning' : 'help-circle'} size={18} color={color} />
      <View style={{ flexShrink: 1 }}>
        <AppText variant="label" color={color} numberOfLines={brief ? 2 : undefined}>
          {text}
        </AppText>
        {detail ? (
          <AppText variant={brief ? 'caption' : 'small'} numberOfLines={brief ? 1 : undefined}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

export function NotChecked({ brief }: { brief?: boolean }): ReactElement {
  const t = useText();
  return <WarningLine brief={brief} certain={false} text={t('search.notChecked')} />;
}
