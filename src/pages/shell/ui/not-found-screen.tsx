import type { ReactElement } from 'react';
import { Screen, UnavailableNotice } from '@/shared/components';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <UnavailableNotice />
    </Screen>
  );
}
