import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { noteActivity, useHeartbeat } from '@/entities/presence';
import { reportingActivity } from '@/shared/platform/activity';
import { useInboxSignal } from './use-inbox-signal';
import { usePushes, usePushFeed } from './use-pushes';

function Listeners(): null {
  usePushes();
  usePushFeed(useInboxSignal());
  useHeartbeat();
  return null;
}

/** Around all signed-in screens: it keeps the badge, pushes and my presence going. */
export function InboxFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={{ flex: 1 }} {...reportingActivity(noteActivity)}>
      {children}
      <Listeners />
    </View>
  );
}
