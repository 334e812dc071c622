import { CUISINE_IDS, cuisineName, type CuisineId } from '@cooking/core/cuisine';
import { RECIPE_LIMITS } from '@cooking/core/recipe';
import { fold } from '@cooking/core/text';
import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';
import { Chip, ChipWrap, FieldFrame, Sheet } from '@/shared/components';
import { useLanguage, useText } from '@/shared/i18n';

type CuisinePickerProps = {
  value: readonly CuisineId[];
  most?: number;
  onChange: (cuisines: CuisineId[]) => void;
};

/** A chip for each cuisine, which opens the list to change it or take it away. */
export function CuisinePicker({
  value,
  most = RECIPE_LIMITS.cuisines,
  onChange,
}: CuisinePickerProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  /** The place in the list that is being chosen. One past its end adds a cuisine. */
  const [choosing, setChoosing] = useState<number | null>(null);
  const nameOf = (id: CuisineId | null): string =>
    id === null ? t('recipe.noCuisine') : cuisineName(id, language);

  function choose(place: number, id: CuisineId | null): void {
    const chosen = [...value.slice(0, place), ...(id ? [id] : []), ...value.slice(place + 1)];
    onChange([...new Set(chosen)]);
    setChoosing(null);
  }

  return (
    <FieldFrame label={t('recipe.cuisine')}>
      <ChipWrap>
        {value.map((id, place) => (
          <Chip
            key={id}
            selected
            endIcon="chevron-down"
            label={nameOf(id)}
            onPress={() => setChoosing(place)}
          />
        ))}
        {value.length < most && (
          <Chip
            endIcon={value.length === 0 ? 'chevron-down' : 'add'}
            label={t(value.length === 0 ? 'recipe.chooseCuisine' : 'recipe.addCuisine')}
            onPress={() => setChoosing(value.length)}
          />
        )}
      </ChipWrap>
      {choosing !== null && (
        <Sheet title={t('recipe.cuisine')} onClose={() => setChoosing(null)}>
          <ChipWrap role="radiogroup" aria-label={t('recipe.cuisine')}>
            {[null, ...sortBy(CUISINE_IDS, (id) => fold(nameOf(id)))].map((id) => (
              <Chip
                key={String(id)}
                role="radio"
                selected={id === (value[choosing] ?? null)}
                label={nameOf(id)}
                onPress={() => choose(choosing, id)}
              />
            ))}
          </ChipWrap>
        </Sheet>
      )}
    </FieldFrame>
  );
}
