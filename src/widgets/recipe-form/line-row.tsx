import { isHeading, parseIngredient } from '@cooking/core/ingredient';
import type { ListName } from '@cooking/core/recipe-edit';
import { directionOf } from '@cooking/core/text';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText, BareInput, ErrorText, IconButton, useFieldBox } from '@/shared/components';
import { corners, fontFamily, sizes, space, useColors } from '@/shared/design';
import { describeCode, useText } from '@/shared/i18n';
import { growsWithText } from '@/shared/platform/growing-input';
import type { Form } from './types';

type LineRowProps = {
  control: Form['control'];
  list: ListName;
  index: number;
  heading: boolean;
  number: number;
  autoFocus: boolean;
  open: boolean;
  onFocus: () => void;
  onToggle: () => void;
  /** `keep` sets this row's own text. */
  onType: (typed: string, keep: (text: string) => void) => void;
  children: ReactNode;
};

export function LineRow(props: LineRowProps): ReactElement {
  const { control, list, index, heading, number, open } = props;
  const t = useText();
  const colors = useColors();
  const { field, fieldState } = useController({
    control,
    name: `${list}.${index}.text`,
  });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error && describeCode(t, fieldState.error.message ?? '');
  const box = useFieldBox(error);
  const isIngredient = list === 'ingredients' && !heading;
  const unclear = useMemo(
    () => isIngredient && parseIngredient(value).reading === 'unclear',
    [isIngredient, value],
  );
  const label = t(`recipe.${heading ? 'heading' : isIngredient ? 'ingredient' : 'step'}`, {
    number,
  });

  return (
    <View style={{ gap: space.xs }}>
      <View style={styles.row}>
        <View style={[box, styles.row, styles.box]}>
          {list === 'steps' && !heading && (
            <AppText aria-hidden variant="label" color="action" style={styles.number}>
              {number}
            </AppText>
          )}
          <BareInput
            multiline
            ref={ref}
            aria-label={label}
            autoFocus={props.autoFocus}
            autoCapitalize={isIngredient ? 'none' : 'sentences'}
            placeholder={index === 0 && !heading ? t(`recipe.${list}Example`) : undefined}
            scrollEnabled={false}
            value={value}
            style={[
              styles.input,
              growsWithText,
              (heading || (isIngredient && isHeading(value))) && {
                color: colors.action,
                fontFamily: fontFamily('Bold', directionOf(value) === 'rtl'),
              },
            ]}
            onChangeText={(typed) => props.onType(typed, onChange)}
            onFocus={props.onFocus}
            onBlur={onBlur}
          />
        </View>
        <IconButton
          icon={open ? 'chevron-up' : 'ellipsis-vertical'}
          size={20}
          color="secondary"
          aria-expanded={open}
          label={t('recipe.optionsFor', { line: label })}
          style={{ marginEnd: -space.md }}
          onPress={props.onToggle}
        />
      </View>
      {error && <ErrorText>{error}</ErrorText>}
      {unclear && (
        <AppText variant="caption" color="caution">
          {t('recipe.willNotScale')}
        </AppText>
      )}
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  box: { flex: 1, minHeight: sizes.touch, padding: 0 },
  number: { paddingTop: space.md, paddingStart: space.md },
  input: { flex: 1, minHeight: sizes.touch, padding: space.md, borderRadius: corners.field },
});
