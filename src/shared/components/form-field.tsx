import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { describeCode, useText } from '../i18n';
import { TextField, type TextFieldProps } from './text-field';

type FormFieldProps<Values extends FieldValues, Parsed> = TextFieldProps & {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
  /** Applied as the person types. */
  tidy?: (text: string) => string;
};

/** A text field of a form, showing its schema's error in the app's language. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  tidy,
  ...props
}: FormFieldProps<Values, Parsed>): ReactElement {
  const t = useText();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(tidy ? tidy(text) : text)}
      onBlur={onBlur}
      error={fieldState.error && describeCode(t, fieldState.error.message ?? '')}
    />
  );
}
