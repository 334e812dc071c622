import type { NativeTouchEvent } from 'react-native';

/** Where a press landed, within the view that was pressed. */
export function touchPoint({ locationX, locationY }: NativeTouchEvent): { x: number; y: number } {
  return { x: locationX, y: locationY };
}
