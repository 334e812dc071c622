import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Screen } from '@/shared/components';
import { SchemeContext } from '@/shared/design';

/** A screen that is dark in both schemes, as the camera, the editor and stories are. */
export function DarkScreen({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return (
    <SchemeContext value="dark">
      {focused && <StatusBar style="light" />}
      <Screen>{children}</Screen>
    </SchemeContext>
  );
}
