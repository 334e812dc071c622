import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { space } from '@/shared/design';

/** One line of chips that scrolls sideways, and leaves the keyboard up when one is tapped. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg }}
    >
      {children}
    </ScrollView>
  );
}
