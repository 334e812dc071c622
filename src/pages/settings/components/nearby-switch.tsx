import type { ReactElement } from 'react';
import { useNearbyListing } from '@/entities/nearby';
import { ErrorText } from '@/shared/components';
import { SwitchRow } from '@/shared/components/switch-row';
import { describeError, useText } from '@/shared/i18n';

export function NearbySwitch(): ReactElement | null {
  const t = useText();
  const { allowed, listed, error, setListed } = useNearbyListing();
  if (!allowed) return null;
  return (
    <>
      <SwitchRow
        label={t('nearby.listMe')}
        hint={t('nearby.listMeHint')}
        on={listed}
        onChange={setListed}
      />
      {error ? <ErrorText>{describeError(t, error)}</ErrorText> : null}
    </>
  );
}
