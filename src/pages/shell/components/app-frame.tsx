import { DarkTheme, DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStorageFault } from '@/modules/device-store';
import { DirectionView, ToastHost } from '@/shared/components';
import { palettes, SchemeContext, sizes, useChosenScheme } from '@/shared/design';
import { useLanguage, useLanguageDirection } from '@/shared/i18n';
import { tellSystemDirection } from '@/shared/platform/direction';
import { useOnline } from '@/shared/query';
import { StatusBanner } from './status-banner';

/** Gives every screen its scheme and direction, in a column no wider than a large phone. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const scheme = useChosenScheme();
  const language = useLanguage();
  const direction = useLanguageDirection();
  const online = useOnline();
  const { fault } = useStorageFault();
  const hasBanner = !online || fault !== null;
  const insets = useSafeAreaInsets();
  const { page, surface } = palettes[scheme];

  useEffect(() => tellSystemDirection(direction, language), [direction, language]);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page } };
  }, [scheme, page]);
  const belowBanner = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );

  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={navigationTheme}>
        <LocaleProvider direction={direction}>
          <StatusBar style={scheme === 'dark' || hasBanner ? 'light' : 'dark'} />
          <View style={{ flex: 1, alignItems: 'center', backgroundColor: surface }}>
            <DirectionView
              direction={direction}
              style={{ flex: 1, width: '100%', maxWidth: sizes.column, backgroundColor: page }}
            >
              {hasBanner && <StatusBanner online={online} storageFault={fault} />}
              <SafeAreaInsetsContext value={belowBanner}>{children}</SafeAreaInsetsContext>
              <ToastHost />
            </DirectionView>
          </View>
        </LocaleProvider>
      </ThemeProvider>
    </SchemeContext>
  );
}
