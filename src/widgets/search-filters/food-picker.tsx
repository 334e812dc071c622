import {
  ingredientLabel,
  ingredientsTyped,
  SEARCH_LIMITS,
  suggestFoods,
} from '@cooking/core/search';
import { fitsLength, fold } from '@cooking/core/text';
import difference from 'lodash/difference';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipWrap, TextField } from '@/shared/components';
import { space } from '@/shared/design';
import { describeCode, useLanguage, useText } from '@/shared/i18n';
import { RemovableChip } from './removable-chip';
import { usePickerText } from './use-picker-text';

const MOST_SUGGESTED = 6;

type FoodPickerProps = {
  label: string;
  chosen: readonly string[];
  /** Those of the chosen to show, where the caller shows the rest. */
  listed?: readonly string[];
  limit: number;
  /** How much of the limit is used, where another list shares it. */
  used?: number;
  onAdd: (foods: string[]) => void;
  onRemove: (food: string) => void;
};

/** A list of foods, with suggestions while typing. Words outside the vocabulary are kept too. */
export function FoodPicker({
  label,
  chosen,
  listed = chosen,
  limit,
  used = chosen.length,
  onAdd,
  onRemove,
}: FoodPickerProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const [text, setText] = usePickerText(addWhatIsLeft);
  const [refusal, setRefusal] = useState<string | null>(null);
  const typed = ingredientsTyped(text, language);
  const suggested = difference(suggestFoods(text, language), chosen).slice(0, MOST_SUGGESTED);
  const offersTyped = difference(typed, suggested, chosen).length > 0;

  function type(next: string): void {
    setText(next);
    setRefusal(null);
  }

  function add(foods: string[]): void {
    const added = difference(foods, chosen);
    if (used + added.length > limit) return setRefusal(`too-many:${limit}`);
    if (!added.every((food) => fitsLength(food, SEARCH_LIMITS.name))) {
      return setRefusal(`too-long:${SEARCH_LIMITS.name}`);
    }
    if (added.length > 0) onAdd(added);
    type('');
  }

  /** A word that was left half typed is the food that it was about to be. */
  function addWhatIsLeft(left: string): void {
    const startsLikeIt = (food: string): boolean =>
      fold(ingredientLabel(food, language)).startsWith(fold(left.trim()));
    const meant = suggestFoods(left, language).slice(0, 1).filter(startsLikeIt);
    add(meant.length > 0 ? meant : ingredientsTyped(left, language));
  }

  function offer(name: string, foods: string[]): ReactElement {
    return (
      <Chip
        key={foods.join()}
        icon="add"
        label={name}
        aria-label={t('search.add', { name })}
        onPress={() => add(foods)}
      />
    );
  }

  return (
    <View style={{ gap: space.xs }}>
      <TextField
        label={label}
        placeholder={t('search.foodPlaceholder')}
        error={refusal && text !== '' ? describeCode(t, refusal) : undefined}
        value={text}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        blurOnSubmit={text === ''}
        onChangeText={type}
        onSubmitEditing={() => add(typed)}
      />
      <ChipWrap>
        {suggested.map((food) => offer(ingredientLabel(food, language), [food]))}
        {offersTyped && offer(t('search.quoted', { text: text.trim() }), typed)}
      </ChipWrap>
      <ChipWrap>
        {listed.map((food) => (
          <RemovableChip
            key={food}
            label={ingredientLabel(food, language)}
            onRemove={() => onRemove(food)}
          />
        ))}
      </ChipWrap>
    </View>
  );
}
