import type { Language } from '@cooking/core/language';
import type { TextDirection } from '@cooking/core/text';
import { I18nManager, type TextStyle, type ViewProps } from 'react-native';

/** Views mirror at once through `directionProps`; the system's own parts follow at next launch. */
export function tellSystemDirection(direction: TextDirection, _language: Language): void {
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');
}

export function directionProps(direction: TextDirection): ViewProps {
  return { style: { direction } };
}

/** Aligns text to where `side` starts. A phone swaps left and right in a mirrored layout. */
export function alignedTo(side: TextDirection, layout: TextDirection): TextStyle['textAlign'] {
  return side === layout ? 'left' : 'right';
}
