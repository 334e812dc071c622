import { chosenFilters, readChips, removeFilter, undoChip } from '@cooking/core/search';
import type { SearchChip } from '@cooking/core/search';
import { memo, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Chip, ChipWrap, showToast } from '@/shared/components';
import { sizes, space } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';
import { filterLabel } from './filter-label';
import { FilterSheet, type FilterProps } from './filter-sheet';
import { CreatorChip, RemovableChip } from './removable-chip';

const MOST_ROWS = 3.75;

type StripProps = { onChoose: () => void; tools: ReactNode; chips: ReactNode };

// Most keystrokes make no chip, and then this is not drawn again.
const Strip = memo(function Strip({ onChoose, tools, chips }: StripProps): ReactElement {
  const t = useText();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller}>
      <ChipWrap style={styles.chips}>
        <Chip icon="options-outline" label={t('search.filters')} onPress={onChoose} />
        {tools}
        {chips}
      </ChipWrap>
    </ScrollView>
  );
});

/** The button that opens the filter sheet, the caller's own chips, and a chip for each filter. */
export function FilterChips({
  children,
  ...props
}: FilterProps & { children?: ReactNode }): ReactElement {
  const { query, onChange } = props;
  const t = useText();
  const language = useLanguage();
  const [choosing, setChoosing] = useState(false);
  const choose = useCallback(() => {
    Keyboard.dismiss();
    setChoosing(true);
  }, []);

  function removeTyped(chip: SearchChip): void {
    onChange({ ...query, text: chip.textWithout });
    showToast(t('search.removed', { text: chip.text }), {
      label: t('search.keepAsWords'),
      onPress: () => onChange(undoChip(query, chip)),
    });
  }

  const chips = [
    ...readChips(query).map((chip) => (
      <RemovableChip
        key={chip.start}
        label={filterLabel(t, language, chip.filter)}
        onRemove={() => removeTyped(chip)}
      />
    )),
    ...chosenFilters(query).map((filter) => {
      const key = `${filter.kind}/${filter.value}`;
      const remove = (): void => onChange(removeFilter(query, filter));
      return filter.kind === 'creator' ? (
        <CreatorChip key={key} id={filter.value} onRemove={remove} />
      ) : (
        <RemovableChip key={key} label={filterLabel(t, language, filter)} onRemove={remove} />
      );
    }),
  ];

  return (
    <>
      <Strip onChoose={choose} tools={children} chips={chips.length > 0 && chips} />
      {choosing && <FilterSheet {...props} onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, maxHeight: MOST_ROWS * sizes.touch },
  chips: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
