import type { KeyboardEvent } from 'react';
import type { ViewStyle } from 'react-native';

export function stepperProps(step: (by: 1 | -1) => void, style: ViewStyle): object {
  return {
    // A drag along the slider must not scroll the page.
    style: [style, { cursor: 'pointer', touchAction: 'none', userSelect: 'none' }],
    tabIndex: 0,
    onKeyDown: ({ key }: KeyboardEvent) => {
      if (key === 'ArrowRight') step(1);
      if (key === 'ArrowLeft') step(-1);
    },
  };
}
