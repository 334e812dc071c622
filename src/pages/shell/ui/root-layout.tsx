import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSession } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { watchConnection } from '@/modules/network';
import { fontFiles } from '@/shared/design';
import { LanguageProvider } from '@/shared/i18n';
import { GestureRoot } from '@/shared/platform/gesture-root';
import { KeyboardProvider } from '@/shared/platform/keyboard';
import { queryClient } from '@/shared/query';
import { usePreferences } from '@/shared/store/preferences-store';
import { AppFrame } from '../components/app-frame';
import { CrashNotice } from '../components/crash-notice';
import { SessionGate } from '../components/session-gate';

void preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [preferencesLoaded, setPreferencesLoaded] = useState(false);
  const opening = useSession(({ status }) => status === 'opening');

  useEffect(() => {
    void Promise.resolve(usePreferences.persist.rehydrate()).then(() => setPreferencesLoaded(true));
    return watchConnection();
  }, []);

  useEffect(() => {
    if (!opening) hide();
  }, [opening]);

  if (!preferencesLoaded || !(fontsLoaded || fontError)) return null;
  return (
    <GestureRoot>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <LanguageProvider>
            <AppFrame>
              <ErrorBoundary
                onError={reportFault}
                fallbackRender={({ resetErrorBoundary }) => (
                  <CrashNotice onRetry={resetErrorBoundary} />
                )}
              >
                <SessionGate />
              </ErrorBoundary>
            </AppFrame>
          </LanguageProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureRoot>
  );
}
