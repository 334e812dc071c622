import type { ReactElement } from 'react';
import { Chip, ChipWrap } from './chip';
import { FieldFrame } from './field-frame';

type ChoiceChipsProps<Choice> = {
  label: string;
  choices: readonly Choice[];
  nameOf: (choice: Choice) => string;
  value: Choice;
  onChange: (choice: Choice) => void;
};

/** Exactly one of a few. */
export function ChoiceChips<Choice extends string | number | null>({
  label,
  choices,
  nameOf,
  value,
  onChange,
}: ChoiceChipsProps<Choice>): ReactElement {
  return (
    <FieldFrame label={label}>
      <ChipWrap role="radiogroup" aria-label={label}>
        {choices.map((choice) => (
          <Chip
            key={String(choice)}
            role="radio"
            label={nameOf(choice)}
            selected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </ChipWrap>
    </FieldFrame>
  );
}
