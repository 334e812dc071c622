import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SchemeContext, sizes, space, stage } from '@/shared/design';

/** The room at the foot of a page that the tab bar or the home bar takes. */
export const FootClearance = createContext(0);

export function useTopBarClearance(): number {
  return useSafeAreaInsets().top + space.xs + sizes.touch;
}

type StageProps = { topBar: ReactNode; footClearance: number; children: ReactNode };

/** A black screen for posts, with a bar that floats over their top. */
export function Stage({ topBar, footClearance, children }: StageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <SchemeContext value="dark">
      {focused && <StatusBar style="light" />}
      <View style={styles.screen}>
        <View style={[styles.top, { paddingTop: insets.top + space.xs }]}>
          <LinearGradient colors={[stage.scrim, stage.clear]} style={styles.shade} />
          {topBar}
        </View>
        <FootClearance value={footClearance}>{children}</FootClearance>
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: stage.backdrop },
  top: { position: 'absolute', zIndex: 1, top: 0, width: '100%', pointerEvents: 'box-none' },
  shade: { position: 'absolute', top: 0, bottom: -64, width: '100%', pointerEvents: 'none' },
});
