import { useState, type ReactElement } from 'react';
import { Chip, ChipWrap, FieldFrame } from '@/shared/components';
import { useText } from '@/shared/i18n';

type ToggleChipsProps<Choice> = {
  label: string;
  hint?: string;
  choices: readonly Choice[];
  /** Those shown, with any that are chosen, until the person asks for all. */
  common?: readonly Choice[];
  nameOf: (choice: Choice) => string;
  chosen: readonly Choice[];
  onToggle: (choice: Choice, chosen: boolean) => void;
};

/** Any number of some choices. */
export function ToggleChips<Choice extends string>({
  label,
  hint,
  choices,
  common = choices,
  nameOf,
  chosen,
  onToggle,
}: ToggleChipsProps<Choice>): ReactElement {
  const t = useText();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? choices : [...new Set([...common, ...chosen])];
  return (
    <FieldFrame label={label} hint={hint}>
      <ChipWrap role="group" aria-label={label}>
        {shown.map((choice) => (
          <Chip
            key={choice}
            role="checkbox"
            label={nameOf(choice)}
            selected={chosen.includes(choice)}
            onPress={() => onToggle(choice, !chosen.includes(choice))}
          />
        ))}
        {shown.length < choices.length && (
          <Chip
            label={t('search.showAll')}
            endIcon="chevron-down"
            onPress={() => setShowsAll(true)}
          />
        )}
      </ChipWrap>
    </FieldFrame>
  );
}
