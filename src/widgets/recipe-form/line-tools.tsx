import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, IconButton } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';

type LineToolsProps = {
  heading: boolean;
  onUp?: () => void;
  onDown?: () => void;
  onHeading: () => void;
  onRemove: () => void;
  children: ReactNode;
};

export function LineTools(props: LineToolsProps): ReactElement {
  const { heading, onUp, onDown, onHeading, onRemove } = props;
  const t = useText();
  const colors = useColors();
  return (
    <View style={{ borderRadius: corners.field, borderWidth: 1, borderColor: colors.border }}>
      <View style={{ flexDirection: 'row', alignItems: 'center', padding: space.xs }}>
        <IconButton icon="arrow-up" label={t('recipe.moveUp')} disabled={!onUp} onPress={onUp} />
        <IconButton
          icon="arrow-down"
          label={t('recipe.moveDown')}
          disabled={!onDown}
          onPress={onDown}
        />
        <View style={{ flex: 1, alignItems: 'center' }}>
          <Chip
            role="checkbox"
            selected={heading}
            label={t('recipe.asHeading')}
            onPress={onHeading}
          />
        </View>
        <IconButton
          icon="trash-outline"
          color="error"
          label={t('common.remove')}
          onPress={onRemove}
        />
      </View>
      {props.children}
    </View>
  );
}
