import { directionOf } from '@cooking/core/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Tappable } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';

type SegmentsProps<Choice> = {
  label: string;
  choices: readonly Choice[];
  nameOf: (choice: Choice) => string;
  value: Choice;
  onChange: (choice: Choice) => void;
};

/** One of a few short choices, in a single row. */
export function Segments<Choice extends string | number>({
  label,
  choices,
  nameOf,
  value,
  onChange,
}: SegmentsProps<Choice>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={{ flexDirection: 'row', borderRadius: corners.field, backgroundColor: colors.chip }}
    >
      {choices.map((choice) => (
        <Tappable
          key={choice}
          role="radio"
          aria-checked={choice === value}
          label={nameOf(choice)}
          style={styles.target}
          onPress={() => onChange(choice)}
        >
          <View
            style={[
              styles.face,
              choice === value
                ? { backgroundColor: colors.raised, borderColor: colors.accent }
                : { borderColor: colors.chip },
            ]}
          >
            <AppText
              variant="label"
              align="center"
              direction={directionOf(nameOf(choice)) ?? 'ltr'}
              color={choice === value ? 'action' : 'secondary'}
            >
              {nameOf(choice)}
            </AppText>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minHeight: sizes.touch, padding: space.xs },
  face: { flexGrow: 1, justifyContent: 'center', borderWidth: 1, borderRadius: corners.small },
});
