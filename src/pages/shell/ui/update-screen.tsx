import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getNewestApp } from '@/modules/app-update';
import { useEntries } from '@/modules/outbox';
import { Button, ErrorText, Notice, Screen, ScreenBody, ScreenFooter } from '@/shared/components';
import { describeError, useText } from '@/shared/i18n';

/** Stands in for the whole app. It is not deferred: an old app's other script may be gone. */
export function UpdateScreen(): ReactElement {
  const t = useText();
  const count = useEntries(({ outcome, what }) => outcome.state === 'waiting' && !!what).length;
  const update = useMutation({ mutationFn: getNewestApp });
  const kept = count > 0 ? t('sync.unsentKept', { count }) : t('sync.allKept');
  return (
    <Screen>
      <ScreenBody>
        <Notice
          icon="arrow-up-circle-outline"
          title={t('sync.tooOld')}
          hint={`${t('sync.tooOldHint')} ${kept}`}
        />
      </ScreenBody>
      <ScreenFooter>
        {update.error && <ErrorText>{describeError(t, update.error)}</ErrorText>}
        <Button label={t('sync.update')} busy={update.isPending} onPress={() => update.mutate()} />
      </ScreenFooter>
    </Screen>
  );
}
