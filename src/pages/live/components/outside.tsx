import { isRefusal } from '@cooking/core/contract';
import type { ReactElement, ReactNode } from 'react';
import { IconButton, Notice, QueryState, type Loadable } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { goBack, goHome } from '@/shared/navigation';
import { Stage } from '@/widgets/post-pager';

/** The live's screen while there is no live to show. */
export function Outside({ children }: { children: ReactNode }): ReactElement {
  const t = useText();
  const close = (
    <IconButton
      icon="close"
      label={t('common.close')}
      style={{ alignSelf: 'flex-end', marginEnd: space.sm }}
      onPress={goBack}
    />
  );
  return (
    <Stage topBar={close} footClearance={0}>
      {children}
    </Stage>
  );
}

export function EndedNotice(): ReactElement {
  const t = useText();
  return (
    <Notice
      icon="radio-outline"
      title={t('live.ended')}
      hint={t('live.endedHint')}
      action={{ label: t('common.goHome'), onPress: goHome }}
    />
  );
}

/** Why the server has refused this device's beat. */
export function TurnedAway({ beat }: { beat: Loadable<unknown> }): ReactElement {
  const t = useText();
  let notice = <QueryState query={beat} skeleton={null} />;
  if (isRefusal(beat.error, 'live-ended')) notice = <EndedNotice />;
  if (isRefusal(beat.error, 'live-elsewhere')) {
    notice = (
      <Notice
        icon="phone-portrait-outline"
        title={t('live.elsewhere')}
        hint={t('live.error-live-elsewhere')}
        action={{ label: t('live.continueHere'), onPress: beat.refetch }}
      />
    );
  }
  return <Outside>{notice}</Outside>;
}
