import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { useText } from '@/shared/i18n';
import { usePager } from '../pager/place-store';

const DOUBLE_TAP_MS = 280;

/** What a double tap on the picture does. */
export const DoubleTapContext = createContext<((event: GestureResponderEvent) => void) | null>(
  null,
);

type TapAreaProps = { label: string; onTap?: () => void; style?: ViewStyle; children?: ReactNode };

/** A post's picture as a control. A screen reader turns the page from here. */
export function TapArea({ label, onTap, style, children }: TapAreaProps): ReactElement {
  const t = useText();
  const { turn } = usePager();
  const onDoubleTap = use(DoubleTapContext);
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(waiting.current), []);

  function press(event: GestureResponderEvent): void {
    if (!onDoubleTap) return onTap?.();
    const again = waiting.current !== undefined;
    clearTimeout(waiting.current);
    waiting.current = setTimeout(() => {
      waiting.current = undefined;
      if (!again) onTap?.();
    }, DOUBLE_TAP_MS);
    if (again) onDoubleTap(event);
  }

  return (
    <Pressable
      role={onTap ? 'button' : 'img'}
      aria-label={label}
      tabIndex={onTap ? -1 : 0}
      accessibilityActions={[
        { name: 'next', label: t('feed.nextPost') },
        { name: 'previous', label: t('feed.previousPost') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => turn(nativeEvent.actionName === 'next' ? 1 : -1)}
      onPress={press}
      style={[style ?? StyleSheet.absoluteFill, { outlineWidth: 0, outlineStyle: 'solid' }]}
    >
      {children}
    </Pressable>
  );
}
