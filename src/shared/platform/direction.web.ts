import type { Language } from '@cooking/core/language';
import type { TextDirection } from '@cooking/core/text';
import type { TextStyle, ViewProps } from 'react-native';

export function tellSystemDirection(direction: TextDirection, language: Language): void {
  document.documentElement.dir = direction;
  document.documentElement.lang = language;
}

export function directionProps(direction: TextDirection): ViewProps & { dir: TextDirection } {
  return { dir: direction };
}

export function alignedTo(side: TextDirection): TextStyle['textAlign'] {
  return side === 'rtl' ? 'right' : 'left';
}
