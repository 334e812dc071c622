import { CUISINE_IDS, cuisineName, type CuisineId } from '@cooking/core/cuisine';
import { fold } from '@cooking/core/text';
import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';
import { Chip, ChipWrap, FieldFrame, Sheet } from '@/shared/components';
import { useLanguage, useText } from '@/shared/i18n';

type CuisinePickerProps = {
  value: CuisineId | null;
  onChange: (cuisine: CuisineId | null) => void;
};

export function CuisinePicker({ value, onChange }: CuisinePickerProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const nameOf = (id: CuisineId | null): string =>
    id === null ? t('recipe.noCuisine') : cuisineName(id, language);

  return (
    <FieldFrame label={t('recipe.cuisine')}>
      <ChipWrap>
        <Chip
          endIcon="chevron-down"
          selected={value !== null}
          label={value === null ? t('recipe.chooseCuisine') : nameOf(value)}
          onPress={() => setOpen(true)}
        />
      </ChipWrap>
      {open && (
        <Sheet title={t('recipe.cuisine')} onClose={() => setOpen(false)}>
          <ChipWrap role="radiogroup" aria-label={t('recipe.cuisine')}>
            {[null, ...sortBy(CUISINE_IDS, (id) => fold(nameOf(id)))].map((id) => (
              <Chip
                key={String(id)}
                role="radio"
                selected={id === value}
                label={nameOf(id)}
                onPress={() => {
                  onChange(id);
                  setOpen(false);
                }}
              />
            ))}
          </ChipWrap>
        </Sheet>
      )}
    </FieldFrame>
  );
}
