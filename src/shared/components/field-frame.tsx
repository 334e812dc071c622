import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { corners, sizes, space, useColors } from '../design';
import { AppText } from './app-text';

export type FieldFrameProps = { label: string; hint?: string; error?: string };

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View style={{ gap: space.xs }}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? <ErrorText>{error}</ErrorText> : null}
      {hint && !error ? (
        <AppText variant="small" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function ErrorText({ children }: { children: string }): ReactElement {
  return (
    <AppText role="alert" aria-live="polite" variant="small" color="error">
      {children}
    </AppText>
  );
}

type FieldBox = Record<'minHeight' | 'padding' | 'borderRadius' | 'borderWidth', number> &
  Record<'borderColor' | 'backgroundColor', string>;

export function useFieldBox(error: string | undefined): FieldBox {
  const colors = useColors();
  return {
    minHeight: sizes.control,
    padding: space.md,
    borderRadius: corners.field,
    borderWidth: 1,
    borderColor: error ? colors.error : colors.fieldBorder,
    backgroundColor: colors.raised,
  };
}
