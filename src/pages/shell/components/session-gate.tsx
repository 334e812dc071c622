import { Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount, watchAccount } from '@/entities/account';
import {
  MyIdContext,
  signOut,
  useIsTooOld,
  useMyId,
  useSession,
  watchSession,
} from '@/entities/session';
import { BrandMark, QueryState } from '@/shared/components';
import { deferred } from '@/shared/deferred';
import { usePreferences } from '@/shared/store/preferences-store';
import { RefusedChangeCard } from '@/widgets/refused-change';
import { useLinkAfterSignIn } from '../hooks/use-link-after-sign-in';
import { UpdateScreen } from '../ui/update-screen';
import { CrashNotice } from './crash-notice';

const SuspendedScreen = deferred('SuspendedScreen');

// Each is a route; only the one that the person has reached can be shown.
const STAGES = ['(app)', 'sign-in', 'create-account', 'onboarding'] as const;

export function SessionGate(): ReactElement {
  const session = useSession();
  const [tries, setTries] = useState(0);
  useEffect(() => watchSession(), [tries]);
  if (useIsTooOld()) return <UpdateScreen />;

  switch (session.status) {
    case 'opening':
      return <Splash />;
    case 'failed':
      return <CrashNotice onRetry={() => setTries(tries + 1)} />;
    case 'signed-out':
      return <StageRoutes reached="sign-in" />;
    case 'signed-in':
      return (
        <MyIdContext key={session.uid} value={session.uid}>
          <AccountGate />
          <RefusedChangeCard />
        </MyIdContext>
      );
  }
}

function AccountGate(): ReactElement {
  const myId = useMyId();
  const account = useAccount();
  useEffect(() => watchAccount(myId), [myId]);
  const { language, theme } = account.data ?? {};
  useEffect(() => {
    if (language && theme) usePreferences.setState({ language, theme });
  }, [language, theme]);

  // An account that vanishes was deleted, here or on another device.
  const [hadAccount, setHadAccount] = useState(false);
  if (account.data && !hadAccount) setHadAccount(true);
  const deleted = hadAccount && account.data === null;
  useEffect(() => {
    if (deleted) void signOut();
  }, [deleted]);

  if (deleted) return <Splash />;
  if (account.data === undefined) return <QueryState query={account} skeleton={<Splash />} />;
  if (account.data === null) return <StageRoutes reached="create-account" />;
  if (account.data.suspendedFor) {
    return <SuspendedScreen reason={account.data.suspendedFor} />;
  }
  return <StageRoutes reached={account.onboarded ? '(app)' : 'onboarding'} />;
}

function StageRoutes({ reached }: { reached: (typeof STAGES)[number] }): ReactElement {
  useLinkAfterSignIn(reached === '(app)');
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      {STAGES.map((stage) => (
        <Stack.Protected key={stage} guard={stage === reached}>
          <Stack.Screen name={stage} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}

function Splash(): ReactElement {
  return (
    <View style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}>
      <BrandMark size={160} />
    </View>
  );
}
