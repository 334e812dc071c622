import type { ReactElement } from 'react';
import { fontFamily, textVariants, useChosenScheme, useColors } from '../design';
import type { DateFieldProps } from './date-field';
import { FieldFrame, useFieldBox } from './field-frame';

export function DateField({ value, onChange, label, hint, error }: DateFieldProps): ReactElement {
  const colors = useColors();
  const scheme = useChosenScheme();
  const box = useFieldBox(error);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...box,
          boxSizing: 'border-box',
          borderStyle: 'solid',
          color: colors.text,
          colorScheme: scheme,
          outlineColor: colors.accent,
          fontSize: textVariants.body.fontSize,
          fontFamily: fontFamily('Regular', false),
        }}
      />
    </FieldFrame>
  );
}
