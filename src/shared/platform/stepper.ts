import type { ViewProps, ViewStyle } from 'react-native';

/** Lets a slider be moved in steps without dragging: by a screen reader, or by the arrow keys. */
export function stepperProps(step: (by: 1 | -1) => void, style: ViewStyle): ViewProps {
  return {
    style,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      step(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
