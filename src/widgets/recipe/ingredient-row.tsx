import { parseIngredient, showIngredient } from '@cooking/core/ingredient';
import type { IngredientLine } from '@cooking/core/recipe';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Tappable } from '@/shared/components';
import { sizes, space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { AmountText } from './amount-text';
import type { Cooking } from './use-cooking';

type IngredientRowProps = {
  cooking: Cooking;
  line: IngredientLine;
  /** The line's group, where its heading is not shown. */
  section?: string | null;
};

export function IngredientRow({ cooking, line, section }: IngredientRowProps): ReactElement {
  const t = useText();
  const { progress, scale } = cooking;
  const shown = useMemo(
    () => showIngredient(parseIngredient(line.text, scale.language), scale),
    [line.text, scale],
  );
  const ticked = progress.tickedIds.includes(line.id);
  const warning = shown.scaled ? 'recipe.partlyScaled' : 'recipe.notScaled';
  const remarks = [section, shown.notScaled && t(warning)].filter(Boolean);

  return (
    <Tappable
      role="checkbox"
      aria-checked={ticked}
      label={[shown.text, ...remarks].join(', ')}
      style={{ flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.touch }}
      onPress={() => progress.toggleTick(line.id)}
    >
      <Icon
        name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={ticked ? 'accent' : 'fieldBorder'}
      />
      <View style={{ flex: 1, paddingVertical: space.xs }}>
        <AmountText
          shown={shown}
          color={ticked ? 'secondary' : 'text'}
          style={ticked && { textDecorationLine: 'line-through' }}
        />
        {remarks.length > 0 && (
          <AppText variant="caption" color={shown.notScaled ? 'caution' : 'secondary'}>
            {remarks.join(' · ')}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}
