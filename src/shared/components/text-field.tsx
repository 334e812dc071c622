import { directionOf, type TextDirection } from '@cooking/core/text';
import { createContext, use, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { fontFamily, textVariants, useColors } from '../design';
import { SheetInput } from '../platform/sheet-input';
import { useLayoutDirection } from './direction-view';
import { FieldFrame, useFieldBox, type FieldFrameProps } from './field-frame';

/** A sheet rises above the keyboard only for its own kind of input. */
export const InsideSheet = createContext(false);

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput>; direction?: TextDirection };

/** An input with the app's type and colours and no box, running the way of what is typed. */
export function BareInput({ direction, style, ...props }: BareInputProps): ReactElement {
  const colors = useColors();
  const layout = useLayoutDirection();
  const own = direction ?? directionOf(props.value ?? '') ?? layout;
  const Input = use(InsideSheet) ? (SheetInput as unknown as typeof TextInput) : TextInput;
  return (
    <Input
      placeholderTextColor={colors.secondary}
      {...props}
      style={[
        {
          color: colors.text,
          fontSize: textVariants.body.fontSize,
          fontFamily: fontFamily('Regular', own === 'rtl'),
          writingDirection: own,
          textAlign: own === 'rtl' ? 'right' : 'left',
          outlineColor: colors.accent,
        },
        style,
      ]}
    />
  );
}

export type TextFieldProps = FieldFrameProps & BareInputProps;

export function TextField({ label, hint, error, style, ...props }: TextFieldProps): ReactElement {
  const box = useFieldBox(error);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <BareInput
        aria-label={label}
        {...props}
        style={[box, props.multiline && { minHeight: 104, verticalAlign: 'top' }, style]}
      />
    </FieldFrame>
  );
}
