import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, sizes, space, useColors } from '../design';
import { AppText } from './app-text';
import { Tappable } from './tappable';

const KNOB = 24;

type SwitchRowProps = {
  label: string;
  hint?: string;
  on: boolean;
  onChange: (on: boolean) => void;
};

/** The whole row is the switch: one control, with one name, and large enough for a thumb. */
export function SwitchRow({ label, hint, on, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Tappable
      role="switch"
      label={label}
      aria-checked={on}
      accessibilityHint={hint}
      style={{ flexDirection: 'row', alignItems: 'center', gap: space.lg, minHeight: sizes.touch }}
      onPress={() => onChange(!on)}
    >
      <View style={{ flex: 1 }}>
        <AppText>{label}</AppText>
        {hint ? (
          <AppText variant="small" color="secondary">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View
        style={{
          width: 2 * KNOB + 2,
          padding: 3,
          alignItems: on ? 'flex-end' : 'flex-start',
          borderRadius: corners.pill,
          backgroundColor: on ? colors.action : colors.fieldBorder,
        }}
      >
        <View
          style={{
            width: KNOB,
            height: KNOB,
            borderRadius: corners.pill,
            backgroundColor: colors.page,
          }}
        />
      </View>
    </Tappable>
  );
}
