import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useResumedImport } from '@/entities/exchange';
import { useUploads } from '@/entities/publishing';
import { useKeptShoppingList } from '@/entities/shopping';
import { CommentsHost } from '@/widgets/comments';
import { InboxFrame } from '@/widgets/inbox';
import { TimerFrame } from '@/widgets/timers';

export function SignedInLayout(): ReactElement {
  useUploads();
  useResumedImport();
  useKeptShoppingList();
  return (
    <InboxFrame>
      <TimerFrame>
        <Stack screenOptions={{ headerShown: false }} />
        <CommentsHost />
      </TimerFrame>
    </InboxFrame>
  );
}
